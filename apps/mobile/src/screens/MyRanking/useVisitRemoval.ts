import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast/showToast';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRemoveVisit } from '../../hooks/useVisitMutations';
import type { Visit } from '../../services/apiTypes';

interface VisitRemoval {
  confirmAndRemove: (visit: Visit) => Promise<void>;
  /** Asks first only if the visit has text or a photo to lose. */
  moveToFavourites: (visit: Visit) => Promise<void>;
}

export function useVisitRemoval(): VisitRemoval {
  const { t } = useTranslation(['ranking', 'common']);
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const removal = useRemoveVisit();

  async function removeVisit({ id, restaurant: { name } }: Visit, shouldAddFavourite: boolean) {
    try {
      await removal.mutateAsync({ visitId: id, shouldAddFavourite });
      const title = t(shouldAddFavourite ? 'removal.moved' : 'removal.removed', { name });
      showToast({ type: 'success', title });
    } catch (error) {
      const title = t('removal.failed', { name });
      showToast({ type: 'error', title, message: getErrorMessage(error) });
    }
  }

  async function confirmAndRemove(visit: Visit) {
    const isConfirmed = await confirm({
      title: t('removal.title', { name: visit.restaurant.name }),
      message: t(`removal.${visit.status}Message`),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeVisit(visit, false);
    }
  }

  async function moveToFavourites(visit: Visit) {
    const hasContent = Boolean(visit.note || visit.memo || visit.photoUrl);
    const isConfirmed =
      !hasContent ||
      (await confirm({
        title: t('removal.moveTitle', { name: visit.restaurant.name }),
        message: t('removal.moveMessage'),
        confirmLabel: t('removal.moveConfirm'),
      }));
    if (isConfirmed) {
      await removeVisit(visit, true);
    }
  }

  return { confirmAndRemove, moveToFavourites };
}
