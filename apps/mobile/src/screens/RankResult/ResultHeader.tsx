import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { GradientSurface } from '../../components/GradientSurface';
import { PopIn } from '../../components/PopIn';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { illustrations } from '../../theme/artwork';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import type { RankedVisit } from '../../utils/personalRanking';

interface ResultHeaderProps {
  visit: RankedVisit;
  rankedVisits: RankedVisit[];
}

/** The new position, overall and among the user's visits in the same category and neighbourhood. */
export function ResultHeader({ visit, rankedVisits }: ResultHeaderProps): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const isShortWindow = useIsShortWindow();
  const { position, restaurant } = visit;
  const { category, neighbourhood } = restaurant;
  const isOnlyVisit = rankedVisits.length === 1;
  const artwork =
    position === 1 ? illustrations.ranking : getFoodArtwork(category, visit.dishIds[0]);

  const leadingRestaurants = rankedVisits.slice(0, position).map((other) => other.restaurant);
  const categoryRank = leadingRestaurants.filter((other) => other.category === category).length;
  const neighbourhoodRank = leadingRestaurants.filter(
    (other) => other.neighbourhood.id === neighbourhood.id,
  ).length;

  function getTitle() {
    if (isOnlyVisit) {
      return t('result.first');
    }
    return position === 1 ? t('result.top') : t('result.position', { position });
  }

  return (
    <GradientSurface
      tint={artwork.tint}
      style={[styles.header, isShortWindow && styles.shortHeader]}
    >
      <PopIn>
        <ArtworkImage artwork={artwork} size={isShortWindow ? 48 : 96} />
      </PopIn>
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {getTitle()}
      </Text>
      <Text color="secondaryText" align="center">
        {isOnlyVisit ? t('result.firstMessage') : t('result.total', { count: rankedVisits.length })}
      </Text>
      {!isOnlyVisit && (
        <View style={styles.scopes}>
          <StatusPill
            tone="overlay"
            label={t('common:units.rankIn', {
              rank: categoryRank,
              scope: formatCategory(category),
            })}
          />
          <StatusPill
            tone="overlay"
            label={t('common:units.rankIn', {
              rank: neighbourhoodRank,
              scope: localizeName(neighbourhood.name),
            })}
          />
        </View>
      )}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  shortHeader: { padding: spacing.md },
  title: { marginTop: spacing.xs },
  scopes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
