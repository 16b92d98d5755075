import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ActiveRun } from '@src/core/run/schema';
import { getCurrentStep, isGettingReady } from '@src/core/run/selectors';
import { countCodePoints } from '@src/core/text/codePoints';
import { useTheme } from '@src/theme/theme';
import { useRunColors } from '@src/theme/useRunColors';

import { useCallout } from '../hooks/useCallout';
import { styles } from './PhaseDetail.styles';
import { SizedText } from './SizedText';

// A longer text takes two lines in a smaller size.
const MAX_SINGLE_LINE_LENGTH = 18;

interface PhaseDetailProps {
    run: ActiveRun;
    fontSize: number;
    textAlign?: 'left' | 'center';
}

/** Shows the first that applies: "Paused", a callout, the step's label. */
export const PhaseDetail = ({
    run,
    fontSize,
    textAlign = 'center',
}: PhaseDetailProps): ReactNode => {
    const { colors } = useTheme();
    const { accent } = useRunColors(run);
    const callout = useCallout(run);
    const badgeSize = {
        paddingHorizontal: fontSize / 2,
        borderRadius: fontSize,
    };

    if (run.state === 'paused') {
        return (
            <View
                style={[
                    styles.badge,
                    badgeSize,
                    { backgroundColor: colors.text },
                ]}
            >
                <SizedText
                    variant="section"
                    tone="inverseText"
                    fontSize={fontSize * 0.8}
                >
                    Paused
                </SizedText>
            </View>
        );
    }
    const text =
        callout ?? (isGettingReady(run) ? '' : getCurrentStep(run).label);
    const scale = countCodePoints(text) > MAX_SINGLE_LINE_LENGTH ? 0.7 : 1;
    if (callout !== undefined) {
        return (
            <View
                aria-live="assertive"
                style={[styles.badge, badgeSize, { backgroundColor: accent }]}
            >
                <SizedText
                    tone="inverseText"
                    fontSize={fontSize * scale * 1.2}
                    numberOfLines={2}
                    style={[styles.text, { textAlign }]}
                >
                    {text}
                </SizedText>
            </View>
        );
    }
    return (
        <SizedText
            variant="callout"
            fontSize={fontSize * scale}
            numberOfLines={2}
            style={[styles.text, { textAlign }]}
        >
            {text}
        </SizedText>
    );
};
