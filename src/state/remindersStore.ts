import { createStore, type StoreApi } from 'zustand';

import { removeById, upsertById } from '@src/core/collections/recordsById';
import { listReminderNotifications } from '@src/core/reminder/reminderNotifications';
import type { Reminder, ReminderDraft } from '@src/core/reminder/schema';

import type { StoreContext } from './StoreContext';

/** An action resolves with false when its write failed. */
export interface RemindersState {
    reminders: Reminder[];
    /** The notifications that the OS refused although permission is granted. */
    failedNotificationIds: string[];
    load: () => Promise<void>;
    saveReminder: (draft: ReminderDraft) => Promise<boolean>;
    deleteReminder: (id: string) => Promise<boolean>;
}

export const createRemindersStore = ({
    repositories,
    attemptSave,
}: StoreContext): StoreApi<RemindersState> =>
    createStore((set) => {
        const saveReminders = (
            transform: (reminders: Reminder[]) => Reminder[],
        ): Promise<boolean> =>
            attemptSave(async () =>
                set({
                    reminders: await repositories.reminders.update(transform),
                }),
            );

        return {
            reminders: [],
            failedNotificationIds: [],
            load: async () =>
                set({ reminders: await repositories.reminders.load() }),
            saveReminder: (draft) => {
                const notificationIds = listReminderNotifications([draft]).map(
                    ({ id }) => id,
                );
                return saveReminders((stored) =>
                    upsertById(stored, { ...draft, notificationIds }),
                );
            },
            deleteReminder: (id) =>
                saveReminders((stored) => removeById(stored, id)),
        };
    });
