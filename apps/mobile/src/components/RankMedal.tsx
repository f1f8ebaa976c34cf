import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { medalColors } from '../theme/colors';
import { radii } from '../theme/layout';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';

/** Gold, silver or bronze for ranks 1 to 3, and a plain number after that. */
export function RankMedal({ rank }: { rank: number }): ReactElement {
  const backgroundColor = medalColors[rank - 1];

  return (
    <View style={[styles.medal, { backgroundColor }]}>
      <Text
        variant={backgroundColor || rank > 99 ? 'label' : 'row'}
        color={backgroundColor ? 'onMedal' : 'secondaryText'}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.rank}
      >
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  rank: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
