import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@src/components/layout/ButtonRow';
import { Footer } from '@src/components/layout/Footer';
import { Button } from '@src/components/ui/Button';
import { ErrorText } from '@src/components/ui/ErrorText';

import type { OpenDialog } from '../hooks/useDialogRequest';
import { styles } from './EditorFooter.styles';

const ADD_BUTTONS = [
    { kind: 'addPhase', label: 'Add phase' },
    { kind: 'addGroup', label: 'Add group' },
    { kind: 'addPartnerDrill', label: 'Partner drill' },
] as const;

interface EditorFooterProps {
    errorMessage: string | undefined;
    openDialog: OpenDialog;
    onCancel: () => void;
    onSave: () => void;
}

export const EditorFooter = ({
    errorMessage,
    openDialog,
    onCancel,
    onSave,
}: EditorFooterProps): ReactNode => (
    <Footer>
        <ErrorText message={errorMessage} />
        <View style={styles.addRow}>
            {ADD_BUTTONS.map(({ kind, label }) => (
                <Button
                    key={kind}
                    isCompact
                    label={label}
                    onPress={() => openDialog({ kind })}
                    style={styles.addButton}
                />
            ))}
        </View>
        <ButtonRow>
            <Button label="Cancel" onPress={onCancel} />
            <Button variant="primary" label="Save" onPress={onSave} />
        </ButtonRow>
    </Footer>
);
