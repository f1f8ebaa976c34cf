import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast/showToast';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useMutationQueue } from '../../contexts/MutationQueueContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePendingMutationCount } from '../../hooks/useQueuedMutations';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { deleteAccount, signOut } from '../../services/account';

interface AccountActions {
  confirmSignOut(): Promise<void>;
  confirmDeletion(): Promise<void>;
  isDeleting: boolean;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const mutationQueue = useMutationQueue();
  const pendingCount = usePendingMutationCount();

  /** Remounts every screen, so that none keeps state of the previous user. */
  function resetNavigation(): void {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  const deletion = useMutation({
    mutationFn: () => deleteAccount(mutationQueue),
    onSuccess() {
      resetNavigation();
      showToast({ type: 'success', title: t('deletion.done') });
    },
    onError(error) {
      showToast({ type: 'error', title: t('deletion.failed'), message: getErrorMessage(error) });
    },
  });

  async function confirmSignOut(): Promise<void> {
    const hasPending = pendingCount > 0;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: hasPending ? t('signOut.unsent', { count: pendingCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: hasPending,
    });
    if (isConfirmed) {
      await signOut();
      resetNavigation();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return { confirmSignOut, confirmDeletion, isDeleting: deletion.isPending };
}
