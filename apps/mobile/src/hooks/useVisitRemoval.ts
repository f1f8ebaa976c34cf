import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast/showToast';
import { useConfirm } from '../contexts/ConfirmContext';
import type { Visit } from '../services/apiTypes';
import { useErrorToast } from './useErrorToast';
import { useRemoveVisit } from './useVisitMutations';

/** Both actions report their outcome in a toast, and resolve to whether the visit was removed. */
interface VisitRemoval {
  confirmAndRemove: (visit: Visit) => Promise<boolean>;
  /** Asks first only if the visit has text or a photo to lose. */
  moveToFavourites: (visit: Visit) => Promise<boolean>;
  isPending: boolean;
}

export function useVisitRemoval(): VisitRemoval {
  const { t } = useTranslation(['ranking', 'common']);
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const removal = useRemoveVisit();

  async function removeVisit({ id, restaurant: { name } }: Visit, shouldAddFavourite: boolean) {
    try {
      await removal.mutateAsync({ visitId: id, shouldAddFavourite });
      const title = t(shouldAddFavourite ? 'removal.moved' : 'removal.removed');
      showToast({ type: 'success', title, message: name });
      return true;
    } catch (error) {
      showErrorToast(t(shouldAddFavourite ? 'removal.moveFailed' : 'removal.failed'), error);
      return false;
    }
  }

  async function confirmAndRemove(visit: Visit) {
    const isConfirmed = await confirm({
      title: t('removal.title', { name: visit.restaurant.name }),
      message: t(`removal.${visit.status}Message`),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    return isConfirmed && removeVisit(visit, false);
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
    return isConfirmed && removeVisit(visit, true);
  }

  return { confirmAndRemove, moveToFavourites, isPending: removal.isPending };
}
