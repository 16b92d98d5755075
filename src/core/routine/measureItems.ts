import { sumBy } from '@src/core/collections/sumBy';

import type { Group, Item, Phase } from './schema';

export interface RoutineSize {
    stepCount: number;
    totalSec: number;
}

/** Returns the phases of the 1-based `round`; `skipLastRest` shortens the last. */
export const getRoundPhases = (group: Group, round: number): Phase[] =>
    group.skipLastRest &&
    round === group.repeat &&
    group.children.at(-1)?.type === 'rest'
        ? group.children.slice(0, -1)
        : group.children;

const sumOverSteps = (
    item: Item,
    getValue: (phase: Phase) => number,
): number => {
    if (item.kind === 'phase') {
        return getValue(item);
    }
    if (item.repeat < 1) {
        return 0;
    }
    return (
        (item.repeat - 1) * sumBy(item.children, getValue) +
        sumBy(getRoundPhases(item, item.repeat), getValue)
    );
};

/** Measures without expanding, so an out-of-range `repeat` costs nothing. */
export const measureItems = (items: Item[]): RoutineSize => ({
    stepCount: sumBy(items, (item) => sumOverSteps(item, () => 1)),
    totalSec: sumBy(items, (item) =>
        sumOverSteps(item, (phase) => phase.durationSec),
    ),
});
