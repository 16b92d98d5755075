import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { ActiveRun } from '@src/core/run/schema';
import type { Services } from '@src/services/Services';

import type { AppContext, Stores } from './createAppContext';

export const AppContextProvider = createContext<AppContext | null>(null);

const useAppContext = (): AppContext => {
    const context = use(AppContextProvider);
    if (!context) {
        throw new Error('useAppContext was called outside AppContextProvider');
    }
    return context;
};

export const useServices = (): Services => useAppContext().services;

/** Returns the stores without subscribing, for use in event handlers. */
export const useStores = (): Stores => useAppContext().stores;

const createStoreHook =
    <State>(getStore: (stores: Stores) => StoreApi<State>) =>
    <Slice>(selector: (state: State) => Slice): Slice =>
        useStore(getStore(useStores()), selector);

export const useFeedbackStore = createStoreHook((stores) => stores.feedback);
export const usePermissionStore = createStoreHook(
    (stores) => stores.permission,
);
export const useRemindersStore = createStoreHook((stores) => stores.reminders);
export const useRoutinesStore = createStoreHook((stores) => stores.routines);
export const useRunStore = createStoreHook((stores) => stores.run);
export const useSessionsStore = createStoreHook((stores) => stores.sessions);
export const useSettingsStore = createStoreHook((stores) => stores.settings);

/** Subscribes to a value that changes with time. Call it in leaf components. */
export const useRunTime = (selector: (run: ActiveRun) => number): number =>
    useRunStore(({ run }) => (run ? selector(run) : 0));
