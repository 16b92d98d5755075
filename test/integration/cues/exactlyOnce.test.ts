import fc from 'fast-check';

import { buildCueSchedule } from '@src/core/cues/buildCueSchedule';
import type { ActiveRun } from '@src/core/run/schema';
import type { Settings } from '@src/core/settings/schema';
import { addChangeListener } from '@src/state/addChangeListener';

import { MAX_REMINDERS } from '../../fixtures/reminders';
import { buildGroup, buildPhase, buildRoutine } from '../../fixtures/routines';
import { createPhone, launchRuntime } from '../../helpers/runtime';
import { advanceTime } from '../../helpers/time';

const ROUTINE = buildRoutine('Every cue', [
    buildGroup(12, [
        buildPhase('attack', 9, { switchSides: true }),
        buildPhase('defense', 14, {
            reaction: { techniques: ['Ap chagi', 'Jab'], pace: 'fast' },
        }),
        buildPhase('rest', 5),
    ]),
]);

const scenarioArbitrary = fc.record({
    settings: fc.record({
        warningLeadSec: fc.integer({ min: 0, max: 10 }),
        getReadySec: fc.constantFrom(0, 5),
        spokenCalls: fc.constantFrom('off', 'dojang'),
    }),
    latencies: fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 5 }),
    actions: fc.array(
        fc.record({
            delayMs: fc.oneof(
                fc.integer({ min: 0, max: 500 }),
                fc.integer({ min: 0, max: 15_000 }),
            ),
            name: fc.constantFrom(
                'pause',
                'resume',
                'extend',
                'skip',
                'rewind',
                'lock',
                'lock',
                'unlock',
            ),
        }),
        { minLength: 5, maxLength: 25 },
    ),
});

/** Lists the cues that came due while their schedule was the current one. */
const listDueCues = (
    checkpoints: { run: ActiveRun; reachedAt: number }[],
    settings: Settings,
) => {
    const cuesById = new Map<string, string>();
    checkpoints.forEach(({ run }, index) => {
        const replacedAt = checkpoints[index + 1]?.reachedAt ?? Infinity;
        for (const cue of buildCueSchedule(run, settings)) {
            if (cue.dueAt <= replacedAt) {
                cuesById.set(
                    cue.id,
                    `${cue.dueAt} ${cue.kind === 'tone' ? cue.tone : cue.utterance.text}`,
                );
            }
        }
    });
    return [...cuesById.values()].sort();
};

test('random controls, foreground changes and latencies deliver exactly the due cues', async () => {
    await fc.assert(
        fc.asyncProperty(
            scenarioArbitrary,
            async ({ settings, latencies, actions }) => {
                const phone = createPhone({
                    settings,
                    reminders: MAX_REMINDERS,
                });
                let callCount = 0;
                phone.notifierBehavior.getLatencyMs = () =>
                    latencies[callCount++ % latencies.length]!;
                const stores = await launchRuntime(phone);
                const controls = stores.run.getState();
                const checkpoints: Parameters<typeof listDueCues>[0] = [];
                addChangeListener(stores.run, 'checkpoint', () =>
                    checkpoints.push({
                        run: stores.run.getState().checkpoint!,
                        reachedAt: Date.now(),
                    }),
                );

                controls.start(ROUTINE, settings.getReadySec);
                for (const { delayMs, name } of [
                    ...actions,
                    { delayMs: 20_000, name: 'stop' as const },
                ]) {
                    await advanceTime(delayMs);
                    if (name === 'lock' || name === 'unlock') {
                        phone[name]();
                    } else {
                        phone.process.wake();
                        controls[name]();
                    }
                }
                await advanceTime(60_000);

                const deliveredCues = [
                    ...phone.tones.map(
                        ({ playedAt, tone }) => `${playedAt} ${tone}`,
                    ),
                    ...phone.utterances.map(
                        ({ spokenAt, text }) => `${spokenAt} ${text}`,
                    ),
                ];
                expect(deliveredCues.sort()).toEqual(
                    listDueCues(
                        checkpoints,
                        stores.settings.getState().settings,
                    ),
                );
                expect(phone.notifications.maxPendingCount).toBeLessThan(64);
                phone.killProcess();
            },
        ),
        { numRuns: 40 },
    );
});
