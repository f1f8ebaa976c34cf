import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { DividedRows } from '../../components/DividedRows';
import { GradientSurface } from '../../components/GradientSurface';
import { RankRow } from '../../components/RankRow';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { SharedRestaurant, TasteComparison } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { formatPercentage } from '../../utils/percentage';

export function TasteSection({ comparison }: { comparison: TasteComparison }): ReactElement {
  const { t } = useTranslation('social');
  const { score, overlap, agreements, differences } = comparison;
  const noScoreMessage =
    overlap === 0 ? t('taste.nothingShared') : t('taste.tooFewShared', { count: overlap });

  return (
    <>
      <GradientSurface tint={illustrations.similarUsers.tint} style={styles.summary}>
        <View style={styles.summaryTexts}>
          <Text variant="section">
            {score === undefined
              ? t('taste.noScore')
              : t('taste.match', { percentage: formatPercentage(score) })}
          </Text>
          <Text variant="metadata" color="secondaryText">
            {score === undefined ? noScoreMessage : t('taste.overlap', { count: overlap })}
          </Text>
        </View>
        <ArtworkImage artwork={illustrations.similarUsers} size={56} />
      </GradientSurface>
      <SharedRestaurantList title={t('taste.agreements')} restaurants={agreements} />
      <SharedRestaurantList title={t('taste.differences')} restaurants={differences} />
    </>
  );
}

interface SharedRestaurantListProps {
  title: string;
  restaurants: SharedRestaurant[];
}

function SharedRestaurantList({ title, restaurants }: SharedRestaurantListProps) {
  const { t } = useTranslation('social');
  const { formatCategory } = useFormatters();
  const navigation = useRootNavigation();

  if (restaurants.length === 0) {
    return null;
  }

  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} />
      <DividedRows>
        {restaurants.map(({ restaurant, viewerPosition, userPosition }) => (
          <RankRow
            key={restaurant.id}
            leading={
              <RestaurantArtwork
                category={restaurant.category}
                photoUrl={restaurant.photoUrl}
                size={44}
              />
            }
            title={restaurant.name}
            subtitle={formatCategory(restaurant.category)}
            trailing={
              <>
                <Position label={t('taste.viewer')} position={viewerPosition} color="primary" />
                <Position label={t('taste.user')} position={userPosition} color="text" />
              </>
            }
            onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: restaurant.id })}
          />
        ))}
      </DividedRows>
    </View>
  );
}

interface PositionProps {
  label: string;
  position: number;
  color: 'primary' | 'text';
}

function Position({ label, position, color }: PositionProps) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.position}>
      <Text variant="row" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {t('units.rank', { rank: position })}
      </Text>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summaryTexts: { flex: 1, gap: 2 },
  position: { minWidth: 40, alignItems: 'center', gap: 2 },
});
