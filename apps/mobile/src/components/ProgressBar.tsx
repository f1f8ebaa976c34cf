import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radii } from '../theme/layout';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, max, label, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = max > 0 ? Math.round(Math.min(1, value / max) * 100) : 0;
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percentage}%` as const) }),
    [percentage],
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.indicator, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    track: {
      height: 8,
      alignSelf: 'stretch',
      borderRadius: radii.full,
      backgroundColor: colors.divider,
      overflow: 'hidden',
    },
    indicator: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
  }),
);
