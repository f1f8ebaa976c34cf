import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeImage } from '../../components/BadgeImage';
import { BadgeProgress } from '../../components/BadgeProgress';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useBadgeTitle } from '../../hooks/useBadgeTitle';
import type { Badge } from '../../services/apiTypes';
import { radii, spacing } from '../../theme/layout';

export function LockedBadgeRow({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation('social');
  const getBadgeTitle = useBadgeTitle();
  const styles = useStyles();
  const { rankedCount, requiredCount } = badge;

  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <BadgeImage badge={badge} size={38} />
      </View>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="row" style={styles.title}>
            {getBadgeTitle(badge)}
          </Text>
          <Text variant="label" color="primary">
            {rankedCount}/{requiredCount}
          </Text>
        </View>
        <BadgeProgress badge={badge} />
        <Text variant="caption" color="secondaryText">
          {t('badges.remaining', { count: requiredCount - rankedCount })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    tile: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.tile,
      backgroundColor: colors.surface,
    },
    details: { flex: 1, gap: 5 },
    titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
    title: { flex: 1 },
  }),
);
