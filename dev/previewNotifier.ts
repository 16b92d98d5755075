import type { NotificationPermission, Notifier } from '@src/services/Notifier';

const doNothing = (): Promise<void> => Promise.resolve();

/** Presents nothing: neither a browser nor Expo Go has the native modules. */
export const createPreviewNotifier = (
    permission: NotificationPermission,
): Notifier => ({
    // With no notification for a cue, the app plays every cue live.
    schedule: ({ trigger }) =>
        Promise.resolve({
            ok: permission === 'granted' && 'weekly' in trigger,
        }),
    cancel: doNothing,
    cancelAll: doNothing,
    showOngoing: doNothing,
    updateOngoing: doNothing,
    clearOngoing: doNothing,
    requestPermission: () => Promise.resolve(permission),
    getPermission: () => Promise.resolve(permission),
    setListener: () => undefined,
});
