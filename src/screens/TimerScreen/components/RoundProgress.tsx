import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@src/components/ui/ProgressBar';
import { MAX_REPEAT } from '@src/core/routine/limits';
import { describePosition, describeSet } from '@src/core/run/describeRun';
import { getProgressPosition } from '@src/core/run/progress';
import type { ActiveRun } from '@src/core/run/schema';
import { getCurrentStep } from '@src/core/run/selectors';
import { useTheme } from '@src/theme/theme';
import { useRunColors } from '@src/theme/useRunColors';

import { styles } from './RoundProgress.styles';
import { SizedText } from './SizedText';
import { StepProgressBar } from './StepProgressBar';

const BAR_HEIGHT = 6;
const MAX_WIDE_GAP_SEGMENT_COUNT = 16;

interface RoundProgressProps {
    run: ActiveRun;
    isCompact: boolean;
}

const Segments = ({ run }: Pick<RoundProgressProps, 'run'>): ReactNode => {
    const { colors } = useTheme();
    const { accent } = useRunColors(run);
    const { segmentCount, segmentIndex, startFraction, stepFraction } =
        getProgressPosition(run);
    const barProps = {
        height: BAR_HEIGHT,
        color: accent,
        trackColor: colors.overlay,
    };

    // More steps than a group has rounds would be too narrow to tell apart.
    if (segmentCount > MAX_REPEAT) {
        return (
            <ProgressBar {...barProps} fraction={segmentIndex / segmentCount} />
        );
    }
    const gap = segmentCount > MAX_WIDE_GAP_SEGMENT_COUNT ? 2 : 4;
    return (
        <View style={[styles.segments, { gap }]}>
            {Array.from({ length: segmentCount }, (_, index) => (
                <View key={index} style={styles.segment}>
                    {index === segmentIndex ? (
                        <StepProgressBar
                            {...barProps}
                            startFraction={startFraction}
                            stepFraction={stepFraction}
                        />
                    ) : (
                        <ProgressBar
                            {...barProps}
                            fraction={index < segmentIndex ? 1 : 0}
                        />
                    )}
                </View>
            ))}
        </View>
    );
};

export const RoundProgress = ({
    run,
    isCompact,
}: RoundProgressProps): ReactNode => (
    <View style={styles.container}>
        <View style={styles.texts}>
            <SizedText fontSize={isCompact ? 30 : 40}>
                {describePosition(run)}
            </SizedText>
            <SizedText variant="callout" fontSize={isCompact ? 21 : 26}>
                {describeSet(getCurrentStep(run))}
            </SizedText>
        </View>
        <Segments run={run} />
    </View>
);
