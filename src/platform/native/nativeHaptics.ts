import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '../device';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  alert: HapticFeedbackTypes.notificationWarning,
};

export function createNativeHaptics(): Haptics {
  return { trigger: effect => trigger(FEEDBACK_TYPES[effect]) };
}
