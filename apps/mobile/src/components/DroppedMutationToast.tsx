import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useQueueEvents } from '../hooks/useQueuedMutations';
import { showToast } from './Toast/showToast';

/** Shows a toast for each queued mutation that the server rejects. */
export function DroppedMutationToast(): null {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();

  useQueueEvents((event) => {
    if (event.type === 'dropped') {
      showToast({
        type: 'error',
        title: t(`dropped.${event.mutation.type}`),
        message: getErrorMessage(event.error),
      });
    }
  });

  return null;
}
