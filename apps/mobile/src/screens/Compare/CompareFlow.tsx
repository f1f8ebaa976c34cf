import { faArrowRotateLeft } from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorState } from '../../components/ErrorState';
import { HeaderTextButton } from '../../components/HeaderTextButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast/showToast';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { RankingOptions } from '../../navigation/routes/ranking';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Visit } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { applyUpdateFields } from '../../utils/personalRanking';
import { ComparisonPair } from './ComparisonPair';
import { useComparisonFlow } from './useComparisonFlow';

interface CompareFlowProps {
  /** `visit` and `rankedVisits` are read on mount, so that a refetch cannot change the pairs. */
  visit: Visit;
  rankedVisits: Visit[];
  options: RankingOptions;
  /** Whether closing says where the unfinished visit is kept. */
  shouldExplainExit: boolean;
  onSaved: (mutationId: string) => void;
}

export function CompareFlow({
  visit,
  rankedVisits,
  options,
  shouldExplainExit,
  onSaved,
}: CompareFlowProps): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const navigation = useRootNavigation();
  const isShortWindow = useIsShortWindow();
  const [comparisonSet] = useState(() => ({
    subject: applyUpdateFields(visit, options),
    opponents: rankedVisits.filter(({ id }) => id !== visit.id),
  }));
  const flow = useComparisonFlow(comparisonSet, options, onSaved);
  const { pair, maxPairCount, submitAnswer } = flow;

  function handleClose() {
    navigation.goBack();
    if (shouldExplainExit) {
      showToast({
        type: 'info',
        title: t('compare.unfinished'),
        message: t('compare.unfinishedMessage'),
      });
    }
  }

  useAndroidBack(useIsFocused(), handleClose);

  if (flow.saveError) {
    return (
      <Screen header={<StackHeader leadingAction="close" onLeadingPress={handleClose} />}>
        <ErrorState title={t('compare.saveFailed')} error={flow.saveError} onRetry={flow.save} />
      </Screen>
    );
  }
  if (pair === null) {
    return <Screen />;
  }

  const progressLabel = t('compare.progress', { number: pair.number, count: maxPairCount });
  return (
    <Screen
      header={
        <StackHeader
          title={progressLabel}
          leadingAction="close"
          onLeadingPress={handleClose}
          actions={
            <HeaderTextButton
              label={t('common:actions.undo')}
              icon={faArrowRotateLeft}
              isDisabled={!flow.canUndo}
              onPress={flow.undo}
            />
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('compare.tie')}
            onPress={() => submitAnswer('tie')}
          />
          <Button
            variant="secondary"
            label={t('common:actions.skip')}
            onPress={() => submitAnswer('skip')}
          />
        </ButtonRow>
      }
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ProgressBar value={pair.number} max={maxPairCount} label={progressLabel} />
        <Text
          variant={isShortWindow ? 'heading' : 'title'}
          role="heading"
          align="center"
          style={isShortWindow ? styles.shortQuestion : styles.question}
        >
          {t('compare.question')}
        </Text>
        <ComparisonPair
          subject={comparisonSet.subject}
          opponent={comparisonSet.opponents[pair.pivotIndex]}
          answer={pair.answer}
          onAnswer={submitAnswer}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  question: { marginTop: spacing.xl, marginBottom: spacing.lg },
  shortQuestion: { marginVertical: spacing.md },
});
