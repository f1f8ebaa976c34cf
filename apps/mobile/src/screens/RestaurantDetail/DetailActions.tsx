import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useDirections } from '../../hooks/useDirections';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStartRegistration } from '../../hooks/useStartRegistration';
import { useVisits } from '../../hooks/useVisits';
import type { RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { findRestaurantVisit } from '../../utils/personalRanking';

const VISIT_ACTION_KEYS = {
  none: 'detail.beenHere',
  unranked: 'detail.rankIt',
  ranked: 'detail.recompare',
} as const;

export function DetailActions({ restaurant }: { restaurant: RestaurantSummary }): ReactElement {
  const { t } = useTranslation(['restaurant', 'common']);
  const isStacked = useIsLargeText();
  const startRegistration = useStartRegistration();
  const openDirections = useDirections();
  const { data: ranking } = useVisits();
  const visit = ranking && findRestaurantVisit(ranking, restaurant.id);

  return (
    <View style={[styles.actions, !isStacked && styles.row]}>
      <Button
        label={t(VISIT_ACTION_KEYS[visit?.status ?? 'none'])}
        onPress={() => startRegistration(restaurant.id)}
        style={!isStacked && styles.primary}
      />
      {!restaurant.isClosed && (
        <Button
          label={t('common:actions.directions')}
          variant="secondary"
          onPress={() => openDirections(restaurant)}
          style={!isStacked && styles.secondary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  row: { flexDirection: 'row' },
  primary: { flex: 1 },
  secondary: { minWidth: 128 },
});
