import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { getComingSec } from '@src/core/run/progress';
import type { ActiveRun } from '@src/core/run/schema';
import {
    getElapsedSec,
    getRemainingSec,
    isGettingReady,
} from '@src/core/run/selectors';
import { formatTotal } from '@src/core/text/formatDuration';
import { useRunTime } from '@src/state/hooks';

import { styles } from './RunTotals.styles';
import { SizedText } from './SizedText';

interface TotalProps {
    caption: string;
    fontSize: number;
    getSeconds: (run: ActiveRun) => number;
}

const Total = ({ caption, fontSize, getSeconds }: TotalProps): ReactNode => {
    const text = formatTotal(useRunTime(getSeconds));
    return (
        <View accessible aria-label={`${text} ${caption}`} style={styles.total}>
            <SizedText fontSize={fontSize}>{text}</SizedText>
            <ThemedText variant="caption" maxFontSizeMultiplier={1.2}>
                {caption}
            </ThemedText>
        </View>
    );
};

interface RunTotalsProps {
    run: ActiveRun;
    fontSize: number;
}

export const RunTotals = ({ run, fontSize }: RunTotalsProps): ReactNode => {
    const comingSec = getComingSec(run);
    const getTotalRemainingSec = (latestRun: ActiveRun): number =>
        comingSec +
        (isGettingReady(latestRun) ? 0 : getRemainingSec(latestRun));
    return (
        <View style={styles.row}>
            <Total
                caption="elapsed"
                fontSize={fontSize}
                getSeconds={getElapsedSec}
            />
            <Total
                caption="remaining"
                fontSize={fontSize}
                getSeconds={getTotalRemainingSec}
            />
        </View>
    );
};
