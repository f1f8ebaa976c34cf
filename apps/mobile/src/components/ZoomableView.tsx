import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

/** Limits offset so that content of the given length, at scale, leaves no gap at either edge. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills the window. A pinch or a double tap zooms; a drag pans, or dismisses while not zoomed. */
export function ZoomableView({
  onDismiss,
  children,
}: PropsWithChildren<{ onDismiss: () => void }>): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns the offset at nextScale that keeps the content under the point (x, y) in place. */
  function computeOffset(nextScale: number, x: number, y: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const focalX = x - width / 2;
    const focalY = y - height / 2;
    return {
      x: clampOffset(focalX + (offsetX.get() - focalX) * ratio, width, nextScale),
      y: clampOffset(focalY + (offsetY.get() - focalY) * ratio, height, nextScale),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const offset = computeOffset(nextScale, focalX, focalY);
    scale.set(nextScale);
    offsetX.set(offset.x);
    offsetY.set(offset.y);
  });

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offset = computeOffset(nextScale, x, y);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(offset.x));
      offsetY.set(withTiming(offset.y));
    });

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const nextY = offsetY.get() + changeY;
      const isDismissing = scale.get() === 1 && numberOfPointers === 1;
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(isDismissing ? nextY : clampOffset(nextY, height, scale.get()));
    })
    .onEnd(() => {
      if (scale.get() === 1 && Math.abs(offsetY.get()) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(clampOffset(offsetY.get(), height, scale.get())));
      }
    });

  const zoomStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { scale: scale.get() },
      ],
    }),
    [offsetX, offsetY, scale],
  );

  // The detector's view is not transformed, so that gestures report window coordinates.
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
