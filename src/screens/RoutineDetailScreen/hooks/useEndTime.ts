import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { formatTimeOfDay } from '@src/core/text/formatTimeOfDay';
import { useServices, useSettingsStore } from '@src/state/hooks';

const MINUTE_MS = 60_000;

/** Returns the time of day at which a run of `totalSec` started now would end. */
export const useEndTime = (totalSec: number): string => {
    const { uses24HourClock } = useServices().getCalendarPreferences();
    const getReadySec = useSettingsStore(
        ({ settings }) => settings.getReadySec,
    );
    const durationMs = (getReadySec + totalSec) * 1000;
    const [now, setNow] = useState(Date.now);

    useFocusEffect(
        useCallback(() => {
            let timeoutId: ReturnType<typeof setTimeout>;
            const updateNow = (): void => {
                const time = Date.now();
                setNow(time);
                // The text changes when the end time enters the next minute.
                const delayMs = MINUTE_MS - ((time + durationMs) % MINUTE_MS);
                timeoutId = setTimeout(updateNow, delayMs);
            };
            updateNow();
            return () => clearTimeout(timeoutId);
        }, [durationMs]),
    );

    return formatTimeOfDay(now + durationMs, uses24HourClock);
};
