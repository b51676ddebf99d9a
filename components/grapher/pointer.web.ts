import { useEffect } from 'react';
import type { View } from 'react-native';

import type { Point } from './pointer';
import { zoom } from './store';

/** Pixels of wheel that double the zoom. A trackpad's pinch comes as a slow wheel with Ctrl. */
const DOUBLING = { wheel: 400, pinch: 70 };
const PIXELS_PER_LINE = 33;

/** Browsers give a pinch's focus, and the wheel's, from the corner of the window. */
export function focusIn(view: View, { x, y }: Point): Point {
  const { left, top } = (view as unknown as HTMLElement).getBoundingClientRect();
  return { x: x - left, y: y - top };
}

/** React's own wheel listener is passive, so it could not keep the page from scrolling too. */
export function useWheelZoom(view: View | null): void {
  useEffect(() => {
    if (!view) return undefined;
    const element = view as unknown as HTMLElement;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const pixels =
        event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      const factor = 2 ** (-pixels / DOUBLING[event.ctrlKey ? 'pinch' : 'wheel']);
      zoom(factor, focusIn(view, { x: event.clientX, y: event.clientY }));
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [view]);
}
