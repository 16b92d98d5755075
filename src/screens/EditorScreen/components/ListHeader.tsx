import { useMemo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorText } from '@src/components/ui/ErrorText';
import { TextField } from '@src/components/ui/TextField';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Timeline } from '@src/components/ui/Timeline';
import { expandRoutine } from '@src/core/routine/expandRoutine';
import { MAX_STEP_COUNT } from '@src/core/routine/limits';
import { measureItems } from '@src/core/routine/measureItems';
import {
    findSizeError,
    type Item,
    type RoutineDraft,
} from '@src/core/routine/schema';
import { formatCount } from '@src/core/text/formatCount';

import { styles } from './ListHeader.styles';
import { TotalTime } from './TotalTime';

interface ListHeaderProps {
    control: Control<RoutineDraft>;
    items: Item[];
}

/** The name field, and the live total, step count and timeline. */
export const ListHeader = ({ control, items }: ListHeaderProps): ReactNode => {
    const { field, fieldState, formState } = useController({
        control,
        name: 'name',
    });
    const { stepCount } = measureItems(items);
    const steps = useMemo(
        () => (stepCount > MAX_STEP_COUNT ? [] : expandRoutine({ items })),
        [items, stepCount],
    );
    // A routine without steps is not an error until the user tries to save it.
    const sizeError =
        formState.isSubmitted || stepCount > 0 ? findSizeError(items) : null;

    return (
        <View style={styles.header}>
            <TextField
                label="Name"
                placeholder="e.g. Tuesday juniors"
                returnKeyType="done"
                value={field.value}
                onChangeText={field.onChange}
                errorMessage={fieldState.error?.message}
            />
            <View style={styles.totals}>
                <TotalTime items={items} />
                <ThemedText variant="caption" tone="secondaryText">
                    {formatCount(stepCount, 'step')}
                </ThemedText>
            </View>
            <Timeline steps={steps} height={10} />
            <ErrorText message={sizeError ?? undefined} />
        </View>
    );
};
