import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import { VIBRATION_DURATION_MS } from '@src/core/cues/cue';

import type { LifecycleService, VibrationService } from '../Services';

export const createDeviceVibration = (
    lifecycle: LifecycleService,
): VibrationService => ({
    vibrate: async (length) => {
        // Haptics have no long pattern, and iOS disables them in the background.
        if (length === 'short' && lifecycle.isForeground()) {
            await impactAsync(ImpactFeedbackStyle.Heavy);
        } else {
            Vibration.vibrate(VIBRATION_DURATION_MS[length]);
        }
    },
});
