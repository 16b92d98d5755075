import { z } from 'zod/v3';

import { formatTimeOfDay } from '@src/core/text/formatTimeOfDay';
import { createRangeSchema } from '@src/core/validation/createRangeSchema';

import { parseReminderTime } from './reminderNotifications';
import { reminderSchema, type ReminderDraft } from './schema';

export interface ReminderFormValues {
    hour: number;
    minute: number;
    /** null on a 24-hour clock. */
    period: 'AM' | 'PM' | null;
    weekdays: number[];
}

export const createReminderFormSchema = (
    uses24HourClock: boolean,
): z.ZodType<ReminderFormValues> =>
    z.object({
        hour: uses24HourClock
            ? createRangeSchema('The hour', 0, 23)
            : createRangeSchema('The hour', 1, 12),
        minute: createRangeSchema('The minutes', 0, 59),
        period: z.enum(['AM', 'PM']).nullable(),
        weekdays: reminderSchema.shape.weekdays,
    });

export const createReminderDraft = (
    id: string,
    now: number,
): ReminderDraft => ({
    id,
    time: '18:00',
    weekdays: [new Date(now).getDay() + 1],
    enabled: true,
});

export const getFormValues = (
    { time, weekdays }: ReminderDraft,
    uses24HourClock: boolean,
): ReminderFormValues => {
    const { hour, minute } = parseReminderTime(time);
    return uses24HourClock
        ? { hour, minute, period: null, weekdays }
        : {
              hour: hour % 12 || 12,
              minute,
              period: hour < 12 ? 'AM' : 'PM',
              weekdays,
          };
};

// A day with no daylight saving change, on which every time of day exists.
const createDate = (hour: number, minute: number): Date =>
    new Date(2001, 0, 1, hour, minute);

/** `values` must have passed `createReminderFormSchema`. */
export const applyFormValues = (
    reminder: ReminderDraft,
    { hour, minute, period, weekdays }: ReminderFormValues,
): ReminderDraft => {
    const periodOffset = period === 'PM' ? 12 : 0;
    const hourOfDay = period === null ? hour : (hour % 12) + periodOffset;
    return {
        ...reminder,
        time: formatTimeOfDay(createDate(hourOfDay, minute), true),
        weekdays: [...weekdays].sort(),
    };
};

/** Formats a stored `HH:mm` for display. */
export const formatReminderTime = (
    time: string,
    uses24HourClock: boolean,
): string => {
    const { hour, minute } = parseReminderTime(time);
    return formatTimeOfDay(createDate(hour, minute), uses24HourClock);
};
