export const PHASE_TYPES = [
    'warmup',
    'kicks',
    'poomsae',
    'sparring',
    'attack',
    'defense',
    'rest',
] as const;

export type PhaseType = (typeof PHASE_TYPES)[number];

export const PHASE_NAMES: Record<PhaseType, string> = {
    warmup: 'Warmup',
    kicks: 'Kicks',
    poomsae: 'Poomsae',
    sparring: 'Sparring',
    attack: 'Attack',
    defense: 'Defense',
    rest: 'Rest',
};
