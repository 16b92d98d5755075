import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PHASE_NAMES } from '@src/core/routine/phaseTypes';
import type { Phase } from '@src/core/routine/schema';
import { describePhaseOptions } from '@src/core/routine/describePhaseOptions';
import { formatDuration } from '@src/core/text/formatDuration';
import { useTheme } from '@src/theme/theme';

import { styles } from './PhaseLine.styles';
import { ThemedText } from './ThemedText';

interface PhaseLineProps {
    phase: Phase;
    errorMessage?: string;
}

/** Shows the type, label, options and duration of `phase` in one row. */
export const PhaseLine = ({
    phase,
    errorMessage,
}: PhaseLineProps): ReactNode => {
    const { colors } = useTheme();
    const hasError = errorMessage !== undefined;
    const details = errorMessage ?? describePhaseOptions(phase);
    return (
        <View style={styles.row}>
            <View
                style={[
                    styles.marker,
                    { backgroundColor: colors.phases[phase.type].fill },
                ]}
            />
            <View style={styles.texts}>
                <ThemedText variant="strong">
                    {PHASE_NAMES[phase.type]}
                </ThemedText>
                {details !== '' && (
                    <ThemedText
                        variant="caption"
                        tone={hasError ? 'error' : 'secondaryText'}
                    >
                        {details}
                    </ThemedText>
                )}
            </View>
            <ThemedText variant="number" tone={hasError ? 'error' : 'text'}>
                {formatDuration(phase.durationSec)}
            </ThemedText>
        </View>
    );
};
