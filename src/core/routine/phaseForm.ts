import { z } from 'zod/v3';

import {
    phaseSchema,
    reactionSchema,
    techniqueSchema,
    type Phase,
} from './schema';
import { STANDARD_KICK_NAMES } from './techniques';

const DEFAULT_TECHNIQUES = STANDARD_KICK_NAMES.slice(0, 3);

/** Appends `text`, unless it is blank or is listed in any letter case. */
export const addTechnique = (techniques: string[], text: string): string[] => {
    const typedName = text.trim();
    const name =
        [...techniques, ...STANDARD_KICK_NAMES].find(
            (other) => other.toLowerCase() === typedName.toLowerCase(),
        ) ?? typedName;
    return name === '' || techniques.includes(name)
        ? techniques
        : [...techniques, name];
};

/** Accepts any duration: the row of the phase reports one out of range. */
export const phaseFormSchema = z
    .object({
        type: phaseSchema.shape.type,
        durationSec: z.number(),
        label: phaseSchema.shape.label.unwrap(),
        switchSides: z.boolean(),
        hasReaction: z.boolean(),
        techniques: z.array(z.string()),
        /** Typed but not yet added; it is added on submit. */
        newTechnique: z.string().trim(),
        pace: reactionSchema.shape.pace,
    })
    .superRefine(({ hasReaction, techniques, newTechnique }, context) => {
        if (!hasReaction) {
            return;
        }
        const reportIssue = (field: string, error?: z.ZodError): void => {
            const issue = error?.issues.find(({ path }) => path.length === 0);
            if (issue) {
                const { message } = issue;
                context.addIssue({ code: 'custom', path: [field], message });
            }
        };
        if (newTechnique !== '') {
            const { error } = techniqueSchema.safeParse(newTechnique);
            reportIssue('newTechnique', error);
        }
        const { error } = reactionSchema.shape.techniques.safeParse(
            addTechnique(techniques, newTechnique),
        );
        reportIssue('techniques', error);
    });

export type PhaseFormValues = z.infer<typeof phaseFormSchema>;

export const buildPhaseFormValues = (phase: Phase): PhaseFormValues => ({
    type: phase.type,
    durationSec: phase.durationSec,
    label: phase.label ?? '',
    switchSides: phase.switchSides ?? false,
    hasReaction: phase.reaction !== undefined,
    techniques: phase.reaction?.techniques ?? DEFAULT_TECHNIQUES,
    newTechnique: '',
    pace: phase.reaction?.pace ?? 'medium',
});

/** Omits each optional field that is empty or off. */
export const buildPhaseFromForm = (
    id: string,
    values: PhaseFormValues,
): Phase => {
    const { type, durationSec, label, switchSides, hasReaction, pace } = values;
    const techniques = addTechnique(values.techniques, values.newTechnique);
    return {
        kind: 'phase',
        id,
        type,
        durationSec,
        ...(label !== '' && { label }),
        ...(switchSides && { switchSides }),
        ...(hasReaction && { reaction: { techniques, pace } }),
    };
};
