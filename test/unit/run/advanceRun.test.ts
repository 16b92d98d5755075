import { advanceRun } from '@src/core/run/advanceRun';
import { pauseRun, resumeRun } from '@src/core/run/controls';
import { activeRunSchema } from '@src/core/run/schema';
import { getElapsedSec, getRemainingSec } from '@src/core/run/selectors';

import { KICKS } from '../../fixtures/routines';
import { buildRun, getTimeAt } from '../../helpers/run';

test.each([
    [0, 40],
    [0.999, 40],
    [39.001, 1],
])(
    'the countdown rounds up: after %s s it reads %s',
    (seconds, expectedSec) => {
        expect(getRemainingSec(buildRun(KICKS, seconds))).toBe(expectedSec);
    },
);

test('a step ends exactly at its deadline', () => {
    expect(buildRun(KICKS, 39.999).currentIndex).toBe(0);
    expect(buildRun(KICKS, 40).currentIndex).toBe(1);
});

test('the next deadline follows from the previous one, not from a late tick', () => {
    expect(buildRun(KICKS, 40.9).phaseEndsAt).toBe(getTimeAt(60));
});

test('a catch-up records every step that it passes as completed', () => {
    expect(buildRun(KICKS, 125).completedIndexes).toEqual([0, 1, 2, 3]);
});

test('a clock that is set back neither grows nor freezes the countdown', () => {
    const shiftedRun = advanceRun(buildRun(KICKS, 15), getTimeAt(15 - 3600));

    const laterRun = advanceRun(shiftedRun, getTimeAt(20 - 3600));

    expect(getRemainingSec(shiftedRun)).toBe(25);
    expect(getRemainingSec(laterRun)).toBe(20);
    expect(laterRun.startedAt).toBe(getTimeAt(-3600));
});

test('a clock that is set back during a pause keeps the remaining time', () => {
    const pausedRun = pauseRun(buildRun(KICKS), getTimeAt(15));

    const resumedRun = resumeRun(pausedRun, getTimeAt(-3600));

    expect(getRemainingSec(resumedRun)).toBe(25);
    expect(resumedRun.pausedTotalMs).toBe(0);
});

test('get ready precedes the first step and adds no elapsed time', () => {
    const run = buildRun(KICKS, 12, 10);

    expect(run).toMatchObject({
        currentIndex: 0,
        completedIndexes: [],
        startedAt: getTimeAt(10),
    });
    expect(getElapsedSec(run)).toBe(2);
});

test('a snapshot with only the required fields can be advanced', () => {
    const storedRun = activeRunSchema.parse({
        routineId: KICKS.id,
        steps: buildRun(KICKS).steps,
        currentIndex: 0,
        state: 'running',
        phaseEndsAt: getTimeAt(40),
        remainingMsWhenPaused: 0,
        extensionsSec: {},
        skips: 0,
        startedAt: getTimeAt(0),
        pausedTotalMs: 0,
    });

    expect(getRemainingSec(advanceRun(storedRun, getTimeAt(45)))).toBe(15);
});

test.each([
    ['an index outside the steps', { currentIndex: 6 }],
    ['a running state without a deadline', { phaseEndsAt: null }],
])('a snapshot with %s is invalid', (_, overrides) => {
    expect(
        activeRunSchema.safeParse({ ...buildRun(KICKS), ...overrides }).success,
    ).toBe(false);
});
