import { createGroup, createPhase } from './createItems';
import { createRoutine } from './createRoutine';
import type { Group, Item, Phase, Routine } from './schema';
import { STANDARD_KICK_NAMES } from './techniques';

export interface Preset extends Routine {
    description: string;
}

const RELEASED_AT = '2027-01-01T00:00:00.000Z';

/** Repeats `work` with a rest between the rounds and none after the last. */
const createRounds = (repeat: number, work: Phase, restSec: number): Group => ({
    ...createGroup(repeat, [work, createPhase('rest', restSec)]),
    skipLastRest: true,
});

const insertRests = (items: Item[], restSec: number): Item[] =>
    items.flatMap((item, index) =>
        index === 0 ? [item] : [createPhase('rest', restSec), item],
    );

const createPreset = (
    id: string,
    name: string,
    description: string,
    items: Item[],
): Preset => {
    let itemCount = 0;
    const createItemId = (): string => `${id}-${(itemCount += 1)}`;
    return {
        ...createRoutine(
            { name, items },
            createItemId,
            Date.parse(RELEASED_AT),
        ),
        id,
        isPreset: true,
        description,
    };
};

const ROUNDHOUSE_SET = createGroup(4, [
    createPhase('kicks', 10, { label: 'Dollyo chagi' }),
    createPhase('rest', 20),
]);

const REACTION_KICKS = createPhase('kicks', 120, {
    reaction: {
        techniques: STANDARD_KICK_NAMES,
        pace: 'medium',
    },
});

const TAEGEUK_FORMS = [
    'Il',
    'Ee',
    'Sam',
    'Sa',
    'Oh',
    'Yook',
    'Chil',
    'Pal',
].map((numeral) => createPhase('poomsae', 45, { label: `${numeral} Jang` }));

// Sessions and favorites store these ids, so they must never change.
export const PRESETS: Preset[] = [
    createPreset(
        'preset-basic-class',
        'Basic class',
        'A short all-round class: warmup, kicking rounds and poomsae.',
        [
            createPhase('warmup', 300),
            createGroup(3, [createPhase('kicks', 60), createPhase('rest', 20)]),
            createPhase('poomsae', 180),
            createPhase('rest', 60),
        ],
    ),
    createPreset(
        'preset-sparring-rounds',
        'Sparring rounds',
        'Three rounds of free sparring, with a minute of rest after each.',
        [
            createGroup(3, [
                createPhase('sparring', 120),
                createPhase('rest', 60),
            ]),
        ],
    ),
    createPreset(
        'preset-partner-drill',
        'Partner drill',
        'One attacks and one defends; swap, then rest together.',
        [
            createGroup(6, [
                createPhase('attack', 30),
                createPhase('defense', 30),
                createPhase('rest', 15),
            ]),
        ],
    ),
    createPreset(
        'preset-cadet-match',
        'Cadet match',
        'A common format for cadets: three rounds of 1:30.',
        [createRounds(3, createPhase('sparring', 90), 60)],
    ),
    createPreset(
        'preset-senior-match',
        'Senior match',
        'A common format for seniors: three rounds of 2:00.',
        [createRounds(3, createPhase('sparring', 120), 60)],
    ),
    createPreset(
        'preset-kick-speed-test',
        'Kick speed test',
        'A common format: count your kicks in five 10-second bursts.',
        [createRounds(5, createPhase('kicks', 10), 10)],
    ),
    createPreset(
        'preset-roundhouse-intervals',
        'Roundhouse intervals',
        'A common format for conditioning: three sets of all-out kicks.',
        insertRests([ROUNDHOUSE_SET, ROUNDHOUSE_SET, ROUNDHOUSE_SET], 60),
    ),
    createPreset(
        'preset-reaction-kicks',
        'Reaction kicks',
        'A common format for reflexes: throw the kick that is called.',
        [createRounds(3, REACTION_KICKS, 30)],
    ),
    createPreset(
        'preset-taegeuk',
        'Taegeuk 1–8',
        'A common format for review: the eight Taegeuk forms in order.',
        insertRests(TAEGEUK_FORMS, 15),
    ),
];
