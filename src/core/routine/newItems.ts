import type { Group, Item, Phase } from './schema';

type PhaseSuggestion = Pick<Phase, 'type' | 'durationSec'>;

const DEFAULT_REPEAT = 3;
const WARMUP: PhaseSuggestion = { type: 'warmup', durationSec: 300 };
const WORK: PhaseSuggestion = { type: 'kicks', durationSec: 30 };
const REST: PhaseSuggestion = { type: 'rest', durationSec: 15 };

/** Suggests the phase to follow `siblings`: work and rest alternate. */
export const suggestPhase = (
    siblings: Item[],
    isInGroup: boolean,
): PhaseSuggestion => {
    const previous = siblings.at(-1);
    if (!previous) {
        return isInGroup ? WORK : WARMUP;
    }
    const phase =
        previous.kind === 'group' ? previous.children.at(-1) : previous;
    if (phase?.type === 'attack') {
        return { type: 'defense', durationSec: phase.durationSec };
    }
    return !phase || phase.type === 'warmup' || phase.type === 'rest'
        ? WORK
        : REST;
};

export const createDefaultGroup = (id: string, firstPhase: Phase): Group => ({
    kind: 'group',
    id,
    repeat: DEFAULT_REPEAT,
    children: [firstPhase],
});
