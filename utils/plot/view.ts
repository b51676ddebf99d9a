import { scaleLinear } from 'd3-scale';

import type { Region } from './sample';
import type { Scale } from './ticks';

/** What a plot shows: its centre, and how much of each axis. */
export interface View {
  x: number;
  y: number;
  spanX: number;
  spanY: number;
}

/** In pixels. */
export interface Size {
  width: number;
  height: number;
}

export type ZoomAxes = 'both' | 'x' | 'y';

export const MIN_SPAN = 1e-6;
export const MAX_SPAN = 1e6;
/** Out to here, doubles still tell the pixels of the narrowest view apart. */
const FARTHEST = 1e6;
const HOME_SPAN = 20;
/** A region serves every zoom within this many doublings, and a pan of this share of the view. */
const ZOOM_STEP = 1 / 4;
const PAN_STEP = 1 / 2;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** x from −10 to 10, and y on the same scale. */
export function homeView({ width, height }: Size): View {
  return { x: 0, y: 0, spanX: HOME_SPAN, spanY: (HOME_SPAN * height) / width };
}

export function centredOn(view: View, x: number, y: number): View {
  return { ...view, x: clamp(x, -FARTHEST, FARTHEST), y: clamp(y, -FARTHEST, FARTHEST) };
}

/** After the plane is dragged right and down by these pixels. */
export function panned(view: View, { width, height }: Size, right: number, down: number): View {
  return centredOn(
    view,
    view.x - (right / width) * view.spanX,
    view.y + (down / height) * view.spanY,
  );
}

/** Magnified about a pixel, or the centre. At the limit of one axis both stop, to keep the shape. */
export function zoomed(
  view: View,
  { width, height }: Size,
  axes: ZoomAxes,
  factor: number,
  focus = { x: width / 2, y: height / 2 },
): View {
  const spans = [axes === 'y' ? [] : view.spanX, axes === 'x' ? [] : view.spanY].flat();
  const allowed = clamp(factor, Math.max(...spans) / MAX_SPAN, Math.min(...spans) / MIN_SPAN);
  const spanX = axes === 'y' ? view.spanX : clamp(view.spanX / allowed, MIN_SPAN, MAX_SPAN);
  const spanY = axes === 'x' ? view.spanY : clamp(view.spanY / allowed, MIN_SPAN, MAX_SPAN);
  return centredOn(
    { ...view, spanX, spanY },
    view.x + (focus.x / width - 0.5) * (view.spanX - spanX),
    view.y - (focus.y / height - 0.5) * (view.spanY - spanY),
  );
}

export function scalesOf({ x, y, spanX, spanY }: View, size: Size): { x: Scale; y: Scale } {
  return {
    x: scaleLinear([x - spanX / 2, x + spanX / 2], [0, size.width]),
    y: scaleLinear([y - spanY / 2, y + spanY / 2], [size.height, 0]),
  };
}

function cover(
  centre: number,
  span: number,
  pixels: number,
): [low: number, high: number, pixel: number] {
  const rounded =
    HOME_SPAN * 2 ** (Math.round(Math.log2(span / HOME_SPAN) / ZOOM_STEP) * ZOOM_STEP);
  const step = rounded * PAN_STEP;
  const middle = Math.round(centre / step) * step;
  const reach = (rounded * 2 ** (ZOOM_STEP / 2) + step) / 2 + (4 * rounded) / pixels;
  return [middle - reach, middle + reach, rounded / pixels];
}

/**
 * A region around the view that stays the same for nearby views. Most frames of a gesture then only
 * move and scale paths that are already drawn.
 */
export function regionOf(view: View, size: Size): Region {
  const [left, right, pixelX] = cover(view.x, view.spanX, size.width);
  const [bottom, top, pixelY] = cover(view.y, view.spanY, size.height);
  return { left, right, bottom, top, pixelX, pixelY };
}
