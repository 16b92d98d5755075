import { z } from 'zod/v3';

import { countByTypeSchema, countSchema } from '@src/core/history/schema';
import { plannedStepSchema } from '@src/core/routine/expandRoutine';

/** Every time is in epoch milliseconds. */
export const activeRunSchema = z
    .object({
        routineId: z.string(),
        steps: z.array(plannedStepSchema),
        currentIndex: countSchema,
        state: z.enum(['running', 'paused', 'finished', 'stopped']),
        /** The deadline of the current step; null unless `state` is running. */
        phaseEndsAt: z.number().nullable(),
        remainingMsWhenPaused: countSchema,
        /** Seconds added to a step, by step index. */
        extensionsSec: z.record(countSchema),
        skips: countSchema,
        startedAt: z.number(),
        pausedTotalMs: countSchema,

        sessionId: z.string().optional(),
        routineName: z.string().default('Routine'),
        /** The `now` of the latest transition; in an ended run, its end. */
        observedAt: z.number().optional(),
        /** The length of the get-ready countdown while it lasts, then 0. */
        getReadySec: countSchema.default(0),
        extensionCount: countSchema.default(0),
        completedIndexes: z.array(countSchema).default([]),
        /** Active time of the steps that the run has left. */
        activeMsByType: countByTypeSchema.default({}),
        /** Increases whenever the times of the coming cues change. */
        revision: countSchema.default(0),
        /** A cue due before this time belongs to an earlier revision. */
        cuesStartAt: z.number().default(0),
    })
    .refine(
        (run) => run.currentIndex < run.steps.length,
        'currentIndex must be an index of steps',
    )
    .refine(
        (run) => (run.state === 'running') === (run.phaseEndsAt !== null),
        'phaseEndsAt must be set exactly when state is running',
    )
    .transform((run) => ({
        ...run,
        sessionId: run.sessionId ?? `${run.routineId}-${run.startedAt}`,
        observedAt: run.observedAt ?? run.startedAt,
    }));

export type ActiveRun = z.infer<typeof activeRunSchema>;
