import fc from 'fast-check';

import { sumBy } from '@src/core/collections/sumBy';
import { PHASE_TYPES } from '@src/core/routine/phaseTypes';
import { advanceRun } from '@src/core/run/advanceRun';
import { buildSession } from '@src/core/run/buildSession';
import {
    extendStep,
    pauseRun,
    resumeRun,
    rewindStep,
    skipStep,
    stopRun,
} from '@src/core/run/controls';
import { activeRunSchema, type ActiveRun } from '@src/core/run/schema';

import {
    buildGroup,
    buildPhase,
    buildRoutine,
    LARGEST_ROUTINE,
} from '../../fixtures/routines';
import { buildRun, getTimeAt } from '../../helpers/run';

const phaseArbitrary = fc
    .tuple(fc.constantFrom(...PHASE_TYPES), fc.integer({ min: 5, max: 90 }))
    .map(([type, durationSec]) => buildPhase(type, durationSec));

const groupArbitrary = fc
    .tuple(
        fc.integer({ min: 1, max: 5 }),
        fc.array(phaseArbitrary, { minLength: 1, maxLength: 3 }),
    )
    .map(([repeat, children]) => buildGroup(repeat, children));

const runArbitrary = fc
    .tuple(
        fc.array(fc.oneof(phaseArbitrary, groupArbitrary), {
            minLength: 1,
            maxLength: 5,
        }),
        fc.constantFrom(0, 5),
    )
    .map(([items, getReadySec]) =>
        buildRun(buildRoutine('Random', items), 0, getReadySec),
    );

const delayArbitrary = fc.integer({ min: 0, max: 40_000 });

const actionsArbitrary = fc.array(
    fc.record({
        delayMs: delayArbitrary,
        control: fc.constantFrom(
            advanceRun,
            pauseRun,
            resumeRun,
            extendStep,
            skipStep,
            rewindStep,
        ),
    }),
);

type Actions =
    typeof actionsArbitrary extends fc.Arbitrary<infer T> ? T : never;

const applyActions = (
    run: ActiveRun,
    actions: Actions,
    transform = (current: ActiveRun) => current,
) =>
    actions.reduce(
        (current, { delayMs, control }) =>
            transform(control(current, current.observedAt + delayMs)),
        run,
    );

const buildEndedRun = (run: ActiveRun, actions: Actions) =>
    applyActions(run, [...actions, { delayMs: 777, control: stopRun }]);

test('advancing in one jump equals advancing in any number of ticks', () => {
    fc.assert(
        fc.property(
            runArbitrary,
            actionsArbitrary,
            fc.array(delayArbitrary),
            (startedRun, actions, delays) => {
                const run = applyActions(startedRun, actions);
                let now = run.observedAt;

                const tickedRun = delays.reduce(
                    (current, delayMs) => advanceRun(current, (now += delayMs)),
                    run,
                );

                expect(tickedRun).toEqual(advanceRun(run, now));
            },
        ),
    );
});

test('a 500-step run ends with 0 ms of drift at any timer latency', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 2000 }), (latencyMs) => {
            let run = buildRun(LARGEST_ROUTINE);
            while (run.phaseEndsAt !== null) {
                run = advanceRun(run, run.phaseEndsAt + latencyMs);
            }

            expect(Date.parse(buildSession(run).endedAt)).toBe(
                getTimeAt(250 * 57),
            );
        }),
        { numRuns: 10, examples: [[16]] },
    );
});

test('a JSON round trip at any point changes nothing', () => {
    const reloadRun = (run: ActiveRun) =>
        activeRunSchema.parse(JSON.parse(JSON.stringify(run)));
    fc.assert(
        fc.property(runArbitrary, actionsArbitrary, (run, actions) => {
            expect(applyActions(run, actions, reloadRun)).toEqual(
                applyActions(run, actions),
            );
        }),
    );
});

test('secondsByType sums to elapsedSec', () => {
    fc.assert(
        fc.property(runArbitrary, actionsArbitrary, (run, actions) => {
            const { secondsByType, elapsedSec } = buildSession(
                buildEndedRun(run, actions),
            );

            expect(
                sumBy(Object.values(secondsByType), (seconds) => seconds),
            ).toBe(elapsedSec);
        }),
    );
});

test('elapsedSec is the time from start to end without the pauses', () => {
    fc.assert(
        fc.property(runArbitrary, actionsArbitrary, (run, actions) => {
            const endedRun = buildEndedRun(run, actions);
            const activeMs =
                endedRun.observedAt -
                endedRun.startedAt -
                endedRun.pausedTotalMs;

            expect(buildSession(endedRun).elapsedSec).toBe(
                Math.floor(activeMs / 1000),
            );
        }),
    );
});

test('completedSteps never exceeds plannedSteps', () => {
    fc.assert(
        fc.property(runArbitrary, actionsArbitrary, (run, actions) => {
            const { completedSteps, plannedSteps } = buildSession(
                buildEndedRun(run, actions),
            );

            expect(completedSteps).toBeLessThanOrEqual(plannedSteps);
        }),
    );
});
