import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorText } from '@src/components/ui/ErrorText';
import { Pill } from '@src/components/ui/Pill';
import { ThemedText } from '@src/components/ui/ThemedText';
import { TimeUnitInput } from '@src/components/ui/TimeUnitInput';
import type { ReminderFormValues } from '@src/core/reminder/reminderForm';

import { styles } from './TimeField.styles';

const PERIODS = ['AM', 'PM'] as const;

interface TimeFieldProps {
    control: Control<ReminderFormValues>;
}

export const TimeField = ({ control }: TimeFieldProps): ReactNode => {
    const hour = useController({ control, name: 'hour' });
    const minute = useController({ control, name: 'minute' });
    const { field: period } = useController({ control, name: 'period' });
    const hasPeriod = period.value !== null;
    return (
        <View style={styles.field}>
            <View style={styles.row}>
                <TimeUnitInput
                    label="Hour"
                    unit="hour"
                    maxLength={2}
                    text={String(hour.field.value).padStart(
                        hasPeriod ? 1 : 2,
                        '0',
                    )}
                    isInvalid={hour.fieldState.invalid}
                    onChange={hour.field.onChange}
                />
                <ThemedText aria-hidden variant="largeNumber">
                    :
                </ThemedText>
                <TimeUnitInput
                    label="Minutes"
                    unit="min"
                    maxLength={2}
                    text={String(minute.field.value).padStart(2, '0')}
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
