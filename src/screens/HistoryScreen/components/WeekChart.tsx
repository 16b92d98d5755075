import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import type { DayStats } from '@src/core/history/calculateWeekStats';
import { describeWeek } from '@src/core/history/historyLabels';
import { useTheme } from '@src/theme/theme';

import { MAX_BAR_HEIGHT, useStyles } from './WeekChart.styles';

interface DayBarProps {
    day: DayStats;
    maxElapsedSec: number;
}

const DayBar = ({ day, maxElapsedSec }: DayBarProps): ReactNode => {
    const styles = useStyles();
    const { phases } = useTheme().colors;
    if (day.elapsedSec === 0) {
        return <View style={styles.emptyBar} />;
    }
    const height = (MAX_BAR_HEIGHT * day.elapsedSec) / maxElapsedSec;
    return (
        <View style={[styles.bar, { height }]}>
            {day.timeByType.map(({ type, durationSec }) => (
                <View
                    key={type}
                    style={{
                        flex: durationSec,
                        backgroundColor: phases[type].fill,
                    }}
                />
            ))}
        </View>
    );
};

interface WeekChartProps {
    days: DayStats[];
    today: number;
}

/** Draws a bar per day, stacked by phase type and scaled to the longest day. */
export const WeekChart = ({ days, today }: WeekChartProps): ReactNode => {
    const styles = useStyles();
    const maxElapsedSec = Math.max(...days.map(({ elapsedSec }) => elapsedSec));
    return (
        <View
            accessible
            role="img"
            aria-label={describeWeek(days)}
            style={styles.chart}
        >
            {days.map((day) => {
                const isToday = isSameDay(day.date, today);
                return (
                    <View key={day.date.getTime()} style={styles.day}>
                        <DayBar day={day} maxElapsedSec={maxElapsedSec} />
                        <View style={[styles.initial, isToday && styles.today]}>
                            <ThemedText
                                variant="small"
                                tone={isToday ? 'inverseText' : 'secondaryText'}
                                maxFontSizeMultiplier={1.3}
                            >
                                {format(day.date, 'EEEEE')}
                            </ThemedText>
                        </View>
                    </View>
                );
            })}
        </View>
    );
};
