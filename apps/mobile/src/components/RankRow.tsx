import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/layout';
import { Pressable } from './Pressable';
import { RankMedal } from './RankMedal';
import { Text } from './Text';

const NARROW_WINDOW_WIDTH = 350;

interface RankRowProps {
  rank?: number;
  /** A RestaurantArtwork or an Avatar. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  metric?: string;
  metricCaption?: string;
  /** Rendered beside the pressable area, so it may be a button. */
  trailing?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function RankRow({
  rank,
  leading,
  title,
  subtitle,
  metric,
  metricCaption,
  trailing,
  onPress,
  'aria-label': ariaLabel,
  style,
}: RankRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isMetricBelow = isLargeText || (isNarrow && rank !== undefined);
  const maxLineCount = isLargeText ? undefined : 2;

  const metrics =
    metric || metricCaption ? (
      <View style={isMetricBelow ? styles.metricsBelow : styles.metricsBeside}>
        {metric ? (
          <Text variant={isMetricBelow ? 'label' : 'row'} color="primary" style={styles.metric}>
            {metric}
          </Text>
        ) : null}
        {metricCaption ? (
          <Text variant="caption" color="secondaryText">
            {metricCaption}
          </Text>
        ) : null}
      </View>
    ) : null;

  const content = (
    <>
      {rank !== undefined && <RankMedal rank={rank} />}
      {leading}
      <View style={styles.titles}>
        <Text variant="row" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isMetricBelow && metrics}
      </View>
      {!isMetricBelow && metrics}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Pressable aria-label={ariaLabel} onPress={() => onPress()} style={styles.content}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  titles: { flex: 1, gap: 2 },
  metricsBeside: { alignItems: 'flex-end', gap: 2 },
  metricsBelow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  metric: { fontWeight: '700' },
});
