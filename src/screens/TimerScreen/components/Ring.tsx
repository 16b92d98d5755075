import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { ActiveRun } from '@src/core/run/schema';
import { getRemainingFraction } from '@src/core/run/selectors';
import { useRunTime } from '@src/state/hooks';
import { useRunColors } from '@src/theme/useRunColors';

import { useStyles } from './Ring.styles';

interface RingProps {
    run: ActiveRun;
    size: number;
}

/** A leaf component, because an animated `Circle` redraws on every frame. */
export const Ring = ({ run, size }: RingProps): ReactNode => {
    const styles = useStyles();
    const { accent } = useRunColors(run);
    const fraction = useRunTime(getRemainingFraction);
    const isFocused = useIsFocused();
    const isMotionReduced = useReducedMotion();
    const thickness = Math.round(size * 0.04);
    return (
        <View aria-hidden style={styles.ring}>
            <View
                style={[
                    styles.track,
                    { borderWidth: thickness, borderRadius: size / 2 },
                ]}
            />
            <Circle
                animated={isFocused && !isMotionReduced}
                progress={fraction}
                size={size}
                thickness={thickness}
                color={accent}
                borderWidth={0}
                strokeCap="round"
            />
        </View>
    );
};
