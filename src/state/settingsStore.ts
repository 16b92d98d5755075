import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@src/core/settings/schema';

import type { StoreContext } from './StoreContext';

export interface SettingsState {
    settings: Settings;
    load: () => Promise<void>;
    /** `getChanges` receives the stored settings, so rapid steps all count. */
    updateSettings: (
        getChanges: (settings: Settings) => Partial<Settings>,
    ) => Promise<boolean>;
}

export const createSettingsStore = ({
    repositories,
    attemptSave,
}: StoreContext): StoreApi<SettingsState> =>
    createStore((set) => ({
        settings: DEFAULT_SETTINGS,
        load: async () => set({ settings: await repositories.settings.load() }),
        updateSettings: (getChanges) =>
            attemptSave(async () => {
                const settings = await repositories.settings.update(
                    (stored) => ({ ...stored, ...getChanges(stored) }),
                );
                set({ settings });
            }),
    }));
