import { z } from 'zod/v3';

import { getRoundPhases } from './measureItems';
import { phaseSchema, type Item, type Phase } from './schema';

export const plannedStepSchema = phaseSchema
    .omit({ kind: true, id: true })
    .extend({
        index: z.number().int(),
        phaseId: z.string(),
        label: z.string(),
        round: z.number().int(),
        roundTotal: z.number().int(),
        set: z.number().int(),
        setTotal: z.number().int(),
    });

export type PlannedStep = z.infer<typeof plannedStepSchema>;

/** 1-based inside a group; all 0 outside one. */
type GroupPosition = Pick<
    PlannedStep,
    'round' | 'roundTotal' | 'set' | 'setTotal'
>;

const NO_GROUP: GroupPosition = {
    round: 0,
    roundTotal: 0,
    set: 0,
    setTotal: 0,
};

export const expandRoutine = ({ items }: { items: Item[] }): PlannedStep[] => {
    const steps: PlannedStep[] = [];
    const appendStep = (phase: Phase, position: GroupPosition): void => {
        steps.push({
            index: steps.length,
            phaseId: phase.id,
            type: phase.type,
            label: phase.label ?? '',
            durationSec: phase.durationSec,
            switchSides: phase.switchSides,
            reaction: phase.reaction,
            ...position,
        });
    };

    const setTotal = items.filter((item) => item.kind === 'group').length;
    let set = 0;
    for (const item of items) {
        if (item.kind === 'phase') {
            appendStep(item, NO_GROUP);
            continue;
        }
        set += 1;
        for (let round = 1; round <= item.repeat; round += 1) {
            const position = { round, roundTotal: item.repeat, set, setTotal };
            for (const phase of getRoundPhases(item, round)) {
                appendStep(phase, position);
            }
        }
    }
    return steps;
};
