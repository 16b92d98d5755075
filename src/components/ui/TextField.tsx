import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from './ErrorText';
import { useStyles } from './TextField.styles';
import { ThemedText } from './ThemedText';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';
import { useFieldBox } from './useFieldBox';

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
    const { boxStyle, focusProps } = useFieldBox(
        errorMessage !== undefined,
        onBlur,
    );
    return (
        <View style={styles.container}>
            <View style={[styles.box, isOnCard && styles.onCard, boxStyle]}>
                <ThemedText aria-hidden variant="caption" tone="secondaryText">
                    {inputProps.label}
                </ThemedText>
                <ThemedTextInput
                    {...inputProps}
                    style={[styles.input, style]}
                    {...focusProps}
                />
            </View>
            <ErrorText message={errorMessage} />
        </View>
    );
};
