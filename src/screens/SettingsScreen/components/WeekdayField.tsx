import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorText } from '@src/components/ui/ErrorText';
import { Pill } from '@src/components/ui/Pill';
import { ThemedText } from '@src/components/ui/ThemedText';
import { toggleElement } from '@src/core/collections/toggleElement';
import type { ReminderFormValues } from '@src/core/reminder/reminderForm';
import { listWeekdays } from '@src/core/reminder/weekdays';

import { styles } from './WeekdayField.styles';

interface WeekdayFieldProps {
    control: Control<ReminderFormValues>;
    firstWeekday: number;
}

export const WeekdayField = ({
    control,
    firstWeekday,
}: WeekdayFieldProps): ReactNode => {
    const { field, fieldState } = useController({ control, name: 'weekdays' });
    const options = listWeekdays(firstWeekday);
    const allWeekdays = options.map(({ weekday }) => weekday);
    const isEveryDay = allWeekdays.every((weekday) =>
        field.value.includes(weekday),
    );

    const toggleWeekday = (weekday: number): void =>
        field.onChange(toggleElement(field.value, weekday));

    return (
        <View style={styles.field}>
            <ThemedText variant="caption" tone="secondaryText">
                Repeat on
            </ThemedText>
            <View style={styles.grid}>
                {options.map(({ weekday, name, shortName }) => (
                    <Pill
                        key={weekday}
                        role="checkbox"
                        label={shortName}
                        aria-label={name}
                        isSelected={field.value.includes(weekday)}
                        onPress={() => toggleWeekday(weekday)}
                        style={styles.pill}
                    />
                ))}
                <Pill
                    role="checkbox"
                    label="Daily"
                    isSelected={isEveryDay}
                    onPress={() =>
                        field.onChange(isEveryDay ? [] : allWeekdays)
                    }
                    style={styles.pill}
                />
            </View>
            <ErrorText message={fieldState.error?.message} />
        </View>
    );
};
