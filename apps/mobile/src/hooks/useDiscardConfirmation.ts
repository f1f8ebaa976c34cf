import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../contexts/ConfirmContext';

/**
 * Asks before the screen is removed while hasUnsavedChanges. After a successful save, call the
 * returned allowRemoval before navigating away.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): { allowRemoval: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isRemovalAllowedRef = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('actions.keepEditing'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isRemovalAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowRemoval: () => {
      isRemovalAllowedRef.current = true;
    },
  };
}
