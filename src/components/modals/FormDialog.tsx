import { useState, type ReactNode } from 'react';

import { ButtonRow } from '@src/components/layout/ButtonRow';
import { Button } from '@src/components/ui/Button';
import { ErrorText } from '@src/components/ui/ErrorText';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useAnnouncement } from '@src/components/ui/useAnnouncement';

import { Dialog } from './Dialog';

const DISCARD_QUESTION = 'Discard changes?';

interface FormDialogProps {
    title: string;
    isDirty: boolean;
    submitLabel?: string;
    /** Shown above the buttons, where it cannot scroll out of view. */
    errorMessage?: string;
    onSubmit: () => void;
    onClose: () => void;
    children: ReactNode;
}

/**
 * System Back needs confirmation if `isDirty`. The confirmation replaces the
 * footer, because iOS cannot present a prompt over a dialog.
 */
export const FormDialog = ({
    title,
    isDirty,
    submitLabel = 'Done',
    errorMessage,
    onSubmit,
    onClose,
    children,
}: FormDialogProps): ReactNode => {
    const [isConfirming, setIsConfirming] = useState(false);
    useAnnouncement(isConfirming ? DISCARD_QUESTION : undefined);
    const footer = isConfirming ? (
        <>
            <ThemedText role="alert" variant="strong">
                {DISCARD_QUESTION}
            </ThemedText>
            <ButtonRow>
                <Button
                    label="Keep editing"
                    onPress={() => setIsConfirming(false)}
                />
                <Button variant="danger" label="Discard" onPress={onClose} />
            </ButtonRow>
        </>
    ) : (
        <>
            <ErrorText message={errorMessage} />
            <ButtonRow>
                <Button label="Cancel" onPress={onClose} />
                <Button
                    variant="primary"
                    label={submitLabel}
                    onPress={onSubmit}
                />
            </ButtonRow>
        </>
    );
    return (
        <Dialog
            title={title}
            onClose={isDirty ? () => setIsConfirming(!isConfirming) : onClose}
            footer={footer}
        >
            {children}
        </Dialog>
    );
};
