import { useMemo, type ReactNode } from 'react';

import { Card } from '@src/components/ui/Card';
import { StatRow } from '@src/components/ui/StatRow';
import { calculateWeekStats } from '@src/core/history/calculateWeekStats';
import { formatTrainingTime } from '@src/core/history/historyLabels';
import type { Session } from '@src/core/history/schema';
import { formatCount } from '@src/core/text/formatCount';
import type { Calendar } from '@src/state/useCalendar';

import { WeekChart } from './WeekChart';

interface WeekCardProps {
    /** Newest first. */
    sessions: Session[];
    calendar: Calendar;
}

export const WeekCard = ({
    sessions,
    calendar: { today, firstWeekday },
}: WeekCardProps): ReactNode => {
    const { elapsedSec, sessionCount, streakWeekCount, days } = useMemo(
        () => calculateWeekStats(sessions, today, firstWeekday),
        [sessions, today, firstWeekday],
    );
    return (
        <Card>
            <StatRow
                stats={[
                    {
                        label: 'This week',
                        value: formatTrainingTime(elapsedSec),
                    },
                    { label: 'Sessions', value: String(sessionCount) },
                    {
                        label: 'Streak',
                        value: formatCount(streakWeekCount, 'week'),
                    },
                ]}
            />
            <WeekChart days={days} today={today} />
        </Card>
    );
};
