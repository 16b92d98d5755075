import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@src/components/ui/Icon';
import { ThemedText } from '@src/components/ui/ThemedText';
import { OUTCOME_NAMES, type Session } from '@src/core/history/schema';
import { formatTotal } from '@src/core/text/formatDuration';
import { formatTimeOfDay } from '@src/core/text/formatTimeOfDay';
import { joinDetails } from '@src/core/text/joinDetails';
import { useServices } from '@src/state/hooks';
import { useTheme } from '@src/theme/theme';

import { styles } from './SessionHeadline.styles';

interface SessionHeadlineProps {
    session: Session;
}

export const SessionHeadline = ({
    session,
}: SessionHeadlineProps): ReactNode => {
    const { colors } = useTheme();
    const { uses24HourClock } = useServices().getCalendarPreferences();
    const isFinished = session.outcome === 'finished';
    const { accent, surface } = isFinished
        ? colors.phases.rest
        : { accent: colors.text, surface: colors.control };
    const startedAt = new Date(session.startedAt);

    return (
        <View style={styles.headline}>
            <View style={[styles.outcome, { backgroundColor: surface }]}>
                <Icon
                    name={isFinished ? 'checkmark-circle' : 'stop-circle'}
                    size={18}
                    color={accent}
                />
                <ThemedText variant="label" style={{ color: accent }}>
                    {OUTCOME_NAMES[session.outcome]}
                </ThemedText>
            </View>
            <ThemedText role="heading" variant="heading" style={styles.name}>
                {session.routineName}
            </ThemedText>
            <ThemedText tone="secondaryText" style={styles.centered}>
                {joinDetails([
                    format(
                        startedAt,
                        isThisYear(startedAt)
                            ? 'EEE, MMM d'
                            : 'EEE, MMM d, yyyy',
                    ),
                    formatTimeOfDay(startedAt, uses24HourClock),
                ])}
            </ThemedText>
            <ThemedText
                variant="largeNumber"
                allowFontScaling={false}
                style={styles.total}
            >
                {formatTotal(session.elapsedSec)}
            </ThemedText>
            <ThemedText variant="caption" tone="secondaryText">
                Total time
            </ThemedText>
        </View>
    );
};
