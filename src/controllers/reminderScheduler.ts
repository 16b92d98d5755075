import { createSerialQueue } from '@src/core/collections/createSerialQueue';
import {
    listReminderNotifications,
    MAX_REMINDER_NOTIFICATION_COUNT,
    type ReminderNotification,
} from '@src/core/reminder/reminderNotifications';
import { addChangeListener } from '@src/state/addChangeListener';
import type { AppContext } from '@src/state/createAppContext';

import { attemptCall } from './attemptCall';

/** Keeps the OS's weekly notifications equal to the enabled reminders. */
export const startReminderScheduler = (
    { services, stores }: AppContext,
    reserveCapacity: (notificationCount: number) => Promise<void>,
): void => {
    const { notifier } = services;
    const queue = createSerialQueue();
    let needsRetry = false;

    const scheduleNotification = async ({
        id,
        time,
    }: ReminderNotification): Promise<boolean> => {
        const result = await attemptCall(services, 'notifier.schedule', () =>
            notifier.schedule({
                id,
                trigger: { weekly: time },
                title: 'Time to train',
                body: 'Pick a routine and begin. Sijak!',
                sound: 'default',
            }),
        );
        return result?.value.ok ?? false;
    };

    const rescheduleReminders = async (): Promise<void> => {
        const notifications =
            stores.permission.getState().permission === 'granted'
                ? listReminderNotifications(
                      stores.reminders.getState().reminders,
                  )
                : [];
        // Stored data can exceed the limit, and must not displace the cues of a run.
        const allowedNotifications = notifications.slice(
            0,
            MAX_REMINDER_NOTIFICATION_COUNT,
        );
        // Scheduling an id replaces it, so a suspension here loses no reminder.
        const keptIds = allowedNotifications.map(({ id }) => id);
        const cancelResult = await attemptCall(
            services,
            'notifier.cancelAll',
            () => notifier.cancelAll('reminder', keptIds),
        );
        await reserveCapacity(allowedNotifications.length);
        const results = await Promise.all(
            allowedNotifications.map(scheduleNotification),
        );
        needsRetry = cancelResult === null || results.includes(false);
        stores.reminders.setState({
            failedNotificationIds: notifications
                .filter((_, index) => !results[index])
                .map(({ id }) => id),
        });
    };

    const enqueueReschedule = (): void =>
        void queue.enqueue(rescheduleReminders);

    addChangeListener(stores.reminders, 'reminders', enqueueReschedule);
    // The first answer after a launch is a change too.
    addChangeListener(stores.permission, 'permission', enqueueReschedule);
    services.lifecycle.addForegroundListener((isForeground) => {
        if (isForeground && needsRetry) {
            enqueueReschedule();
        }
    });
};
