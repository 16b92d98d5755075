import type { ReminderDraft } from '@src/core/reminder/schema';
import { useStores } from '@src/state/hooks';
import type { ReminderFailure } from '@src/state/remindersStore';

type ReminderAction = (
    reminder: ReminderDraft,
) => Promise<ReminderFailure | null>;

interface ReminderActions {
    /** Requests the notification permission after saving an enabled reminder. */
    saveReminder: ReminderAction;
    /** Offers Undo, because iOS cannot present a confirmation over the dialog. */
    deleteReminder: ReminderAction;
}

export const useReminderActions = (): ReminderActions => {
    const { feedback, permission, reminders } = useStores();
    const { showToast } = feedback.getState();

    const saveReminder: ReminderAction = async (reminder) => {
        const failure = await reminders.getState().saveReminder(reminder);
        if (!failure && reminder.enabled) {
            void permission.getState().requestPermission();
        }
        return failure;
    };

    const restoreReminder = async (reminder: ReminderDraft): Promise<void> => {
        const failure = await saveReminder(reminder);
        if (failure) {
            showToast({
                message: failure.message,
                action: {
                    label: 'Retry',
                    onPress: () => void restoreReminder(reminder),
                },
            });
        }
    };

    const deleteReminder: ReminderAction = async (reminder) => {
        const failure = await reminders.getState().deleteReminder(reminder.id);
        if (!failure) {
            showToast({
                message: 'Reminder deleted',
                action: {
                    label: 'Undo',
                    onPress: () => void restoreReminder(reminder),
                },
            });
        }
        return failure;
    };

    return { saveReminder, deleteReminder };
};
