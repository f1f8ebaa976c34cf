import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useConfirmImport } from '../../hooks/useImports';
import type { ImportJob, ImportResult } from '../../services/apiTypes';

interface ConfirmButtonProps {
  job: ImportJob;
  confirmableCount: number;
  waitForSaves: () => Promise<boolean>;
  onConfirmed: (result: ImportResult) => void;
  onStartRanking: () => void;
}

export function ConfirmButton({
  job,
  confirmableCount,
  waitForSaves,
  onConfirmed,
  onStartRanking,
}: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation('imports');
  const { haptics } = usePlatformServices();
  const showErrorToast = useErrorToast();
  const confirmImport = useConfirmImport();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = async () => {
    setIsConfirming(true);
    try {
      // After a failed save, the server's selection is not the one that the user approved.
      if (await waitForSaves()) {
        onConfirmed(await confirmImport.mutateAsync(job.id));
        haptics.trigger('success');
      }
    } catch (error) {
      showErrorToast(t('review.confirmFailed'), error);
    } finally {
      setIsConfirming(false);
    }
  };

  if (confirmableCount === 0 && job.status === 'done') {
    return <Button label={t('startRanking')} onPress={onStartRanking} />;
  }

  return (
    <Button
      label={
        confirmableCount > 0
          ? t('review.confirm', { count: confirmableCount })
          : t('review.confirmNone')
      }
      isDisabled={confirmableCount === 0}
      isLoading={isConfirming}
      onPress={handleConfirm}
    />
  );
}
