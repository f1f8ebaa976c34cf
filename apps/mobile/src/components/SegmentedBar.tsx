import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/layout';

interface SegmentedBarProps {
  segments: { value: number; color: ColorName }[];
  /** Describes all segments, since colour alone does not. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedBar({ segments, label, style }: SegmentedBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={label} style={[styles.bar, style]}>
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && (
            <View
              key={index}
              style={[styles.segment, { flexGrow: value, backgroundColor: colors[color] }]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 2 },
  segment: { minWidth: 8, borderRadius: radii.full },
});
