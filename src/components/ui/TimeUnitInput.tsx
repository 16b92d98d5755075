import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { NumberInput, type NumberInputProps } from './NumberInput';
import { ThemedText } from './ThemedText';
import { useStyles } from './TimeUnitInput.styles';

interface TimeUnitInputProps extends NumberInputProps {
    /** The caption below the digits. */
    unit: string;
    isInvalid: boolean;
}

/** The hours, minutes or seconds of a time, as large digits in a box. */
export const TimeUnitInput = ({
    unit,
    isInvalid,
    onBlur,
    ...inputProps
}: TimeUnitInputProps): ReactNode => {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View
            style={[
                styles.box,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
            ]}
        >
            <NumberInput
                {...inputProps}
                variant="largeNumber"
                maxFontSizeMultiplier={1}
                style={styles.input}
                onFocus={() => setIsFocused(true)}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
            />
            <ThemedText
                aria-hidden
                variant="caption"
                tone="secondaryText"
                maxFontSizeMultiplier={1.4}
            >
                {unit}
            </ThemedText>
        </View>
    );
};
