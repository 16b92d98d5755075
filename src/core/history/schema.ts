import { z } from 'zod/v3';

import { PHASE_TYPES } from '@src/core/routine/phaseTypes';
import { timestampSchema } from '@src/core/routine/schema';

export const countSchema = z.number().int().nonnegative();

export const countByTypeSchema = z.record(z.enum(PHASE_TYPES), countSchema);

export const sessionSchema = z.object({
    id: z.string(),
    routineId: z.string(),
    routineName: z.string(),
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    elapsedSec: countSchema,
    plannedSteps: countSchema,
    completedSteps: countSchema,
    skips: countSchema,
    extensions: countSchema,
    secondsByType: countByTypeSchema,
    outcome: z.enum(['finished', 'stopped']),
});

export type Session = z.infer<typeof sessionSchema>;

export const OUTCOME_NAMES: Record<Session['outcome'], string> = {
    finished: 'Finished',
    stopped: 'Stopped',
};
