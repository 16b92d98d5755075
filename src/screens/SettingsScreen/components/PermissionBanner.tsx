import type { ReactNode } from 'react';

import { Banner } from '@src/components/ui/Banner';
import {
    usePermissionStore,
    useRemindersStore,
    useServices,
} from '@src/state/hooks';

export const PermissionBanner = (): ReactNode => {
    const { links, logError } = useServices();
    const permission = usePermissionStore((state) => state.permission);
    const requestPermission = usePermissionStore(
        (state) => state.requestPermission,
    );
    const hasEnabledReminder = useRemindersStore(({ reminders }) =>
        reminders.some(({ enabled }) => enabled),
    );
    const isVisible =
        permission === 'denied' ||
        (permission !== 'granted' && hasEnabledReminder);
    if (!isVisible) {
        return null;
    }

    const openSystemSettings = (): void => {
        links.openSystemSettings().catch((error: unknown) => {
            logError('links.openSystemSettings failed', error);
        });
    };
    return (
        <Banner
            tone="warning"
            icon="notifications-off"
            title="Notifications are off"
            message="Reminders and the lock screen timer can't appear."
            // iOS lists an app's notification settings only after its first request.
            action={
                permission === 'undetermined'
                    ? {
                          label: 'Allow notifications',
                          onPress: () => void requestPermission(),
                      }
                    : {
                          label: 'Open system settings',
                          onPress: openSystemSettings,
                      }
            }
        />
    );
};
