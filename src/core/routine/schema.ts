import { z } from 'zod/v3';

import { countCodePoints } from '@src/core/text/codePoints';
import { formatDuration, formatTotal } from '@src/core/text/formatDuration';
import { createRangeSchema } from '@src/core/validation/createRangeSchema';

import {
    MAX_DURATION_SEC,
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_REPEAT,
    MAX_STEP_COUNT,
    MAX_TECHNIQUE_COUNT,
    MAX_TOTAL_SEC,
    MIN_DURATION_SEC,
    MIN_REPEAT,
} from './limits';
import { measureItems } from './measureItems';
import { PHASE_TYPES } from './phaseTypes';

const DURATION_MESSAGE = `Duration must be ${formatDuration(MIN_DURATION_SEC)} to ${formatDuration(MAX_DURATION_SEC)}`;

const createTextSchema = (fieldName: string, maxLength: number) =>
    z
        .string()
        .trim()
        .refine(
            (text) => countCodePoints(text) <= maxLength,
            `${fieldName} can have at most ${maxLength} characters`,
        );

export const timestampSchema = z.string().datetime({ offset: true });

export const durationSchema = z
    .number()
    .int(DURATION_MESSAGE)
    .min(MIN_DURATION_SEC, DURATION_MESSAGE)
    .max(MAX_DURATION_SEC, DURATION_MESSAGE);

export const createRepeatSchema = (fieldName: string): z.ZodNumber =>
    createRangeSchema(fieldName, MIN_REPEAT, MAX_REPEAT);

export const techniqueSchema = createTextSchema(
    'A technique',
    MAX_LABEL_LENGTH,
).refine((name) => name !== '', 'Enter a technique');

export const reactionSchema = z.object({
    techniques: z
        .array(techniqueSchema)
        .min(1, 'Choose at least one technique')
        .max(
            MAX_TECHNIQUE_COUNT,
            `Choose at most ${MAX_TECHNIQUE_COUNT} techniques`,
        ),
    pace: z.enum(['slow', 'medium', 'fast']),
});

export const phaseSchema = z.object({
    kind: z.literal('phase'),
    id: z.string(),
    type: z.enum(PHASE_TYPES),
    label: createTextSchema('Label', MAX_LABEL_LENGTH).optional(),
    durationSec: durationSchema,
    switchSides: z.boolean().optional(),
    reaction: reactionSchema.optional(),
});

export const groupSchema = z.object({
    kind: z.literal('group'),
    id: z.string(),
    repeat: createRepeatSchema('Repeat'),
    children: z.array(phaseSchema).min(1, 'Add a phase to this group'),
    skipLastRest: z.boolean().optional(),
});

const itemSchema = z.discriminatedUnion('kind', [phaseSchema, groupSchema]);

export const findSizeError = (items: Item[]): string | null => {
    const { stepCount, totalSec } = measureItems(items);
    if (stepCount === 0) {
        return 'Add at least one phase';
    }
    if (stepCount > MAX_STEP_COUNT) {
        return `This routine has ${stepCount} steps; the limit is ${MAX_STEP_COUNT}`;
    }
    if (totalSec > MAX_TOTAL_SEC) {
        return `This routine lasts ${formatTotal(totalSec)}; the limit is ${formatTotal(MAX_TOTAL_SEC)}`;
    }
    return null;
};

/** The part of a routine that the Editor edits and a shared link carries. */
export const routineDraftSchema = z.object({
    name: createTextSchema('Name', MAX_NAME_LENGTH).refine(
        (name) => name !== '',
        'Enter a name',
    ),
    items: z.array(itemSchema).superRefine((items, context) => {
        const message = findSizeError(items);
        if (message !== null) {
            context.addIssue({ code: 'custom', message });
        }
    }),
});

/** The part of a routine that is also stored for a preset. */
export const routineUsageSchema = z.object({
    id: z.string(),
    isFavorite: z.boolean(),
    lastUsedAt: timestampSchema.nullable(),
});

export const routineSchema = routineUsageSchema
    .merge(routineDraftSchema)
    .extend({
        isPreset: z.boolean(),
        createdAt: timestampSchema,
        updatedAt: timestampSchema,
    });

export type Reaction = z.infer<typeof reactionSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type Group = z.infer<typeof groupSchema>;
export type Item = Phase | Group;
export type RoutineDraft = z.infer<typeof routineDraftSchema>;
export type RoutineUsage = z.infer<typeof routineUsageSchema>;
export type Routine = z.infer<typeof routineSchema>;
