import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ActiveRun } from '@src/core/run/schema';

import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { Countdown } from './Countdown';
import { styles } from './Dial.styles';

interface ClassCountdownProps {
    run: ActiveRun;
}

export const ClassCountdown = ({ run }: ClassCountdownProps): ReactNode => {
    const [size, onLayout] = useMeasuredSize();
    return (
        <View style={styles.area} onLayout={onLayout}>
            <View style={styles.texts}>
                <Countdown run={run} maxSize={size} />
            </View>
        </View>
    );
};
