import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './ProgressBar.styles';

interface ProgressBarProps {
    /** From 0 to 1. */
    fraction: number;
    height: number;
    color: string;
    trackColor: string;
}

export const ProgressBar = ({
    fraction,
    height,
    color,
    trackColor,
}: ProgressBarProps): ReactNode => (
    <View
        aria-hidden
        style={[styles.track, { height, backgroundColor: trackColor }]}
    >
        <View
            style={{
                height,
                width: `${fraction * 100}%`,
                backgroundColor: color,
            }}
        />
    </View>
);
