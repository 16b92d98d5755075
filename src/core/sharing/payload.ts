import { z } from 'zod/v3';

import {
    phaseSchema,
    reactionSchema,
    techniqueSchema,
    type Item,
    type Phase,
    type RoutineDraft,
} from '@src/core/routine/schema';

// These schemas check the structure only; `routineDraftSchema` has the limits.
const optionsSchema = z.object({
    /** `label` */
    l: z.string().optional(),
    /** `switchSides` */
    s: z.literal(1).optional(),
    /** `reaction`: the pace, and indexes into the technique table. */
    r: z.tuple([reactionSchema.shape.pace, z.array(z.number())]).optional(),
});

/** `[type, durationSec, options?]` */
const packedPhaseSchema = z
    .tuple([phaseSchema.shape.type, z.number()])
    .rest(optionsSchema);

/** `[repeat, phases]`, followed by 1 for `skipLastRest`. */
const packedGroupSchema = z
    .tuple([z.number(), z.array(packedPhaseSchema)])
    .rest(z.literal(1));

/** `[name, items, technique table]`: version 1 of the JSON in a link. */
export const payloadSchema = z.tuple([
    z.string(),
    z.array(z.union([packedPhaseSchema, packedGroupSchema])),
    z.array(techniqueSchema),
]);

type PackedPhase = z.infer<typeof packedPhaseSchema>;
type PackedGroup = z.infer<typeof packedGroupSchema>;
type Payload = z.infer<typeof payloadSchema>;

export const packRoutine = ({ name, items }: RoutineDraft): Payload => {
    // Phases repeat their techniques, so each name is stored once.
    const indexByTechnique = new Map<string, number>();
    const getTechniqueIndex = (technique: string): number => {
        const index = indexByTechnique.get(technique) ?? indexByTechnique.size;
        indexByTechnique.set(technique, index);
        return index;
    };

    const packPhase = (phase: Phase): PackedPhase => {
        const { type, durationSec, label, switchSides, reaction } = phase;
        if (!label && !switchSides && !reaction) {
            return [type, durationSec];
        }
        return [
            type,
            durationSec,
            {
                l: label === '' ? undefined : label,
                s: switchSides ? 1 : undefined,
                r: reaction && [
                    reaction.pace,
                    reaction.techniques.map(getTechniqueIndex),
                ],
            },
        ];
    };

    const packItem = (item: Item): PackedPhase | PackedGroup => {
        if (item.kind === 'phase') {
            return packPhase(item);
        }
        const phases = item.children.map(packPhase);
        return item.skipLastRest
            ? [item.repeat, phases, 1]
            : [item.repeat, phases];
    };

    const packedItems = items.map(packItem);
    return [name, packedItems, [...indexByTechnique.keys()]];
};

const isPackedGroup = (item: PackedPhase | PackedGroup): item is PackedGroup =>
    typeof item[0] === 'number';

/** Returns an unvalidated draft with empty ids, which `createRoutine` assigns. */
export const unpackRoutine = ([
    name,
    items,
    techniques,
]: Payload): RoutineDraft => {
    const unpackPhase = ([type, durationSec, options]: PackedPhase): Phase => ({
        kind: 'phase',
        id: '',
        type,
        durationSec,
        label: options?.l,
        switchSides: options?.s && true,
        reaction: options?.r && {
            pace: options.r[0],
            techniques: options.r[1].map((index) => techniques[index] ?? ''),
        },
    });

    const unpackGroup = ([repeat, phases, skipFlag]: PackedGroup): Item => ({
        kind: 'group',
        id: '',
        repeat,
        children: phases.map(unpackPhase),
        skipLastRest: skipFlag && true,
    });

    return {
        name,
        items: items.map((item) =>
            isPackedGroup(item) ? unpackGroup(item) : unpackPhase(item),
        ),
    };
};
