import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorText } from '@src/components/ui/ErrorText';
import { NumberInput } from '@src/components/ui/NumberInput';
import { Pill } from '@src/components/ui/Pill';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { ReminderFormValues } from '@src/core/reminder/reminderForm';

import { useStyles } from './TimeField.styles';

const PERIODS = ['AM', 'PM'] as const;

interface TimeUnitInputProps {
    label: string;
    value: number;
    minDigitCount: number;
    isInvalid: boolean;
    onChange: (value: number) => void;
}

const TimeUnitInput = ({
    label,
    value,
    minDigitCount,
    isInvalid,
    onChange,
}: TimeUnitInputProps): ReactNode => {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={styles.unit}>
            <NumberInput
                label={label}
                variant="largeNumber"
                maxLength={2}
                text={String(value).padStart(minDigitCount, '0')}
                onChange={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    styles.input,
                    isFocused && styles.focused,
                    isInvalid && styles.invalid,
                ]}
            />
            <ThemedText
                aria-hidden
                variant="caption"
                tone="secondaryText"
                maxFontSizeMultiplier={1.3}
            >
                {label}
            </ThemedText>
        </View>
    );
};

interface TimeFieldProps {
    control: Control<ReminderFormValues>;
}

export const TimeField = ({ control }: TimeFieldProps): ReactNode => {
    const styles = useStyles();
    const hour = useController({ control, name: 'hour' });
    const minute = useController({ control, name: 'minute' });
    const { field: period } = useController({ control, name: 'period' });
    const hasPeriod = period.value !== null;
    return (
        <View style={styles.field}>
            <View style={styles.row}>
                <TimeUnitInput
                    label="Hour"
                    value={hour.field.value}
                    minDigitCount={hasPeriod ? 1 : 2}
                    isInvalid={hour.fieldState.invalid}
                    onChange={hour.field.onChange}
                />
                <ThemedText
                    aria-hidden
                    variant="largeNumber"
                    allowFontScaling={false}
                    style={styles.colon}
                >
                    :
                </ThemedText>
                <TimeUnitInput
                    label="Minutes"
                    value={minute.field.value}
                    minDigitCount={2}
                    isInvalid={minute.fieldState.invalid}
                    onChange={minute.field.onChange}
                />
                {hasPeriod && (
                    <View
                        role="radiogroup"
                        aria-label="AM or PM"
                        style={styles.periods}
                    >
                        {PERIODS.map((name) => (
                            <Pill
                                key={name}
                                label={name}
                                isSelected={period.value === name}
                                onPress={() => period.onChange(name)}
                            />
                        ))}
                    </View>
                )}
            </View>
            <ErrorText message={hour.fieldState.error?.message} />
            <ErrorText message={minute.fieldState.error?.message} />
        </View>
    );
};
