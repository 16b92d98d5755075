import { useEffect, type ReactNode } from 'react';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';

import { getWarningCount } from '@src/core/cues/getWarningCount';
import type { ActiveRun } from '@src/core/run/schema';
import { getRemainingSec } from '@src/core/run/selectors';
import { formatDuration } from '@src/core/text/formatDuration';
import { useRunTime, useSettingsStore } from '@src/state/hooks';
import { useRunColors } from '@src/theme/useRunColors';

import type { Size } from '../hooks/useMeasuredSize';
import { styles } from './Countdown.styles';
import { SizedText } from './SizedText';

// The metrics of the tabular figures of Barlow Condensed Bold.
const DIGIT_WIDTH_EM = 0.498;
const COLON_WIDTH_EM = 0.275;
const DIGIT_HEIGHT_EM = 0.76;
const LINE_HEIGHT_EM = 1.2;

interface CountdownProps {
    run: ActiveRun;
    /** The box that the digits fill. */
    maxSize: Size;
}

export const Countdown = ({ run, maxSize }: CountdownProps): ReactNode => {
    const { accent } = useRunColors(run);
    const warningLeadSec = useSettingsStore(
        ({ settings }) => settings.warningLeadSec,
    );
    const remainingSec = useRunTime(getRemainingSec);
    const isWarning =
        run.state === 'running' &&
        remainingSec <= getWarningCount(run, warningLeadSec);

    const scale = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({
        transform: [{ scale: scale.get() }],
    }));
    useEffect(() => {
        if (isWarning) {
            scale.set(
                withSequence(
                    withTiming(1.07, { duration: 90 }),
                    withTiming(1, { duration: 350 }),
                ),
            );
        }
    }, [isWarning, remainingSec, scale]);

    const text = formatDuration(remainingSec);
    const widthEm = (text.length - 1) * DIGIT_WIDTH_EM + COLON_WIDTH_EM;
    const fontSize = Math.floor(
        Math.min(maxSize.width / widthEm, maxSize.height / DIGIT_HEIGHT_EM),
    );
    // A negative margin trims the line box; a short line height would clip it.
    const marginVertical = (fontSize * (DIGIT_HEIGHT_EM - LINE_HEIGHT_EM)) / 2;
    return (
        <Animated.View style={[styles.frame, { marginVertical }, pulseStyle]}>
            <SizedText
                testID="timer-remaining"
                role="timer"
                fontSize={fontSize}
                style={[
                    styles.digits,
                    // Spare width keeps a rounding error from truncating the text.
                    {
                        width: (widthEm + DIGIT_WIDTH_EM) * fontSize,
                        top: -0.05 * fontSize,
                    },
                    isWarning && { color: accent },
                    run.state === 'paused' && styles.paused,
                ]}
            >
                {text}
            </SizedText>
        </Animated.View>
    );
};
