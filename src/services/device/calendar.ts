import { getCalendars } from 'expo-localization';

import type { CalendarPreferences } from '../Services';

const SUNDAY = 1;

export const getDeviceCalendarPreferences = (): CalendarPreferences => {
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
        firstWeekday: firstWeekday ?? SUNDAY,
        uses24HourClock: uses24hourClock ?? false,
    };
};
