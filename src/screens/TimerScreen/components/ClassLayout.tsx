import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { describePosition, describeSet } from '@src/core/run/describeRun';
import { getCurrentStep } from '@src/core/run/selectors';

import { ClassControls } from './ClassControls';
import { ClassCountdown } from './ClassCountdown';
import { styles } from './ClassLayout.styles';
import { NextPreview } from './NextPreview';
import { PhaseDetail } from './PhaseDetail';
import { PhaseName } from './PhaseName';
import { RemainingBar } from './RemainingBar';
import type { LayoutProps } from './RingLayout';
import { RunTotals } from './RunTotals';
import { SizedText } from './SizedText';

// The window that the sizes below are written for.
const BASE_WIDTH = 844;
const BASE_HEIGHT = 390;
const MIN_SCALE = 0.7;

/** Digits that fill the window, to be read across a dojang. */
export const ClassLayout = ({ run, buttons }: LayoutProps): ReactNode => {
    const { width, height } = useWindowDimensions();
    const scale = Math.max(
        MIN_SCALE,
        Math.min(width / BASE_WIDTH, height / BASE_HEIGHT),
    );
    // In a narrower window, such as a tablet's, the digits need the full width.
    const isWide = width / height > 1.6;
    const isPortrait = height > width;
    // "Get ready" and "Round 50/50" fit side by side in 12 em.
    const titleSize = Math.min(52 * scale, width / 12);
    const detail = (
        <PhaseDetail
            run={run}
            fontSize={34 * scale}
            textAlign={isPortrait ? 'center' : 'left'}
        />
    );

    return (
        <View style={[styles.layout, { paddingHorizontal: 20 * scale }]}>
            <StatusBar hidden />
            <View style={styles.row}>
                <PhaseName run={run} fontSize={titleSize} />
                <View style={[styles.detail, { height: 64 * scale }]}>
                    {!isPortrait && detail}
                </View>
                <SizedText fontSize={titleSize}>
                    {describePosition(run)}
                </SizedText>
            </View>
            {isPortrait && <View style={styles.portraitDetail}>{detail}</View>}
            <View style={[styles.middle, isWide && styles.wideMiddle]}>
                <ClassCountdown run={run} />
                <ClassControls run={run} buttons={buttons} isColumn={isWide} />
            </View>
            <RemainingBar run={run} height={12 * scale} />
            <View style={[styles.row, isPortrait && styles.portraitFooter]}>
                <NextPreview run={run} fontSize={28 * scale} />
                <View style={styles.row}>
                    <SizedText variant="callout" fontSize={24 * scale}>
                        {describeSet(getCurrentStep(run))}
                    </SizedText>
                    <RunTotals run={run} fontSize={24 * scale} />
                </View>
            </View>
        </View>
    );
};
