import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VisitPlaceholder } from '../../components/VisitPlaceholder';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useVisits } from '../../hooks/useVisits';
import type { RootScreenProps } from '../../navigation/types';
import { earnedBadgesStore } from '../../services/earnedBadges';
import { spacing } from '../../theme/layout';
import { AdjacentRows } from './AdjacentRows';
import { EarnedBadges } from './EarnedBadges';
import { ResultHeader } from './ResultHeader';

export function RankResultScreen({
  navigation,
  route,
}: RootScreenProps<'RankResult'>): ReactElement {
  const { visitId, mutationId } = route.params;
  const { t } = useTranslation(['ranking', 'common']);
  const { haptics } = usePlatformServices();
  const isOffline = useIsOffline();
  const visits = useVisits();
  const earnedBadges = useStore(earnedBadgesStore, (badges) => badges[mutationId]);
  const rankedVisits = visits.data?.ranked ?? [];
  const visit = rankedVisits.find(({ id }) => id === visitId);

  useEffect(() => haptics.trigger('success'), [haptics]);

  if (!visit) {
    return <VisitPlaceholder visits={visits} />;
  }
  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('title')}
            aria-label={t('result.viewRanking')}
            onPress={() => navigation.popTo('Tabs', { screen: 'MyRanking' })}
          />
          <Button label={t('common:actions.done')} onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ResultHeader visit={visit} rankedVisits={rankedVisits} />
        <AdjacentRows visit={visit} rankedVisits={rankedVisits} />
        {earnedBadges && <EarnedBadges badges={earnedBadges} />}
        {isOffline && (
          <Text variant="metadata" color="secondaryText" align="center">
            {t('result.offline')}
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
