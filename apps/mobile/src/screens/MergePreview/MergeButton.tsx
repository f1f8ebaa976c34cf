import { faCodeMerge } from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useModerationAction } from '../../hooks/useModeration';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { api } from '../../services/api';
import type { MergePreview } from '../../services/apiTypes';

interface MergeButtonProps {
  preview: MergePreview;
  isDisabled: boolean;
}

export function MergeButton({
  preview: { survivor, duplicate },
  isDisabled,
}: MergeButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useRootNavigation();

  const merge = useModerationAction({
    sendRequest: () =>
      api.post('/moderation/merge', {
        body: { survivorId: survivor.id, duplicateId: duplicate.id },
      }),
    confirmation: {
      title: t('merge.confirmTitle', { name: survivor.name }),
      message: t('merge.confirmMessage', { name: duplicate.name }),
      confirmLabel: t('merge.action'),
      isDestructive: true,
    },
    successToast: { title: t('merge.done', { name: survivor.name }) },
    // A correction form below this screen may belong to the restaurant that was merged away.
    onSuccess: () => navigation.popTo('Moderation'),
  });

  return (
    <Button
      label={t('merge.action')}
      icon={faCodeMerge}
      isLoading={merge.isPending}
      isDisabled={isDisabled}
      onPress={merge.perform}
    />
  );
}
