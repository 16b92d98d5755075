import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';
import { Button } from '@src/components/ui/Button';
import { LabeledRow } from '@src/components/ui/LabeledRow';
import { RowCard } from '@src/components/ui/RowCard';
import { TextField } from '@src/components/ui/TextField';

import { styles } from './MessageForm.styles';

interface MessageFormProps {
    text: string;
    errorMessage: string | undefined;
    onChangeText: (text: string) => void;
}

export const MessageForm = ({
    text,
    errorMessage,
    onChangeText,
}: MessageFormProps): ReactNode => (
    <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyles.scrollContent}
    >
        <TextField
            multiline
            label="Message or link"
            placeholder="Paste here"
            variant="body"
            value={text}
            errorMessage={errorMessage}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
        />
        {text === '' ? (
            <RowCard>
                <LabeledRow
                    icon="copy-outline"
                    label="Copy the message"
                    hint="From whoever shared a routine"
                />
                <LabeledRow
                    icon="download-outline"
                    label="Paste it above"
                    hint="All of it, or only its link"
                />
                <LabeledRow
                    icon="checkmark"
                    label="Look it over"
                    hint="Nothing is added until you save"
                />
            </RowCard>
        ) : (
            <Button isCompact label="Clear" onPress={() => onChangeText('')} />
        )}
    </ScrollView>
);
