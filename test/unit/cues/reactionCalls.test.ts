import fc from 'fast-check';

import { listReactionCalls } from '@src/core/cues/reactionCalls';
import type { Phase, Reaction } from '@src/core/routine/schema';
import { extendStep } from '@src/core/run/controls';

import { buildPhase, buildRoutine } from '../../fixtures/routines';
import { buildRun, getTimeAt } from '../../helpers/run';

const TECHNIQUES = ['Ap chagi', 'Yop chagi', 'Dwi chagi'];

const buildReactionRun = (
    sessionId: string,
    pace: Reaction['pace'] = 'fast',
    overrides?: Partial<Phase>,
) => {
    const phase = buildPhase('kicks', 120, {
        reaction: { techniques: TECHNIQUES, pace },
        ...overrides,
    });
    return { ...buildRun(buildRoutine('Reflexes', [phase])), sessionId };
};

test.each([
    ['slow', 5000, 8000],
    ['medium', 3000, 5000],
    ['fast', 2000, 3000],
] as const)(
    '%s calls are %s to %s ms apart, at varying intervals',
    (pace, minMs, maxMs) => {
        const offsets = listReactionCalls(buildReactionRun('a', pace), 3).map(
            ({ offsetMs }) => offsetMs,
        );
        const intervals = offsets
            .slice(1)
            .map((offsetMs, index) => offsetMs - offsets[index]!);

        expect(Math.min(...intervals)).toBeGreaterThanOrEqual(minMs);
        expect(Math.max(...intervals)).toBeLessThanOrEqual(maxMs);
        expect(new Set(intervals).size).toBeGreaterThan(5);
    },
);

test('every technique of the list is called, and no other', () => {
    const techniques = listReactionCalls(buildReactionRun('a'), 3).map(
        ({ technique }) => technique,
    );

    expect(new Set(techniques)).toEqual(new Set(TECHNIQUES));
});

test('another run gets another sequence', () => {
    expect(listReactionCalls(buildReactionRun('a'), 3)).not.toEqual(
        listReactionCalls(buildReactionRun('b'), 3),
    );
});

test('an extension keeps the calls and appends more', () => {
    const run = buildReactionRun('a');
    const calls = listReactionCalls(run, 3);

    const extendedCalls = listReactionCalls(extendStep(run, getTimeAt(50)), 3);

    expect(extendedCalls.slice(0, calls.length)).toEqual(calls);
    expect(extendedCalls.length).toBeGreaterThan(calls.length);
});

test('calls stay 1.5 s clear of the warning beeps', () => {
    fc.assert(
        fc.property(
            fc.uuid(),
            fc.integer({ min: 0, max: 10 }),
            (sessionId, leadSec) => {
                const lastCall = listReactionCalls(
                    buildReactionRun(sessionId),
                    leadSec,
                ).at(-1)!;

                expect(lastCall.offsetMs).toBeLessThanOrEqual(
                    (120 - leadSec - 1.5) * 1000,
                );
            },
        ),
    );
});

test('calls stay 1.5 s clear of the switch-sides cue', () => {
    fc.assert(
        fc.property(fc.uuid(), (sessionId) => {
            const calls = listReactionCalls(
                buildReactionRun(sessionId, 'fast', { switchSides: true }),
                3,
            );

            expect(
                calls.filter(
                    ({ offsetMs }) => Math.abs(offsetMs - 60_000) < 1500,
                ),
            ).toEqual([]);
        }),
    );
});
