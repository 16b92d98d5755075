import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';
import { Button } from '@src/components/ui/Button';
import { TextField } from '@src/components/ui/TextField';
import { ThemedText } from '@src/components/ui/ThemedText';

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
            <ThemedText tone="secondaryText">
                Did someone send you a Sijak routine? Copy their whole message
                and paste it above. You can look it over before you save it.
            </ThemedText>
        ) : (
            <Button isCompact label="Clear" onPress={() => onChangeText('')} />
        )}
    </ScrollView>
);
