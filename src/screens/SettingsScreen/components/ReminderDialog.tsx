import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormDialog } from '@src/components/modals/FormDialog';
import { Button } from '@src/components/ui/Button';
import {
    applyFormValues,
    createReminderFormSchema,
    getFormValues,
} from '@src/core/reminder/reminderForm';
import type { ReminderDraft } from '@src/core/reminder/schema';
import { useServices } from '@src/state/hooks';
import type { ReminderFailure } from '@src/state/remindersStore';

import { useReminderActions } from '../hooks/useReminderActions';
import { TimeField } from './TimeField';
import { WeekdayField } from './WeekdayField';

interface ReminderDialogProps {
    reminder: ReminderDraft;
    isNew: boolean;
    onClose: () => void;
}

export const ReminderDialog = ({
    reminder,
    isNew,
    onClose,
}: ReminderDialogProps): ReactNode => {
    // Read once: the typed hour has no meaning on another clock.
    const [{ uses24HourClock, firstWeekday }] = useState(
        useServices().getCalendarPreferences,
    );
    const { saveReminder, deleteReminder } = useReminderActions();
    const [failureMessage, setFailureMessage] = useState<string>();
    const { control, formState, handleSubmit } = useForm({
        defaultValues: getFormValues(reminder, uses24HourClock),
        resolver: standardSchemaResolver(
            createReminderFormSchema(uses24HourClock),
        ),
    });

    // A toast is hidden behind a native modal, so the dialog shows the failure.
    const handleResult = (failure: ReminderFailure | null): void => {
        if (failure) {
            setFailureMessage(failure.message);
        } else {
            onClose();
        }
    };

    const submitForm = (): void => {
        // With the keyboard open, a small phone has no room for an error.
        Keyboard.dismiss();
        setFailureMessage(undefined);
        void handleSubmit(async (values) =>
            handleResult(await saveReminder(applyFormValues(reminder, values))),
        )();
    };

    return (
        <FormDialog
            title={isNew ? 'New reminder' : 'Edit reminder'}
            isDirty={formState.isDirty}
            submitLabel="Save"
            errorMessage={failureMessage}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <TimeField control={control} />
            <WeekdayField control={control} firstWeekday={firstWeekday} />
            {!isNew && (
                <Button
                    isCompact
                    icon="trash-outline"
                    label="Delete reminder"
                    onPress={() =>
                        void deleteReminder(reminder).then(handleResult)
                    }
                />
            )}
        </FormDialog>
    );
};
