import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useVisits } from '../../hooks/useVisits';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';
import { radii, spacing } from '../../theme/layout';
import { findRestaurantVisit } from '../../utils/personalRanking';

/** The restaurant's position in the user's own ranking, if it has one. */
export function OwnVisitCard({ restaurantId }: { restaurantId: string }): ReactNode {
  const { t } = useTranslation('restaurant');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { data: ranking } = useVisits();
  const visit = ranking && findRestaurantVisit(ranking, restaurantId);

  if (!ranking || visit?.status !== 'ranked') {
    return null;
  }

  return (
    <Pressable
      accessibilityHint={t('detail.editVisit')}
      onPress={() => navigation.navigate('EditVisit', { visitId: visit.id })}
      style={styles.card}
    >
      <ArtworkImage artwork={illustrations.ranking} size={36} />
      <View style={styles.texts}>
        <Text variant="row">
          {t('detail.ownPosition', { position: visit.position, total: ranking.ranked.length })}
        </Text>
        <Text variant="metadata" color="secondaryText" numberOfLines={2}>
          {visit.note || t('detail.addNote')}
        </Text>
      </View>
      <Icon icon={faChevronRight} size={13} color="secondaryText" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginTop: spacing.md,
      padding: spacing.md,
      borderRadius: radii.dialog,
      backgroundColor: colors.primarySurface,
    },
    texts: { flex: 1, gap: 2 },
  }),
);
