import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconNote } from '../../components/IconNote';
import { OutcomeSummary } from '../../components/OutcomeSummary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ImportResult } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';

interface ImportResultViewProps {
  result: ImportResult;
  onStartRanking: () => void;
  onClose: () => void;
}

export function ImportResultView({
  result,
  onStartRanking,
  onClose,
}: ImportResultViewProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { addedCount, pendingCount, alreadyPresentCount, createdRestaurantCount } = result;
  const queuedCount = addedCount + pendingCount;
  const hasQueuedItems = queuedCount > 0;
  // On its own, addedCount would repeat the title.
  const hasBreakdown = pendingCount + alreadyPresentCount > 0;
  const stats = [
    { value: addedCount, label: t('result.ready') },
    { value: pendingCount, label: t('result.pending') },
    { value: alreadyPresentCount, label: t('result.alreadyPresent') },
  ];

  const footer = hasQueuedItems ? (
    <>
      <Button label={t('startRanking')} onPress={onStartRanking} />
      <Button variant="secondary" label={t('result.later')} onPress={onClose} />
    </>
  ) : (
    <Button label={t('common:actions.done')} onPress={onClose} />
  );

  return (
    <Screen header={<StackHeader title={t('title')} />} footer={footer}>
      <OutcomeSummary
        artwork={hasQueuedItems ? illustrations.celebration : illustrations.success}
        title={
          hasQueuedItems ? t('result.title', { count: queuedCount }) : t('result.nothingTitle')
        }
        message={t(hasQueuedItems ? 'result.message' : 'result.nothingMessage')}
        stats={hasBreakdown ? stats : []}
      >
        {createdRestaurantCount > 0 && (
          <IconNote icon={faLock} text={t('result.created', { count: createdRestaurantCount })} />
        )}
      </OutcomeSummary>
    </Screen>
  );
}
