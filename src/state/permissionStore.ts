import { createStore, type StoreApi } from 'zustand';

import type { NotificationPermission } from '@src/services/Notifier';

import type { StoreContext } from './StoreContext';

export interface PermissionState {
    /** null until the OS has answered the first query. */
    permission: NotificationPermission | null;
    refreshPermission: () => Promise<void>;
    /** Shows the system prompt if the OS allows it, at most once per launch. */
    requestPermission: () => Promise<void>;
}

export const createPermissionStore = ({
    services: { notifier, logError },
}: StoreContext): StoreApi<PermissionState> =>
    createStore((set, get) => {
        let hasRequested = false;

        const queryPermission = async (
            query: () => Promise<NotificationPermission>,
        ): Promise<void> => {
            try {
                const permission = await query();
                // Android still allows a second prompt after the first refusal.
                const isRefused = hasRequested && permission === 'undetermined';
                set({ permission: isRefused ? 'denied' : permission });
            } catch (error) {
                logError('Querying the notification permission failed', error);
            }
        };

        return {
            permission: null,
            refreshPermission: () => queryPermission(notifier.getPermission),
            requestPermission: async () => {
                if (hasRequested || get().permission === 'granted') {
                    return;
                }
                hasRequested = true;
                await queryPermission(notifier.requestPermission);
            },
        };
    });
