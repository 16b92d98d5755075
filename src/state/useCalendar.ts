import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useState } from 'react';

import type { CalendarPreferences, Services } from '@src/services/Services';

import { useServices } from './hooks';

export interface Calendar extends CalendarPreferences {
    /** A time within the current local day. */
    today: number;
}

const readCalendar = (services: Services): Calendar => ({
    ...services.getCalendarPreferences(),
    today: Date.now(),
});

/** Refreshes at local midnight and on each return to the foreground. */
export const useCalendar = (): Calendar => {
    const services = useServices();
    const [calendar, setCalendar] = useState(() => readCalendar(services));

    useEffect(() => {
        const { lifecycle } = services;
        const refreshCalendar = (): void => setCalendar(readCalendar(services));
        const cancelTimeout = lifecycle.startTimeout(
            refreshCalendar,
            endOfDay(calendar.today).getTime() + 1 - Date.now(),
        );
        const removeListener = lifecycle.addForegroundListener(
            (isForeground) => {
                if (isForeground) {
                    refreshCalendar();
                }
            },
        );
        return () => {
            cancelTimeout();
            removeListener();
        };
    }, [services, calendar]);

    return calendar;
};
