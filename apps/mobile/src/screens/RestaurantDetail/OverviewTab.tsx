import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { RestaurantDetail, RestaurantSummary } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { LocationSection } from './LocationSection';
import { OwnVisitCard } from './OwnVisitCard';
import { ReportProblem } from './ReportProblem';
import { RestaurantPosts } from './RestaurantPosts';
import { SimilarUserRankings } from './SimilarUserRankings';

const RECENT_POST_COUNT = 2;

interface OverviewTabProps {
  restaurant: RestaurantSummary;
  detail: RestaurantDetail | undefined;
  onSeeAllPosts: () => void;
}

export function OverviewTab({ restaurant, detail, onSeeAllPosts }: OverviewTabProps): ReactElement {
  const { t } = useTranslation(['restaurant', 'common']);
  const navigation = useRootNavigation();
  const { account } = useAuth();
  const localizeName = useLocalizedName();
  const { dishTags = [], similarUserRankings = [], postCount = 0 } = detail ?? {};
  const seeAllAction = { label: t('common:actions.seeAll'), onPress: onSeeAllPosts };

  return (
    <View>
      {dishTags.length > 0 && (
        <ChipRow style={styles.dishTags}>
          {dishTags.map(({ dish, count }) => (
            <Chip
              key={dish.id}
              label={`${localizeName(dish.name)} ${count}`}
              artwork={getFoodArtwork(dish.category, dish.id)}
              onPress={() => navigation.navigate('Browse', { dishId: dish.id })}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.sections}>
        <OwnVisitCard restaurantId={restaurant.id} />
        <SimilarUserRankings rankings={similarUserRankings} />
        <LocationSection restaurant={restaurant} />
        {postCount > 0 && (
          <>
            <SectionHeader
              title={t('detail.recentPosts')}
              action={postCount > RECENT_POST_COUNT ? seeAllAction : undefined}
            />
            <RestaurantPosts restaurantId={restaurant.id} maxCount={RECENT_POST_COUNT} />
          </>
        )}
        {restaurant.isPublic && <ReportProblem restaurant={restaurant} />}
        {restaurant.isPublic && account?.role === 'moderator' && (
          <Button
            label={t('detail.correct')}
            icon={faPen}
            variant="text"
            size="small"
            onPress={() =>
              navigation.navigate('CorrectRestaurant', { restaurantId: restaurant.id })
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dishTags: { marginTop: spacing.md },
  sections: { paddingHorizontal: spacing.gutter },
});
