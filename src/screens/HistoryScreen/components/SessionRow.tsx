import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';
import { Card } from '@src/components/ui/Card';
import { SectionTitle } from '@src/components/ui/SectionTitle';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Timeline } from '@src/components/ui/Timeline';
import { Touchable } from '@src/components/ui/Touchable';
import { formatSessionStart } from '@src/core/history/historyLabels';
import { listTimeByType } from '@src/core/history/listTimeByType';
import { OUTCOME_NAMES, type Session } from '@src/core/history/schema';
import { formatTotal } from '@src/core/text/formatDuration';
import { joinDetails } from '@src/core/text/joinDetails';
import type { Calendar } from '@src/state/useCalendar';

import { styles } from './SessionRow.styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete session' }];

interface SessionRowProps {
    session: Session;
    /** Set on the first row of each month. */
    monthTitle: string | null;
    calendar: Calendar;
    onOpen: (session: Session) => void;
    onDelete: (session: Session) => void;
}

export const SessionRow = memo(
    ({
        session,
        monthTitle,
        calendar,
        onOpen,
        onDelete,
    }: SessionRowProps): ReactNode => {
        const start = formatSessionStart(
            session,
            calendar.today,
            calendar.uses24HourClock,
        );
        const outcome = OUTCOME_NAMES[session.outcome];
        const total = formatTotal(session.elapsedSec);
        return (
            <View style={[contentStyles.listItem, styles.cell]}>
                {monthTitle !== null && <SectionTitle title={monthTitle} />}
                <Touchable
                    testID="session-row"
                    aria-label={[
                        session.routineName,
                        start,
                        outcome,
                        total,
                    ].join(', ')}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={() => onDelete(session)}
                    onPress={() => onOpen(session)}
                    onLongPress={() => onDelete(session)}
                >
                    <Card style={styles.card}>
                        <View>
                            <View style={styles.line}>
                                <ThemedText
                                    variant="strong"
                                    style={styles.name}
                                >
                                    {session.routineName}
                                </ThemedText>
                                <ThemedText variant="number">
                                    {total}
                                </ThemedText>
                            </View>
                            <ThemedText variant="caption" tone="secondaryText">
                                {joinDetails([start, outcome])}
                            </ThemedText>
                        </View>
                        <Timeline
                            steps={listTimeByType(session.secondsByType)}
                        />
                    </Card>
                </Touchable>
            </View>
        );
    },
);
