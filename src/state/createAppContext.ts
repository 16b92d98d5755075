import type { StoreApi } from 'zustand';

import type { Services } from '@src/services/Services';
import { createRepositories } from '@src/storage/createRepositories';

import {
    createFeedbackStore,
    SAVE_FAILED_MESSAGE,
    type FeedbackState,
} from './feedbackStore';
import { createPermissionStore, type PermissionState } from './permissionStore';
import { buildNotice } from './prompts';
import { createRemindersStore, type RemindersState } from './remindersStore';
import { createRoutinesStore, type RoutinesState } from './routinesStore';
import { createRunStore, type RunState } from './runStore';
import { createSessionsStore, type SessionsState } from './sessionsStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import type { StoreContext } from './StoreContext';

export interface Stores {
    feedback: StoreApi<FeedbackState>;
    permission: StoreApi<PermissionState>;
    reminders: StoreApi<RemindersState>;
    routines: StoreApi<RoutinesState>;
    run: StoreApi<RunState>;
    sessions: StoreApi<SessionsState>;
    settings: StoreApi<SettingsState>;
}

export interface AppContext extends StoreContext {
    stores: Stores;
}

export const createAppContext = (services: Services): AppContext => {
    const feedback = createFeedbackStore();
    const { showPrompt, showToast } = feedback.getState();

    const onInvalidValue = (): void =>
        showPrompt(
            buildNotice({
                title: 'Some data was damaged',
                message:
                    "Sijak couldn't read part of what was saved. Everything else has loaded, and a copy of the damaged data is kept on this device.",
            }),
        );

    const context: StoreContext = {
        services,
        repositories: createRepositories({
            storage: services.storage,
            onInvalidValue,
        }),
        attemptSave: async (write) => {
            try {
                await write();
                return true;
            } catch (error) {
                services.logError('A storage write failed', error);
                showToast({ message: SAVE_FAILED_MESSAGE });
                return false;
            }
        },
    };

    return {
        ...context,
        stores: {
            feedback,
            permission: createPermissionStore(context),
            reminders: createRemindersStore(context),
            routines: createRoutinesStore(context),
            run: createRunStore(context),
            sessions: createSessionsStore(context),
            settings: createSettingsStore(context),
        },
    };
};
