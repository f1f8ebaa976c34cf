import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import type { Home } from '../../services/apiTypes';
import { timeBandArtwork } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { buildPersonalCard, formatRecommendationsTitle, type CardContent } from './cardContent';
import { NeighbourhoodDishes } from './NeighbourhoodDishes';
import { RecommendationStrip } from './RecommendationStrip';
import { TopRestaurants } from './TopRestaurants';
import { WidenRangeHint } from './WidenRangeHint';

const TOP_RESTAURANT_COUNT = 3;
const MIN_RECOMMENDATION_COUNT = 2;

interface HomeSectionsProps {
  home: Home;
  /** The current page of community recommendations. */
  cards: CardContent[];
  isOutdated: boolean;
  onShowOthers: (() => void) | undefined;
}

export function HomeSections({
  home,
  cards,
  isOutdated,
  onShowOthers,
}: HomeSectionsProps): ReactElement {
  const { t } = useTranslation('home');
  const { situation, topRestaurants } = home;
  const personalCards = home.personalRecommendations.map((recommendation) =>
    buildPersonalCard(recommendation, situation, t),
  );
  const isTopIncomplete = topRestaurants.length < TOP_RESTAURANT_COUNT;
  const hasFewRecommendations = home.recommendations.length < MIN_RECOMMENDATION_COUNT;
  const recommendationsTitle = formatRecommendationsTitle(situation, t);

  // Where the community has ranked nothing yet, the user's own restaurants are the answer.
  const isPersonalFirst = topRestaurants.length === 0;
  const personalSection = personalCards.length > 0 && (
    <View role="region" aria-label={t('personal.title')}>
      <SectionHeader title={t('personal.title')} style={styles.gutter} />
      <RecommendationStrip home={home} cards={personalCards} />
    </View>
  );

  return (
    <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      {isPersonalFirst && personalSection}

      <View style={styles.gutter}>
        <TopRestaurants home={home} />
        {isTopIncomplete && <WidenRangeHint rangeM={home.rangeM} />}
      </View>

      {topRestaurants.length > 0 && (
        <View role="region" aria-label={recommendationsTitle}>
          <SectionHeader
            title={recommendationsTitle}
            action={
              onShowOthers && { label: t('recommendations.showOthers'), onPress: onShowOthers }
            }
            style={styles.gutter}
          />
          {cards.length > 0 && <RecommendationStrip home={home} cards={cards} hasDishLinks />}
          <View style={styles.gutter}>
            {cards.length === 0 && (
              <Card>
                <EmptyState
                  layout="compact"
                  artwork={timeBandArtwork[situation.isOvernight ? 'late' : situation.timeBand]}
                  title={t('recommendations.emptyTitle')}
                  message={t('recommendations.emptyMessage')}
                />
              </Card>
            )}
            {hasFewRecommendations && !isTopIncomplete && <WidenRangeHint rangeM={home.rangeM} />}
          </View>
        </View>
      )}

      {home.neighbourhoodDishes.length > 0 && (
        <NeighbourhoodDishes dishes={home.neighbourhoodDishes} />
      )}

      {!isPersonalFirst && personalSection}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  outdated: { opacity: 0.5 },
});
