import { AppState } from 'react-native';

import type { LifecycleService } from '../Services';

// An inactive iOS app is still visible, and still suppresses notifications.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const deviceLifecycle: LifecycleService = {
    isForeground,
    addForegroundListener: (listener) => {
        let wasForeground = isForeground();
        const subscription = AppState.addEventListener('change', () => {
            if (isForeground() !== wasForeground) {
                wasForeground = isForeground();
                listener(wasForeground);
            }
        });
        return () => subscription.remove();
    },
    startTimeout: (callback, delayMs) => {
        const timeoutId = setTimeout(callback, delayMs);
        return () => clearTimeout(timeoutId);
    },
};
