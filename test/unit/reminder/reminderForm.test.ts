import {
    applyFormValues,
    createReminderFormSchema,
    formatReminderTime,
    getFormValues,
} from '@src/core/reminder/reminderForm';

import { buildReminder } from '../../fixtures/reminders';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

test.each([12, 24])(
    'every hour survives the form on a %i-hour clock',
    (clockHourCount) => {
        const uses24HourClock = clockHourCount === 24;
        for (let hour = 0; hour < 24; hour += 1) {
            const reminder = buildReminder(`${padTwoDigits(hour)}:59`);
            const values = createReminderFormSchema(uses24HourClock).parse(
                getFormValues(reminder, uses24HourClock),
            );

            expect(applyFormValues(reminder, values)).toEqual(reminder);
        }
    },
);

test.each([
    { uses24HourClock: false, hour: 0, minute: 0 },
    { uses24HourClock: false, hour: 13, minute: 0 },
    { uses24HourClock: true, hour: 24, minute: 0 },
    { uses24HourClock: true, hour: 0, minute: 60 },
])(
    'hour $hour, minute $minute is invalid with uses24HourClock $uses24HourClock',
    ({ uses24HourClock, ...time }) => {
        const values = {
            ...getFormValues(buildReminder('18:00'), uses24HourClock),
            ...time,
        };

        expect(
            createReminderFormSchema(uses24HourClock).safeParse(values).success,
        ).toBe(false);
    },
);

test.each([
    ['00:00', '12:00 AM'],
    ['12:00', '12:00 PM'],
    ['02:30', '2:30 AM'],
])(
    '%s reads %s, also on the day when daylight saving starts',
    (time, expectedText) => {
        jest.setSystemTime(new Date('2027-03-14T12:00'));

        expect(formatReminderTime(time, false)).toBe(expectedText);
    },
);
