import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices, useSettingsStore } from '@src/state/hooks';

export const useKeepScreenOn = (): void => {
    const { display, logError } = useServices();
    const isFocused = useIsFocused();
    const isEnabled = useSettingsStore(({ settings }) => settings.keepScreenOn);

    useEffect(() => {
        if (!isEnabled || !isFocused) {
            return;
        }
        const setKeepAwake = (isOn: boolean): void => {
            display.setKeepAwake(isOn).catch((error: unknown) => {
                logError(`display.setKeepAwake(${String(isOn)}) failed`, error);
            });
        };
        setKeepAwake(true);
        return () => setKeepAwake(false);
    }, [display, isEnabled, isFocused, logError]);
};
