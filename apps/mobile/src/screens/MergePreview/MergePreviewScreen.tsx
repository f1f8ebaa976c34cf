import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { ErrorState } from '../../components/ErrorState';
import { ModeratorGate } from '../../components/ModeratorGate';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useMergePreview } from '../../hooks/useModeration';
import type { RootScreenProps } from '../../navigation/types';
import type { MergeRequest } from '../../services/apiTypes';
import { radii, spacing } from '../../theme/layout';
import { MergeButton } from './MergeButton';
import { MergeEffects } from './MergeEffects';
import { SurvivorChoice } from './SurvivorChoice';

export function MergePreviewScreen({
  route: { params },
}: RootScreenProps<'MergePreview'>): ReactElement {
  const { t } = useTranslation('moderation');
  const [merge, setMerge] = useState<MergeRequest>({
    survivorId: params.restaurantId,
    duplicateId: params.duplicateId,
  });
  const { data: preview, error, isPlaceholderData, isFetching, refetch } = useMergePreview(merge);

  function selectSurvivor(survivorId: string) {
    if (survivorId !== merge.survivorId) {
      setMerge({ survivorId, duplicateId: merge.survivorId });
    }
  }

  return (
    <ModeratorGate title={t('merge.title')} error={error}>
      <Screen
        header={<StackHeader title={t('merge.title')} />}
        footer={preview && <MergeButton preview={preview} isDisabled={isPlaceholderData} />}
      >
        {preview ? (
          <ScreenScrollView>
            <View style={styles.content}>
              <SurvivorChoice
                // The sides keep their order when the survivor changes.
                restaurants={
                  preview.survivor.id === params.restaurantId
                    ? [preview.survivor, preview.duplicate]
                    : [preview.duplicate, preview.survivor]
                }
                survivorId={merge.survivorId}
                onSelect={selectSurvivor}
              />
              <View aria-busy={isPlaceholderData} style={isPlaceholderData && styles.outdated}>
                <MergeEffects preview={preview} />
              </View>
            </View>
          </ScreenScrollView>
        ) : error ? (
          <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
        ) : (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width="60%" height={22} />
            <ButtonRow>
              <Skeleton width="100%" height={250} radius={radii.card} />
              <Skeleton width="100%" height={250} radius={radii.card} />
            </ButtonRow>
            <Skeleton width="50%" height={20} />
            <Skeleton width="100%" height={170} radius={radii.card} />
          </SkeletonGroup>
        )}
      </Screen>
    </ModeratorGate>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  outdated: { opacity: 0.4 },
  skeleton: { gap: spacing.xl, padding: spacing.gutter },
});
