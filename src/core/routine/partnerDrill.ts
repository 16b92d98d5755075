import { z } from 'zod/v3';

import { createRepeatSchema, durationSchema, type Group } from './schema';

export const PARTNER_DRILL_TYPES = ['attack', 'defense', 'rest'] as const;

/** The duration in seconds of each phase type, and the round count. */
export const partnerDrillSchema = z.object({
    attack: durationSchema,
    defense: durationSchema,
    rest: durationSchema,
    repeat: createRepeatSchema('Rounds'),
});

export type PartnerDrill = z.infer<typeof partnerDrillSchema>;

export const DEFAULT_PARTNER_DRILL: PartnerDrill = {
    attack: 30,
    defense: 30,
    rest: 15,
    repeat: 6,
};

export const createPartnerDrillGroup = (
    drill: PartnerDrill,
    createId: () => string,
): Group => ({
    kind: 'group',
    id: createId(),
    repeat: drill.repeat,
    children: PARTNER_DRILL_TYPES.map((type) => ({
        kind: 'phase',
        id: createId(),
        type,
        durationSec: drill[type],
    })),
});
