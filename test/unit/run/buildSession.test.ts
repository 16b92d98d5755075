import { advanceRun } from '@src/core/run/advanceRun';
import { buildSession, isSessionTooShort } from '@src/core/run/buildSession';
import {
    extendStep,
    pauseRun,
    resumeRun,
    rewindStep,
    skipStep,
    stopRun,
} from '@src/core/run/controls';

import { buildPhase, buildRoutine, KICKS } from '../../fixtures/routines';
import { buildRun, getTimeAt } from '../../helpers/run';

const RUN = buildRun(KICKS);
const finishRun = (run: typeof RUN) =>
    buildSession(advanceRun(run, getTimeAt(10_000)));

test('a run that ended while the app was away has its real end', () => {
    expect(finishRun(RUN)).toEqual({
        id: 'session',
        routineId: KICKS.id,
        routineName: 'Kicks',
        startedAt: '2027-01-13T23:30:00.000Z',
        endedAt: '2027-01-13T23:33:00.000Z',
        elapsedSec: 180,
        plannedSteps: 6,
        completedSteps: 6,
        skips: 0,
        extensions: 0,
        secondsByType: { kicks: 120, rest: 60 },
        outcome: 'finished',
    });
});

test('the elapsed time leaves pauses out', () => {
    const run = resumeRun(pauseRun(RUN, getTimeAt(5)), getTimeAt(500));

    expect(finishRun(run).elapsedSec).toBe(180);
});

test('the elapsed time includes extensions', () => {
    expect(finishRun(extendStep(RUN, getTimeAt(5)))).toMatchObject({
        elapsedSec: 190,
        extensions: 1,
    });
});

test('a repeated step adds time but is completed once', () => {
    expect(finishRun(rewindStep(RUN, getTimeAt(42)))).toMatchObject({
        elapsedSec: 222,
        completedSteps: 6,
    });
});

test('get ready adds nothing to the session', () => {
    const session = finishRun(buildRun(KICKS, 0, 10));

    expect(session).toMatchObject({
        elapsedSec: 180,
        plannedSteps: 6,
        completedSteps: 6,
    });
    expect(Date.parse(session.endedAt) - Date.parse(session.startedAt)).toBe(
        180_000,
    );
});

test.each([
    [9.999, true],
    [10, false],
])('a run stopped after %s s is too short: %s', (seconds, isTooShort) => {
    expect(
        isSessionTooShort(buildSession(stopRun(RUN, getTimeAt(seconds)))),
    ).toBe(isTooShort);
});

test('a finished run is never too short', () => {
    const run = skipStep(
        buildRun(buildRoutine('Short', [buildPhase('kicks', 5)])),
        getTimeAt(1),
    );

    expect(isSessionTooShort(buildSession(run))).toBe(false);
});
