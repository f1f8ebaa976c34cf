import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface Stat {
  value: string | number;
  label: string;
  onPress?: () => void;
}

export function StatRow({
  stats,
  style,
}: {
  stats: Stat[];
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {stats.map((stat) => (
        <StatCell key={stat.label} {...stat} />
      ))}
    </View>
  );
}

function StatCell({ value, label, onPress }: Stat) {
  const content = (
    <>
      <Text variant="heading" align="center" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {value}
      </Text>
      <Text
        variant="caption"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <Pressable onPress={() => onPress()} style={styles.cell}>
      {content}
    </Pressable>
  ) : (
    <View accessible style={styles.cell}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, gap: 2 },
});
