import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { useBannerHeight } from '../navigation/BannerLayout';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { ToastHost } from './Toast/ToastHost';

export interface FullScreenModalProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** A titled screen over the current one. children are mounted only while it is open. */
export function FullScreenModal({
  isOpen,
  title,
  onClose,
  children,
}: PropsWithChildren<FullScreenModalProps>): ReactElement {
  const styles = useStyles();
  const bannerHeight = useBannerHeight();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* Screen's insets assume that it starts below the banner. */}
      <View style={[styles.modal, { paddingTop: bannerHeight }]} onAccessibilityEscape={onClose}>
        <Screen
          header={<StackHeader title={title} leadingAction="close" onLeadingPress={onClose} />}
        >
          {children}
        </Screen>
        {/* A native modal covers the app's ToastHost. The latest mounted host shows the toasts. */}
        {isOpen && <ToastHost />}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({ modal: { flex: 1, backgroundColor: colors.background } }),
);
