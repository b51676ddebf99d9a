import { create } from 'zustand';

import type { GraphFunction } from '@/types/grapher';
import type { Locale } from '@/types/value';
import { translateFunction } from '@/utils/plot/compile';
import { isInView, snapped, stepped } from '@/utils/plot/trace';
import { centredOn, homeView, panned, zoomed } from '@/utils/plot/view';
import type { Size, View, ZoomAxes } from '@/utils/plot/view';

/** Each function that can be added. Its colour is made readable on the theme's ground. */
const SLOTS = [
  { id: 'f', color: '#1668E3' },
  { id: 'g', color: '#E0245E' },
  { id: 'h', color: '#0A9160' },
  { id: 'k', color: '#C76A00' },
].map((slot): GraphFunction => ({ ...slot, expression: '', visible: true }));

export const MAX_FUNCTIONS = SLOTS.length;

interface GrapherState {
  functions: GraphFunction[];
  /** The language whose marks the functions have. */
  locale?: Locale;
  size: Size;
  /** None until the user moves it, so that the home view follows the plot's shape. */
  moved?: View;
  zoomAxes: ZoomAxes;
  tracedX?: number;
}

/** It outlives the screen, so nothing typed is lost by going back. It is not stored. */
export const useGrapher = create<GrapherState>(() => ({
  functions: [SLOTS[0]],
  size: { width: 1, height: 1 },
  zoomAxes: 'both',
}));

const set = useGrapher.setState;

export const viewOf = ({ moved, size }: Pick<GrapherState, 'moved' | 'size'>): View =>
  moved ?? homeView(size);

export function addFunction(): void {
  set(({ functions }) => {
    const free = SLOTS.filter((slot) => functions.every(({ id }) => id !== slot.id));
    return { functions: [...functions, ...free.slice(0, 1)] };
  });
}

/** It ends a trace, whose lines would come and go with each key and push the fields about. */
export function editFunction(id: string, change: Partial<GraphFunction>): void {
  set(({ functions }) => ({
    functions: functions.map((one) => (one.id === id ? { ...one, ...change } : one)),
    ...('expression' in change && { tracedX: undefined }),
  }));
}

export function removeFunction(id: string): void {
  set(({ functions }) => ({ functions: functions.filter((one) => one.id !== id) }));
}

/** Rewrites the functions with another language's marks, in which 1.125x would be another line. */
export function followLocale(to: Locale): void {
  const { functions, locale: from = to } = useGrapher.getState();
  set({ locale: to });
  if (from === to) return;
  for (const { id, expression } of functions) {
    editFunction(id, { expression: translateFunction(expression, from, to) });
  }
}

export function pan(right: number, down: number): void {
  set((state) => ({ moved: panned(viewOf(state), state.size, right, down) }));
}

export function zoom(factor: number, focus?: { x: number; y: number }): void {
  set((state) => ({ moved: zoomed(viewOf(state), state.size, state.zoomAxes, factor, focus) }));
}

export function resetView(): void {
  set({ moved: undefined, tracedX: undefined });
}

/** Traces at a distance in pixels from the plot's left edge. */
export function traceAt(pixel: number): void {
  set((state) => {
    const view = viewOf(state);
    return { tracedX: snapped(view, view.x + (pixel / state.size.width - 0.5) * view.spanX) };
  });
}

/** The view follows a trace that steps out of it. */
export function stepTrace(direction: 1 | -1): void {
  set((state) => {
    const view = viewOf(state);
    const tracedX = stepped(view, state.tracedX, direction);
    return {
      tracedX,
      moved: isInView(view, tracedX) ? state.moved : centredOn(view, tracedX, view.y),
    };
  });
}
