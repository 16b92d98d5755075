import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
    buildTimeline,
    type TimelineSegment,
} from '@src/core/routine/buildTimeline';
import { useTheme } from '@src/theme/theme';

import { styles } from './Timeline.styles';

interface TimelineProps {
    steps: TimelineSegment[];
    height?: number;
}

/** Draws `steps` in proportion to their durations; with none, an empty track. */
export const Timeline = ({ steps, height = 6 }: TimelineProps): ReactNode => {
    const { colors } = useTheme();
    const trackColor = steps.length === 0 ? colors.control : undefined;
    return (
        <View
            aria-hidden
            style={[styles.bar, { height, backgroundColor: trackColor }]}
        >
            {buildTimeline(steps).map(({ type, durationSec }, index) => (
                <View
                    key={index}
                    style={[
                        styles.segment,
                        {
                            flexGrow: durationSec,
                            backgroundColor: colors.phases[type].fill,
                        },
                    ]}
                />
            ))}
        </View>
    );
};
