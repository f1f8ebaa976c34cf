import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Artwork } from '../../theme/artwork';

export type ToastOptions = { title: string; message?: string } & (
  { type: 'info' | 'success' | 'error' } | { type: 'badge'; artwork: Artwork }
);

const VISIBILITY_TIME_MS = { info: 3000, success: 3000, error: 5000, badge: 5000 };

/** Shows a toast in place of the current one, and announces it to screen readers. */
export function showToast(options: ToastOptions): void {
  Toast.show({ type: 'card', props: options, visibilityTime: VISIBILITY_TIME_MS[options.type] });
  AccessibilityInfo.announceForAccessibility(
    [options.title, options.message].filter(Boolean).join('. '),
  );
}
