import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NumberInput, type NumberInputProps } from './NumberInput';
import { ThemedText } from './ThemedText';
import { useStyles } from './TimeUnitInput.styles';
import { useFieldBox } from './useFieldBox';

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
    const { boxStyle, focusProps } = useFieldBox(isInvalid, onBlur);
    return (
        <View style={[styles.box, boxStyle]}>
            <NumberInput
                {...inputProps}
                variant="largeNumber"
                maxFontSizeMultiplier={1}
                style={styles.input}
                {...focusProps}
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
