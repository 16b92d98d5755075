import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { sumBy } from '@src/core/collections/sumBy';
import type { TimelineSegment } from '@src/core/routine/buildTimeline';
import { PHASE_TYPES } from '@src/core/routine/phaseTypes';

import { listTimeByType } from './listTimeByType';
import type { Session } from './schema';

const DAYS_PER_WEEK = 7;

export interface DayStats {
    /** Local midnight. */
    date: Date;
    elapsedSec: number;
    timeByType: TimelineSegment[];
}

export interface WeekStats {
    elapsedSec: number;
    sessionCount: number;
    streakWeekCount: number;
    days: DayStats[];
}

// Calendar days, not multiples of 24 h: a local day lasts 23 to 25 hours.
const addLocalDays = (date: Date, dayCount: number): Date =>
    startOfDay(addDays(date, dayCount));

const getWeekStart = (now: number, firstWeekday: number): Date => {
    const today = new Date(now);
    const dayIndex =
        (today.getDay() + 1 - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return addLocalDays(today, -dayIndex);
};

/** Counts, by binary search, the sessions that started at or after `date`. */
const countSessionsSince = (sessions: Session[], date: Date): number => {
    let low = 0;
    let high = sessions.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        const session = sessions[middle];
        if (session && Date.parse(session.startedAt) >= date.getTime()) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
};

const listSessionsInDays = (
    sessions: Session[],
    firstDay: Date,
    dayCount: number,
): Session[] =>
    sessions.slice(
        countSessionsSince(sessions, addLocalDays(firstDay, dayCount)),
        countSessionsSince(sessions, firstDay),
    );

const calculateDayStats = (sessions: Session[], date: Date): DayStats => {
    const daySessions = listSessionsInDays(sessions, date, 1);
    const secondsByType: Session['secondsByType'] = {};
    for (const type of PHASE_TYPES) {
        secondsByType[type] = sumBy(
            daySessions,
            (session) => session.secondsByType[type] ?? 0,
        );
    }
    return {
        date,
        elapsedSec: sumBy(daySessions, ({ elapsedSec }) => elapsedSec),
        timeByType: listTimeByType(secondsByType),
    };
};

/** Counts the consecutive weeks with a session that end at `weekStart`. */
const countPastStreakWeeks = (sessions: Session[], weekStart: Date): number => {
    let weekCount = 0;
    let start = addLocalDays(weekStart, -DAYS_PER_WEEK);
    while (listSessionsInDays(sessions, start, DAYS_PER_WEEK).length > 0) {
        weekCount += 1;
        start = addLocalDays(start, -DAYS_PER_WEEK);
    }
    return weekCount;
};

/**
 * Summarizes the local week that contains `now`. `sessions` must be sorted
 * newest first, and `firstWeekday` 1 is Sunday. A session counts on the day on
 * which it started. The current week extends the streak but never breaks it.
 */
export const calculateWeekStats = (
    sessions: Session[],
    now: number,
    firstWeekday: number,
): WeekStats => {
    const weekStart = getWeekStart(now, firstWeekday);
    const sessionCount = listSessionsInDays(
        sessions,
        weekStart,
        DAYS_PER_WEEK,
    ).length;
    const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
        calculateDayStats(sessions, addLocalDays(weekStart, dayIndex)),
    );
    return {
        elapsedSec: sumBy(days, ({ elapsedSec }) => elapsedSec),
        sessionCount,
        streakWeekCount:
            countPastStreakWeeks(sessions, weekStart) +
            (sessionCount > 0 ? 1 : 0),
        days,
    };
};
