import fc from 'fast-check';

import { calculateWeekStats } from '@src/core/history/calculateWeekStats';
import { sortNewestFirst } from '@src/core/history/sortNewestFirst';

import { buildStoredSession } from '../../fixtures/sessions';

const SUNDAY = 1;
const MONDAY = 2;
const WEDNESDAY_EVENING = '2027-01-13T18:30';

/** Every time is local, and every session lasts 180 s. */
const calculateStats = (
    startTimes: string[],
    now = WEDNESDAY_EVENING,
    firstWeekday = MONDAY,
) =>
    calculateWeekStats(
        sortNewestFirst(
            startTimes.map((time) => buildStoredSession(new Date(time))),
        ),
        new Date(now).getTime(),
        firstWeekday,
    );

test('a day sums its sessions by phase type', () => {
    const { days } = calculateStats(['2027-01-12T07:00', '2027-01-12T23:59']);

    expect(days[1]).toMatchObject({
        elapsedSec: 360,
        timeByType: [
            { type: 'kicks', durationSec: 240 },
            { type: 'rest', durationSec: 120 },
        ],
    });
});

test('the week runs from local midnight to just before local midnight', () => {
    const stats = calculateStats([
        '2027-01-10T23:59:59',
        '2027-01-11T00:00:00',
        '2027-01-17T23:59:59',
        '2027-01-18T00:00:00',
    ]);

    expect(stats).toMatchObject({ sessionCount: 2, elapsedSec: 360 });
});

test.each([
    { change: 'starts', sunday: '2027-03-14', monday: '2027-03-15' },
    { change: 'ends', sunday: '2026-11-01', monday: '2026-11-02' },
])(
    'days keep their sessions when daylight saving $change',
    ({ sunday, monday }) => {
        const { days } = calculateStats(
            [`${sunday}T23:30`, `${monday}T00:30`],
            `${monday}T12:00`,
            SUNDAY,
        );

        expect(days.map(({ elapsedSec }) => elapsedSec)).toEqual([
            180, 180, 0, 0, 0, 0, 0,
        ]);
    },
);

test('the week is seven local midnights from the first weekday, and holds today', () => {
    fc.assert(
        fc.property(
            fc.date({
                min: new Date(2026, 0, 1),
                max: new Date(2028, 0, 1),
                noInvalidDate: true,
            }),
            fc.integer({ min: 1, max: 7 }),
            (now, firstWeekday) => {
                const dates = calculateWeekStats(
                    [],
                    now.getTime(),
                    firstWeekday,
                ).days.map(({ date }) => date);

                expect(dates[0]?.getDay()).toBe(firstWeekday - 1);
                expect(dates.map((date) => date.getHours())).toEqual(
                    Array(7).fill(0),
                );
                expect(dates.map((date) => date.toDateString())).toContain(
                    now.toDateString(),
                );
            },
        ),
    );
});

describe('the streak', () => {
    test.each([
        { rule: 'is 0 with no session', dates: [], expectedCount: 0 },
        {
            rule: 'counts a week once',
            dates: ['2027-01-11', '2027-01-12'],
            expectedCount: 1,
        },
        {
            rule: 'continues across the turn of the year',
            dates: ['2027-01-12', '2027-01-04', '2027-01-03', '2026-12-21'],
            expectedCount: 4,
        },
        {
            rule: 'is not broken by the week in progress',
            dates: ['2027-01-05', '2026-12-29'],
            expectedCount: 2,
        },
        {
            rule: 'ends at a week with no session',
            dates: ['2027-01-12', '2026-12-29'],
            expectedCount: 1,
        },
        {
            rule: 'is 0 after a whole week with no session',
            dates: ['2027-01-03'],
            expectedCount: 0,
        },
        {
            rule: 'ignores a later week',
            dates: ['2027-01-19'],
            expectedCount: 0,
        },
    ])('$rule', ({ dates, expectedCount }) => {
        const stats = calculateStats(dates.map((date) => `${date}T12:00`));

        expect(stats.streakWeekCount).toBe(expectedCount);
    });

    test('continues across a daylight saving change', () => {
        const stats = calculateStats(
            ['2027-03-15T00:30', '2027-03-14T23:30', '2027-03-07T23:30'],
            '2027-03-16T12:00',
        );

        expect(stats.streakWeekCount).toBe(3);
    });
});
