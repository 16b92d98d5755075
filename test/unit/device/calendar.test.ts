import { getCalendars } from 'expo-localization';

import { getDeviceCalendarPreferences } from '@src/services/device/calendar';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const setCalendar = (
    firstWeekday: number | null,
    uses24hourClock: boolean | null,
) =>
    (getCalendars as jest.Mock).mockReturnValue([
        { firstWeekday, uses24hourClock },
    ]);

test("the preferences are those of the device's calendar", () => {
    setCalendar(2, true);

    expect(getDeviceCalendarPreferences()).toEqual({
        firstWeekday: 2,
        uses24HourClock: true,
    });
});

test('unknown preferences default to Sunday and the 12-hour clock', () => {
    setCalendar(null, null);

    expect(getDeviceCalendarPreferences()).toEqual({
        firstWeekday: 1,
        uses24HourClock: false,
    });
});
