import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import { PHASE_NAMES } from '@src/core/routine/phaseTypes';
import { formatTimeOfDay } from '@src/core/text/formatTimeOfDay';

import type { DayStats } from './calculateWeekStats';
import type { Session } from './schema';

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

/** Returns the local month of `session`, or null if `previousSession` shares it. */
export const getMonthTitle = (
    { startedAt }: Session,
    previousSession: Session | undefined,
    now: number,
): string | null =>
    previousSession && isSameMonth(previousSession.startedAt, startedAt)
        ? null
        : format(startedAt, isSameYear(startedAt, now) ? 'MMMM' : 'MMMM yyyy');

/** Formats as `Today, 7:05 AM` or, below a month title, `Tue 12, 6:30 PM`. */
export const formatSessionStart = (
    { startedAt }: Session,
    now: number,
    uses24HourClock: boolean,
): string => {
    const date = new Date(startedAt);
    const day =
        RELATIVE_DAY_NAMES[differenceInCalendarDays(now, date)] ??
        format(date, 'EEE d');
    return `${day}, ${formatTimeOfDay(date, uses24HourClock)}`;
};

/** Formats as `45 s`, `31 min` or `2 h 5 min`, rounded to the smallest unit. */
export const formatTrainingTime = (elapsedSec: number): string => {
    if (elapsedSec > 0 && elapsedSec < 60) {
        return `${elapsedSec} s`;
    }
    const totalMinutes = Math.round(elapsedSec / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
        return `${minutes} min`;
    }
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

const describeDay = ({ date, elapsedSec, timeByType }: DayStats): string => {
    const typeNames = timeByType.map(({ type }) => PHASE_NAMES[type]);
    return `${format(date, 'EEEE')}, ${formatTrainingTime(elapsedSec)}: ${typeNames.join(', ')}.`;
};

/** Returns the text alternative of the week chart. */
export const describeWeek = (days: DayStats[]): string => {
    const activeDays = days.filter(({ elapsedSec }) => elapsedSec > 0);
    return activeDays.length === 0
        ? 'No training yet this week.'
        : `Training by day. ${activeDays.map(describeDay).join(' ')}`;
};
