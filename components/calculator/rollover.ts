/**
 * A pressable hears one finger at a time, so a key pressed before the last is released would be
 * lost. When a second finger lands the keypad takes over, and presses the key under each finger.
 */
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, View, ViewProps } from 'react-native';

type Finger = NativeTouchEvent['identifier'];

const keys = new Map<View, () => void>();
/** The fingers that are down and have had their key. */
const served = new Set<Finger>();

function serve({ identifier, pageX: x, pageY: y }: NativeTouchEvent): void {
  if (served.has(identifier)) return;
  for (const [view, press] of keys) {
    const { left, right, top, bottom } = view.getBoundingClientRect();
    if (x < left || x > right || y < top || y > bottom) continue;
    served.add(identifier);
    return press();
  }
}

const overlaps = ({ nativeEvent }: GestureResponderEvent): boolean =>
  nativeEvent.touches.length > 1;

/** A browser's lists of touches are not arrays. */
const changedIn = ({ nativeEvent }: GestureResponderEvent): Finger[] =>
  Array.from(nativeEvent.changedTouches, ({ identifier }) => identifier);

function land(event: GestureResponderEvent): void {
  if (!overlaps(event)) return served.clear();
  const touches = Array.from(event.nativeEvent.touches);
  const earlier = touches.filter(({ identifier }) => !changedIn(event).includes(identifier));
  [...earlier, ...touches].forEach(serve);
}

function lift(event: GestureResponderEvent): void {
  for (const finger of changedIn(event)) served.delete(finger);
}

/** For the view that holds the keys. */
export const ROLLOVER: ViewProps = {
  // This calls off the first key's own press on a phone. A browser sends it no click.
  onStartShouldSetResponderCapture: overlaps,
  onTouchStart: land,
  onTouchEnd: lift,
  onTouchCancel: lift,
};

/** Gives the ref for a key's view. */
export function useRolloverKey(onPress: () => void): RefObject<View | null> {
  const ref = useRef<View>(null);
  const press = useEffectEvent(onPress);
  useEffect(() => {
    const view = ref.current;
    if (!view) return;
    keys.set(view, () => press());
    return () => void keys.delete(view);
  }, []);
  return ref;
}
