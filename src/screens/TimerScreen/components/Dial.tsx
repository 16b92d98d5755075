import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ActiveRun } from '@src/core/run/schema';

import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { Countdown } from './Countdown';
import { styles } from './Dial.styles';
import { PhaseDetail } from './PhaseDetail';
import { PhaseName } from './PhaseName';
import { Ring } from './Ring';

interface DialProps {
    run: ActiveRun;
}

/** The largest ring that fits, with every text in it sized from its diameter. */
export const Dial = ({ run }: DialProps): ReactNode => {
    const [{ width, height }, onLayout] = useMeasuredSize();
    const size = Math.floor(Math.min(width, height));
    const slot = { width: size * 0.64, height: size * 0.25 };
    return (
        <View style={styles.area} onLayout={onLayout}>
            <Ring run={run} size={size} />
            <View style={styles.texts}>
                <View style={[styles.topSlot, slot]}>
                    <PhaseName run={run} fontSize={size * 0.12} />
                </View>
                <View style={[styles.middleSlot, { height: size * 0.4 }]}>
                    <Countdown
                        run={run}
                        maxSize={{ width: size * 0.77, height: size * 0.4 }}
                    />
                </View>
                <View style={[styles.bottomSlot, slot]}>
                    <PhaseDetail run={run} fontSize={size * 0.075} />
                </View>
            </View>
        </View>
    );
};
