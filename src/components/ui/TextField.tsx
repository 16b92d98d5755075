import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from './ErrorText';
import { useStyles } from './TextField.styles';
import { ThemedText } from './ThemedText';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface TextFieldProps extends ThemedTextInputProps {
    errorMessage?: string;
    /** Takes the control color, for a field on a card or in a dialog. */
    isOnCard?: boolean;
}

export const TextField = ({
    errorMessage,
    isOnCard = false,
    onBlur,
    style,
    ...inputProps
}: TextFieldProps): ReactNode => {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={styles.container}>
            <View
                style={[
                    styles.box,
                    isOnCard && styles.onCard,
                    isFocused && styles.focused,
                    errorMessage !== undefined && styles.invalid,
                ]}
            >
                <ThemedText aria-hidden variant="caption" tone="secondaryText">
                    {inputProps.label}
                </ThemedText>
                <ThemedTextInput
                    {...inputProps}
                    style={[styles.input, style]}
                    onFocus={() => setIsFocused(true)}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                />
            </View>
            <ErrorText message={errorMessage} />
        </View>
    );
};
