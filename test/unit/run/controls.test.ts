import {
    extendStep,
    pauseRun,
    resumeRun,
    rewindStep,
    skipStep,
    stopRun,
} from '@src/core/run/controls';
import { getRemainingFraction, getRemainingSec } from '@src/core/run/selectors';

import { KICKS } from '../../fixtures/routines';
import { buildRun, getTimeAt } from '../../helpers/run';

const RUN = buildRun(KICKS);

describe('Pause and Resume', () => {
    const pausedRun = pauseRun(RUN, getTimeAt(15));

    test('Pause stores the remaining time and clears the deadline', () => {
        expect(pausedRun).toMatchObject({
            state: 'paused',
            phaseEndsAt: null,
            remainingMsWhenPaused: 25_000,
        });
    });

    test('Resume sets the deadline to now plus the remaining time', () => {
        expect(resumeRun(pausedRun, getTimeAt(100))).toMatchObject({
            state: 'running',
            phaseEndsAt: getTimeAt(125),
            pausedTotalMs: 85_000,
        });
    });

    test('a second Pause changes neither the time nor the cues', () => {
        expect(pauseRun(pausedRun, getTimeAt(15))).toEqual(pausedRun);
    });
});

describe('+10s', () => {
    test('each use moves the deadline by 10 s and counts an extension', () => {
        const run = extendStep(extendStep(RUN, getTimeAt(5)), getTimeAt(6));

        expect(run).toMatchObject({
            phaseEndsAt: getTimeAt(60),
            extensionCount: 2,
            extensionsSec: { 0: 20 },
        });
    });

    test('the ring divides by the planned duration plus the extensions', () => {
        expect(getRemainingFraction(extendStep(RUN, getTimeAt(25)))).toBe(0.5);
    });

    test('it lengthens get ready without counting an extension', () => {
        const run = extendStep(buildRun(KICKS, 0, 5), getTimeAt(1));

        expect(run).toMatchObject({
            phaseEndsAt: getTimeAt(15),
            extensionCount: 0,
            extensionsSec: {},
        });
    });
});

describe('Next', () => {
    test('it moves on at once and counts a skip, not a completion', () => {
        expect(skipStep(RUN, getTimeAt(5))).toMatchObject({
            currentIndex: 1,
            phaseEndsAt: getTimeAt(25),
            skips: 1,
            completedIndexes: [],
        });
    });

    test('it applies to the step that is current at its own time', () => {
        expect(skipStep(RUN, getTimeAt(45)).currentIndex).toBe(2);
    });

    test('on the last step it counts a skip and finishes the run', () => {
        expect(skipStep(RUN, getTimeAt(170))).toMatchObject({
            state: 'finished',
            skips: 1,
        });
    });

    test('while paused it stays paused at the full duration', () => {
        expect(
            skipStep(pauseRun(RUN, getTimeAt(5)), getTimeAt(9)),
        ).toMatchObject({
            state: 'paused',
            currentIndex: 1,
            remainingMsWhenPaused: 20_000,
        });
    });

    test('during get ready it starts the first step and counts no skip', () => {
        const run = skipStep(buildRun(KICKS, 0, 10), getTimeAt(2));

        expect(run).toMatchObject({
            currentIndex: 0,
            getReadySec: 0,
            phaseEndsAt: getTimeAt(42),
            skips: 0,
        });
    });
});

describe('Previous', () => {
    test.each([
        ['more than 3 s into a step restarts it', 63.001, 2],
        ['exactly 3 s into a step goes to the previous one', 63, 1],
        ['on the first step restarts it', 1, 0],
    ])('%s', (_, seconds, expectedIndex) => {
        const run = rewindStep(RUN, getTimeAt(seconds));

        expect(run).toMatchObject({ currentIndex: expectedIndex, skips: 0 });
        expect(getRemainingFraction(run)).toBe(1);
    });

    test('an extension does not hide the time since the step began', () => {
        const run = rewindStep(extendStep(RUN, getTimeAt(65)), getTimeAt(65));

        expect(run.currentIndex).toBe(2);
        expect(getRemainingSec(run)).toBe(40);
    });

    test('a pause does not count as time in the step', () => {
        const run = rewindStep(pauseRun(RUN, getTimeAt(61)), getTimeAt(200));

        expect(run).toMatchObject({
            state: 'paused',
            currentIndex: 1,
            remainingMsWhenPaused: 20_000,
        });
    });

    test('the step that it lands on loses its extensions', () => {
        const run = rewindStep(extendStep(RUN, getTimeAt(1)), getTimeAt(51));

        expect(run).toMatchObject({ currentIndex: 0, extensionCount: 1 });
        expect(getRemainingFraction(run)).toBe(1);
    });

    test('during get ready it restarts the countdown', () => {
        expect(
            getRemainingSec(rewindStep(buildRun(KICKS, 0, 10), getTimeAt(6))),
        ).toBe(10);
    });
});

test('Stop after the last deadline leaves the run finished', () => {
    expect(stopRun(RUN, getTimeAt(181)).state).toBe('finished');
});
