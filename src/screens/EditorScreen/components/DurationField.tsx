import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@src/components/ui/ErrorText';
import { IconButton } from '@src/components/ui/IconButton';
import { Pill } from '@src/components/ui/Pill';
import { ThemedText } from '@src/components/ui/ThemedText';
import { TimeUnitInput } from '@src/components/ui/TimeUnitInput';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@src/core/routine/limits';
import { durationSchema } from '@src/core/routine/schema';
import { getAdjacentDuration } from '@src/core/routine/getAdjacentDuration';
import { formatDuration } from '@src/core/text/formatDuration';
import { useTheme } from '@src/theme/theme';

import { useDurationInputs } from '../hooks/useDurationInputs';
import { styles } from './DurationField.styles';

const COMMON_DURATIONS_SEC = [15, 30, 60, 120, 300];

interface DurationFieldProps {
    value: number;
    onChange: (durationSec: number) => void;
}

export const DurationField = ({
    value,
    onChange,
}: DurationFieldProps): ReactNode => {
    const { colors } = useTheme();
    const { minutesProps, secondsProps, setDuration } = useDurationInputs(
        value,
        onChange,
    );

    const errorMessage =
        durationSchema.safeParse(value).error?.issues[0]?.message;
    const isInvalid = errorMessage !== undefined;

    return (
        <>
            <View style={styles.row}>
                <IconButton
                    icon="remove"
                    label="Decrease duration"
                    backgroundColor={colors.control}
                    disabled={value <= MIN_DURATION_SEC}
                    onPress={() => setDuration(getAdjacentDuration(value, -1))}
                />
                <TimeUnitInput
                    label="Minutes"
                    unit="min"
                    isInvalid={isInvalid}
                    {...minutesProps}
                />
                <ThemedText aria-hidden variant="largeNumber">
                    :
                </ThemedText>
                <TimeUnitInput
                    label="Seconds"
                    unit="sec"
                    isInvalid={isInvalid}
                    {...secondsProps}
                />
                <IconButton
                    icon="add"
                    label="Increase duration"
                    backgroundColor={colors.control}
                    disabled={value >= MAX_DURATION_SEC}
                    onPress={() => setDuration(getAdjacentDuration(value, 1))}
                />
            </View>
            <ErrorText message={errorMessage} />
            <View
                role="radiogroup"
                aria-label="Common durations"
                style={styles.row}
            >
                {COMMON_DURATIONS_SEC.map((durationSec) => (
                    <Pill
                        key={durationSec}
                        label={formatDuration(durationSec)}
                        isSelected={durationSec === value}
                        onPress={() => setDuration(durationSec)}
                        style={styles.pill}
                    />
                ))}
            </View>
        </>
    );
};
