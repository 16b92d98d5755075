import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@src/components/ui/useAnnouncement';
import type { ActiveRun } from '@src/core/run/schema';
import { getCurrentStep, isGettingReady } from '@src/core/run/selectors';
import { countCodePoints } from '@src/core/text/codePoints';
import { useTheme } from '@src/theme/theme';
import { useRunColors } from '@src/theme/useRunColors';

import { useCallout } from '../hooks/useCallout';
import { styles } from './PhaseDetail.styles';
import { SizedText } from './SizedText';

// A longer text takes two lines in a smaller size.
const MAX_LABEL_LINE_LENGTH = 18;
const MAX_CALLOUT_LINE_LENGTH = 14;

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
    useAnnouncement(callout);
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
    const maxLineLength =
        callout === undefined ? MAX_LABEL_LINE_LENGTH : MAX_CALLOUT_LINE_LENGTH;
    const scale = countCodePoints(text) > maxLineLength ? 0.7 : 1;
    if (callout !== undefined) {
        return (
            <View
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
