import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { ProgressBar } from '@src/components/ui/ProgressBar';
import { SectionTitle } from '@src/components/ui/SectionTitle';
import { ThemedText } from '@src/components/ui/ThemedText';
import { listTimeByType } from '@src/core/history/listTimeByType';
import type { Session } from '@src/core/history/schema';
import { PHASE_NAMES } from '@src/core/routine/phaseTypes';
import { formatTotal } from '@src/core/text/formatDuration';
import { useTheme } from '@src/theme/theme';

import { styles } from './TimePerPhase.styles';

export const TimePerPhase = ({
    secondsByType,
}: Pick<Session, 'secondsByType'>): ReactNode => {
    const { colors } = useTheme();
    const times = listTimeByType(secondsByType);
    if (times.length === 0) {
        return null;
    }

    const longestSec = Math.max(...times.map(({ durationSec }) => durationSec));
    return (
        <>
            <SectionTitle title="Time per phase" />
            <Card style={styles.card}>
                {times.map(({ type, durationSec }) => (
                    <View
                        key={type}
                        accessible
                        aria-label={`${PHASE_NAMES[type]}: ${formatTotal(durationSec)}`}
                    >
                        <View style={styles.texts}>
                            <ThemedText variant="strong">
                                {PHASE_NAMES[type]}
                            </ThemedText>
                            <ThemedText variant="number">
                                {formatTotal(durationSec)}
                            </ThemedText>
                        </View>
                        <ProgressBar
                            fraction={durationSec / longestSec}
                            height={8}
                            color={colors.phases[type].fill}
                            trackColor={colors.control}
                        />
                    </View>
                ))}
            </Card>
        </>
    );
};
