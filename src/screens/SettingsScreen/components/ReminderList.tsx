import { useState, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { Button } from '@src/components/ui/Button';
import { ThemedText } from '@src/components/ui/ThemedText';
import { createReminderDraft } from '@src/core/reminder/reminderForm';
import type { ReminderDraft } from '@src/core/reminder/schema';
import { useRemindersStore, useServices } from '@src/state/hooks';
import { useCalendar } from '@src/state/useCalendar';
import { ROW_ENTERING, ROW_TRANSITION } from '@src/theme/motion';

import { useReminderActions } from '../hooks/useReminderActions';
import { ReminderDialog } from './ReminderDialog';
import { ReminderRow } from './ReminderRow';

interface DialogState {
    reminder: ReminderDraft;
    isNew: boolean;
}

export const ReminderList = (): ReactNode => {
    const { createId } = useServices();
    const calendar = useCalendar();
    const reminders = useRemindersStore((state) => state.reminders);
    const { saveReminder } = useReminderActions();
    const [dialog, setDialog] = useState<DialogState | null>(null);
    const [limitError, setLimitError] = useState<{
        reminderId: string;
        message: string;
    } | null>(null);

    const openDialog = (reminder: ReminderDraft, isNew: boolean): void => {
        setLimitError(null);
        setDialog({ reminder, isNew });
    };

    const toggleReminder = async (
        reminder: ReminderDraft,
        enabled: boolean,
    ): Promise<void> => {
        const failure = await saveReminder({ ...reminder, enabled });
        // The store shows a toast for a failed write.
        setLimitError(
            failure?.cause === 'limit'
                ? { reminderId: reminder.id, message: failure.message }
                : null,
        );
    };

    return (
        <>
            {reminders.length === 0 && (
                <ThemedText variant="caption" tone="secondaryText">
                    Get a notification on the days you train.
                </ThemedText>
            )}
            {[...reminders]
                .sort((first, second) => first.time.localeCompare(second.time))
                .map((reminder) => (
                    <Animated.View
                        key={reminder.id}
                        entering={ROW_ENTERING}
                        layout={ROW_TRANSITION}
                    >
                        <ReminderRow
                            reminder={reminder}
                            calendar={calendar}
                            errorMessage={
                                limitError?.reminderId === reminder.id
                                    ? limitError.message
                                    : undefined
                            }
                            onEdit={() => openDialog(reminder, false)}
                            onToggle={(enabled) =>
                                void toggleReminder(reminder, enabled)
                            }
                        />
                    </Animated.View>
                ))}
            <Button
                isCompact
                icon="add"
                label="Add reminder"
                // The id is fixed here, so a double tap on Save writes one reminder.
                onPress={() =>
                    openDialog(
                        createReminderDraft(createId(), calendar.today),
                        true,
                    )
                }
            />
            {dialog && (
                <ReminderDialog
                    key={dialog.reminder.id}
                    {...dialog}
                    onClose={() => setDialog(null)}
                />
            )}
        </>
    );
};
