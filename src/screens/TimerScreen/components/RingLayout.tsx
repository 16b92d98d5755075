import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import type { ActiveRun } from '@src/core/run/schema';

import type { TimerButtons } from '../hooks/useTimerButtons';
import { ControlButton } from './ControlButton';
import { ControlRow } from './ControlRow';
import { Dial } from './Dial';
import { NextPreview } from './NextPreview';
import { useStyles } from './RingLayout.styles';
import { RoundProgress } from './RoundProgress';
import { RunTotals } from './RunTotals';

const MAX_COMPACT_HEIGHT = 700;

export interface LayoutProps {
    run: ActiveRun;
    buttons: TimerButtons;
}

export const RingLayout = ({ run, buttons }: LayoutProps): ReactNode => {
    const styles = useStyles();
    const { width, height } = useWindowDimensions();
    const isCompact = height <= MAX_COMPACT_HEIGHT;
    // A tablet can ignore the portrait lock.
    const isLandscape = width > height;

    return (
        <View style={styles.layout}>
            {isLandscape && (
                <View style={styles.side}>
                    <Dial run={run} />
                </View>
            )}
            <View style={[styles.column, isCompact && styles.compactColumn]}>
                <View style={styles.header}>
                    <ControlButton run={run} button={buttons.close} />
                    <ThemedText
                        variant="strong"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                        style={styles.name}
                    >
                        {run.routineName}
                    </ThemedText>
                    <ControlButton run={run} button={buttons.display} />
                    <ControlButton run={run} button={buttons.lock} />
                </View>
                <RoundProgress run={run} isCompact={isCompact} />
                {!isLandscape && <Dial run={run} />}
                <View style={[styles.next, isCompact && styles.compactNext]}>
                    <NextPreview
                        isStacked
                        run={run}
                        fontSize={isCompact ? 22 : 28}
                    />
                </View>
                <RunTotals run={run} fontSize={isCompact ? 20 : 26} />
                <ControlRow run={run} buttons={buttons} isCompact={isCompact} />
            </View>
        </View>
    );
};
