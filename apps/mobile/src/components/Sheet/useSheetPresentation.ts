import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';

interface SheetPresentation {
  sheetRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Drives the imperative BottomSheetModal from isOpen, and closes it on Android Back. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      sheetRef.current?.present();
    } else {
      sheetRef.current?.dismiss();
    }
  }, [isOpen]);

  useAndroidBack(isOpen, onClose);

  // Reports only a swipe or a backdrop press: the owner already knows of a close that it requested.
  const handleDismiss = () => {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  };

  return { sheetRef, handleDismiss };
}
