import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@src/services/Services';
import { createAppContext, type AppContext } from '@src/state/createAppContext';

import { startCueDelivery, type CueDelivery } from './cueDelivery';
import { startDisplayRefresh } from './displayRefresh';
import { handleNotifierEvent } from './handleNotifierEvent';
import { startReminderScheduler } from './reminderScheduler';
import { startRunRecorder } from './runRecorder';

interface LaunchState {
    status: 'loading' | 'ready' | 'failed';
    retry: () => void;
}

export interface Runtime {
    context: AppContext;
    launchStore: StoreApi<LaunchState>;
}

const launchApp = async (context: AppContext): Promise<CueDelivery> => {
    const { services, repositories, stores } = context;
    const [snapshot] = await Promise.all([
        repositories.runSnapshot.load(),
        stores.settings.getState().load(),
        stores.routines.getState().load(),
        stores.reminders.getState().load(),
    ]);

    const recorder = startRunRecorder(context, snapshot);
    const delivery = startCueDelivery(context, recorder);
    startDisplayRefresh(context);
    startReminderScheduler(context, delivery.reserveCapacity);

    const { refreshPermission } = stores.permission.getState();
    void refreshPermission();
    services.lifecycle.addForegroundListener((isForeground) => {
        if (isForeground) {
            void refreshPermission();
        }
    });
    return delivery;
};

/**
 * Creates the stores and controllers and begins the launch. They live outside
 * React, because a run and its notification actions need no mounted `App`.
 */
export const createRuntime = (services: Services): Runtime => {
    const context = createAppContext(services);

    const attemptLaunch = async (): Promise<CueDelivery | null> => {
        try {
            const delivery = await launchApp(context);
            launchStore.setState({ status: 'ready' });
            return delivery;
        } catch (error) {
            services.logError('The launch failed', error);
            launchStore.setState({ status: 'failed' });
            return null;
        }
    };

    const launchStore = createStore<LaunchState>((set, get) => ({
        status: 'loading',
        retry: () => {
            if (get().status === 'failed') {
                set({ status: 'loading' });
                launch = attemptLaunch();
            }
        },
    }));

    let launch = attemptLaunch();

    services.notifier.setListener(async (event) => {
        const delivery = await launch;
        if (delivery) {
            await handleNotifierEvent(event, context.stores, delivery);
        }
    });

    return { context, launchStore };
};
