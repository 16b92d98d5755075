import { useState, type ReactNode } from 'react';

import { ButtonRow } from '@src/components/layout/ButtonRow';
import { Dialog } from '@src/components/modals/Dialog';
import { Button } from '@src/components/ui/Button';
import { ThemedText } from '@src/components/ui/ThemedText';

interface FormDialogProps {
    title: string;
    isDirty: boolean;
    onSubmit: () => void;
    onClose: () => void;
    children: ReactNode;
}

/**
 * System Back asks before it discards changes. The question replaces the
 * footer, because iOS cannot present a prompt over a dialog.
 */
export const FormDialog = ({
    title,
    isDirty,
    onSubmit,
    onClose,
    children,
}: FormDialogProps): ReactNode => {
    const [isConfirming, setIsConfirming] = useState(false);
    const footer = isConfirming ? (
        <>
            <ThemedText role="alert" aria-live="polite" variant="strong">
                Discard changes?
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
        <ButtonRow>
            <Button label="Cancel" onPress={onClose} />
            <Button variant="primary" label="Done" onPress={onSubmit} />
        </ButtonRow>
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
