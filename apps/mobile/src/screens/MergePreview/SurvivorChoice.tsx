import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { StatusPill } from '../../components/StatusPill';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { computeDistanceMeters, formatDistance } from '../../utils/distance';
import { SurvivorCard } from './SurvivorCard';

/** The distance beyond which the server never suggests two restaurants as one. */
const MAX_PLAUSIBLE_DISTANCE_M = 250;

interface SurvivorChoiceProps {
  restaurants: [RestaurantSummary, RestaurantSummary];
  survivorId: string;
  onSelect: (survivorId: string) => void;
}

export function SurvivorChoice({
  restaurants,
  survivorId,
  onSelect,
}: SurvivorChoiceProps): ReactElement {
  const { t } = useTranslation('moderation');
  const isLargeText = useIsLargeText();
  const distanceM = computeDistanceMeters(...restaurants);
  const distance = formatDistance(distanceM);

  return (
    <View>
      <SectionHeader title={t('merge.question')} subtitle={t('merge.explanation')} />
      <View
        role="radiogroup"
        aria-label={t('merge.question')}
        style={[styles.cards, !isLargeText && styles.sideBySide]}
      >
        {restaurants.map((restaurant) => (
          <SurvivorCard
            key={restaurant.id}
            restaurant={restaurant}
            isSelected={restaurant.id === survivorId}
            onPress={() => onSelect(restaurant.id)}
          />
        ))}
      </View>
      {distanceM > MAX_PLAUSIBLE_DISTANCE_M ? (
        <StatusPill
          tone="warning"
          icon={faTriangleExclamation}
          label={t('merge.farApart', { distance })}
          style={styles.distance}
        />
      ) : (
        <StatusPill
          icon={faLocationDot}
          label={t('duplicate.distance', { distance })}
          style={styles.distance}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingTop: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  distance: { alignSelf: 'center', marginTop: spacing.md },
});
