import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../components/Sheet/ActionSheet';
import { useVisitRemoval } from '../../hooks/useVisitRemoval';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Visit } from '../../services/apiTypes';

interface VisitActionSheetProps {
  isOpen: boolean;
  visit: Visit | undefined;
  canRecompare: boolean;
  onClose: () => void;
}

export function VisitActionSheet({
  isOpen,
  visit: selectedVisit,
  canRecompare,
  onClose,
}: VisitActionSheetProps): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const navigation = useRootNavigation();
  const { confirmAndRemove, moveToFavourites } = useVisitRemoval();

  function listActions(visit: Visit): SheetAction[] {
    const rank = {
      label: t('actions.rank'),
      icon: faScaleBalanced,
      onPress: () => navigation.navigate('Register', { restaurantId: visit.restaurant.id }),
    };
    const recompare = {
      label: t('actions.recompare'),
      description: t('actions.recompareDescription'),
      icon: faScaleBalanced,
      onPress: () => navigation.navigate('Compare', { visitId: visit.id, shouldCreatePost: false }),
    };
    const edit = {
      label: t('actions.edit'),
      icon: faPen,
      onPress: () => navigation.navigate('EditVisit', { visitId: visit.id }),
    };
    const move = {
      label: t('actions.moveToFavourites'),
      description: t('actions.moveToFavouritesDescription'),
      icon: faHeart,
      onPress: () => moveToFavourites(visit),
    };
    const remove = {
      label: t('common:actions.remove'),
      icon: faTrashCan,
      isDestructive: true,
      onPress: () => confirmAndRemove(visit),
    };
    if (visit.status === 'unranked') {
      return [rank, edit, move, remove];
    }
    return canRecompare ? [recompare, edit, remove] : [edit, remove];
  }

  const reminder = selectedVisit?.note || selectedVisit?.memo;
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={selectedVisit?.restaurant.name ?? ''}
      subtitle={reminder && t('compare.quotation', { text: reminder })}
      actions={selectedVisit ? listActions(selectedVisit) : []}
    />
  );
}
