import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

/** Scales children in with a bounce on mount. Reanimated skips the spring under reduced motion. */
export function PopIn({
  delayMs = 0,
  style,
  children,
}: PropsWithChildren<{ delayMs?: number; style?: StyleProp<ViewStyle> }>): ReactElement {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);

  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, { duration: 500, dampingRatio: 0.5 })));
  }, [delayMs, scale]);

  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
