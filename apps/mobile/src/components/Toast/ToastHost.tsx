import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useBannerHeight } from '../../navigation/BannerLayout';
import { spacing } from '../../theme/layout';
import type { ToastOptions } from './showToast';
import { ToastCard } from './ToastCard';

const toastConfig: ToastConfig = {
  card: ({ props, isVisible, hide }: ToastConfigParams<ToastOptions>) => (
    <ToastCard options={props} isVisible={isVisible} onDismiss={() => hide()} />
  ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const bannerHeight = useBannerHeight();

  return <Toast config={toastConfig} topOffset={insets.top + bannerHeight + spacing.sm} />;
}
