import type { ReminderDraft } from './schema';

export interface WeeklyTime {
    weekday: number;
    hour: number;
    minute: number;
}

export interface ReminderNotification {
    id: string;
    time: WeeklyTime;
}

// iOS holds 64 pending notifications; this leaves 21 for the cues of a run.
export const MAX_REMINDER_NOTIFICATION_COUNT = 42;

export const parseReminderTime = (
    time: string,
): Omit<WeeklyTime, 'weekday'> => ({
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
});

/** Lists one weekly notification per weekday of each enabled reminder. */
export const listReminderNotifications = (
    reminders: ReminderDraft[],
): ReminderNotification[] =>
    reminders
        .filter(({ enabled }) => enabled)
        .flatMap(({ id, time, weekdays }) =>
            weekdays.map((weekday) => ({
                id: `reminder:${id}:${weekday}`,
                time: { weekday, ...parseReminderTime(time) },
            })),
        );

/**
 * Returns why `reminders` cannot become `changedReminders`, or null if they
 * can. A change that adds no notification is always allowed.
 */
export const getLimitMessage = (
    reminders: ReminderDraft[],
    changedReminders: ReminderDraft[],
): string | null => {
    const currentCount = listReminderNotifications(reminders).length;
    const changedCount = listReminderNotifications(changedReminders).length;
    return changedCount >
        Math.max(currentCount, MAX_REMINDER_NOTIFICATION_COUNT)
        ? `That makes ${changedCount} reminders a week. The limit is ${MAX_REMINDER_NOTIFICATION_COUNT}, to leave room for the timer's alerts. Remove some days first.`
        : null;
};
