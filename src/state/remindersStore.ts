import { createStore, type StoreApi } from 'zustand';

import { createSerialQueue } from '@src/core/collections/createSerialQueue';
import { removeById, upsertById } from '@src/core/collections/recordsById';
import {
    getLimitMessage,
    listReminderNotifications,
} from '@src/core/reminder/reminderNotifications';
import type { Reminder, ReminderDraft } from '@src/core/reminder/schema';

import { SAVE_FAILED_MESSAGE } from './feedbackStore';
import type { StoreContext } from './StoreContext';

export interface ReminderFailure {
    cause: 'limit' | 'write';
    message: string;
}

/** An action resolves with null when it succeeded. */
export interface RemindersState {
    reminders: Reminder[];
    /** The notifications that the OS refused although permission is granted. */
    failedNotificationIds: string[];
    load: () => Promise<void>;
    saveReminder: (draft: ReminderDraft) => Promise<ReminderFailure | null>;
    deleteReminder: (id: string) => Promise<ReminderFailure | null>;
}

export const createRemindersStore = ({
    repositories,
    attemptSave,
}: StoreContext): StoreApi<RemindersState> =>
    createStore((set, get) => {
        // The limit check must see the result of every earlier write.
        const queue = createSerialQueue();

        const saveReminders = (
            transform: (reminders: Reminder[]) => Reminder[],
        ): Promise<ReminderFailure | null> =>
            queue.enqueue(async () => {
                const { reminders } = get();
                const message = getLimitMessage(
                    reminders,
                    transform(reminders),
                );
                if (message !== null) {
                    return { cause: 'limit', message };
                }
                const isSaved = await attemptSave(async () =>
                    set({
                        reminders:
                            await repositories.reminders.update(transform),
                    }),
                );
                return isSaved
                    ? null
                    : { cause: 'write', message: SAVE_FAILED_MESSAGE };
            });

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
