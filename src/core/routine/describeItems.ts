import { formatCount } from '@src/core/text/formatCount';
import { formatTotal } from '@src/core/text/formatDuration';
import { joinDetails } from '@src/core/text/joinDetails';

import { getRoundPhases, measureItems } from './measureItems';
import type { Group, Item } from './schema';

/** Returns the total and the step count: `3:00 · 6 steps`. */
export const describeSize = (items: Item[]): string => {
    const { totalSec, stepCount } = measureItems(items);
    return joinDetails([formatTotal(totalSec), formatCount(stepCount, 'step')]);
};

/** Returns the round count and the total: `3 rounds · 4:00`. */
export const describeGroup = (group: Group): string =>
    joinDetails([
        formatCount(group.repeat, 'round'),
        formatTotal(measureItems([group]).totalSec),
    ]);

/** Describes `skipLastRest`; empty if it omits no step of `group`. */
export const describeSkippedRest = (group: Group): string =>
    getRoundPhases(group, group.repeat).length < group.children.length
        ? 'No rest after the last round'
        : '';
