import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { focusIn, useWheelZoom } from './pointer';
import { pan, traceAt, useGrapher, zoom } from './store';

/** Under the 8 to 10 dp at which a page starts to scroll, so a drag that starts here stays here. */
const DRAG_FROM = 6;

function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  // A screen that is out of view measures 0 in a browser.
  if (layout.width > 0 && layout.height > 0) {
    useGrapher.setState({ size: { width: layout.width, height: layout.height } });
  }
}

/** Fills its parent, and turns drags, pinches, the wheel and taps on it into changes of view. */
export function Surface({ children }: { children: ReactNode }): ReactElement {
  const [view, setView] = useState<View | null>(null);
  useWheelZoom(view);
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(DRAG_FROM)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => pan(changeX, changeY));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        if (view && numberOfPointers > 1)
          zoom(scaleChange, focusIn(view, { x: focalX, y: focalY }));
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => traceAt(x));
    return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
  }, [view]);

  return (
    <View ref={setView} style={styles.surface} onLayout={measure} testID="graph">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
