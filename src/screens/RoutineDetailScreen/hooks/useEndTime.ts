import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { formatTimeOfDay } from '@src/core/text/formatTimeOfDay';
import { useServices, useSettingsStore } from '@src/state/hooks';

const MINUTE_MS = 60_000;

/** Returns the time of day at which a run of `totalSec` started now would end. */
export const useEndTime = (totalSec: number): string => {
    const { lifecycle, getCalendarPreferences } = useServices();
    const getReadySec = useSettingsStore(
        ({ settings }) => settings.getReadySec,
    );
    const durationMs = (getReadySec + totalSec) * 1000;
    const [now, setNow] = useState(Date.now);

    useFocusEffect(
        useCallback(() => {
            let cancelTimeout = (): void => undefined;
            const updateNow = (): void => {
                const time = Date.now();
                setNow(time);
                cancelTimeout();
                // The text changes when the end time enters the next minute.
                cancelTimeout = lifecycle.startTimeout(
                    updateNow,
                    MINUTE_MS - ((time + durationMs) % MINUTE_MS),
                );
            };
            updateNow();
            const removeListener = lifecycle.addForegroundListener(updateNow);
            return () => {
                cancelTimeout();
                removeListener();
            };
        }, [durationMs, lifecycle]),
    );

    const { uses24HourClock } = getCalendarPreferences();
    return formatTimeOfDay(now + durationMs, uses24HourClock);
};
