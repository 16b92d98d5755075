import type { PhaseType } from './phaseTypes';
import type { Group, Phase } from './schema';

// The ids are empty, because `createRoutine` assigns a new id to every item.

export const createPhase = (
    type: PhaseType,
    durationSec: number,
    options?: Pick<Phase, 'label' | 'reaction'>,
): Phase => ({ kind: 'phase', id: '', type, durationSec, ...options });

export const createGroup = (repeat: number, children: Phase[]): Group => ({
    kind: 'group',
    id: '',
    repeat,
    children,
});
