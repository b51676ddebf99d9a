import type { View } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

/** Phones give a pinch's focus from the corner of its view. */
export function focusIn(_view: View, focus: Point): Point {
  return focus;
}

/** Only browsers have a wheel. */
export function useWheelZoom(_view: View | null): void {}
