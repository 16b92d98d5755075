import type { Settings } from '@src/core/settings/schema';
import { useSettingsStore } from '@src/state/hooks';

/** Returns the stored value of the setting `name`, and a function that saves it. */
export const useSetting = <Name extends keyof Settings>(
    name: Name,
): [Settings[Name], (value: Settings[Name]) => void] => {
    const value = useSettingsStore(({ settings }) => settings[name]);
    const updateSettings = useSettingsStore((state) => state.updateSettings);
    return [
        value,
        (newValue) => void updateSettings(() => ({ [name]: newValue })),
    ];
};
