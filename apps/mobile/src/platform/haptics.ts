import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticFeedback } from './types';

const NATIVE_FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export function triggerHapticFeedback(feedback: HapticFeedback): void {
  trigger(NATIVE_FEEDBACK_TYPES[feedback]);
}
