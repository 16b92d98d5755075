import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NumberInput } from '@src/components/ui/NumberInput';
import { Stepper } from '@src/components/ui/Stepper';
import { ThemedText } from '@src/components/ui/ThemedText';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@src/core/routine/limits';
import { getAdjacentDuration } from '@src/core/routine/getAdjacentDuration';
import { formatDuration } from '@src/core/text/formatDuration';

import { useDurationInputs } from '../hooks/useDurationInputs';
import { styles } from './stepperInput.styles';

interface DurationStepperProps {
    /** Begins the accessibility labels of the two fields. */
    label: string;
    value: number;
    onChange: (durationSec: number) => void;
}

export const DurationStepper = ({
    label,
    value,
    onChange,
}: DurationStepperProps): ReactNode => {
    const { minutesProps, secondsProps, setDuration } = useDurationInputs(
        value,
        onChange,
    );
    return (
        <Stepper
            name={label.toLowerCase()}
            valueText={formatDuration(value)}
            canDecrease={value > MIN_DURATION_SEC}
            canIncrease={value < MAX_DURATION_SEC}
            onStep={(direction) =>
                setDuration(getAdjacentDuration(value, direction))
            }
        >
            <View style={styles.parts}>
                <NumberInput
                    label={`${label} minutes`}
                    variant="number"
                    style={[styles.input, styles.minutes]}
                    {...minutesProps}
                />
                <ThemedText aria-hidden variant="number">
                    :
                </ThemedText>
                <NumberInput
                    label={`${label} seconds`}
                    variant="number"
                    style={[styles.input, styles.seconds]}
                    {...secondsProps}
                />
            </View>
        </Stepper>
    );
};
