import type { TimelineSegment } from '@src/core/routine/buildTimeline';
import { PHASE_TYPES } from '@src/core/routine/phaseTypes';

import type { Session } from './schema';

/** Lists the types that have time, in the order of `PHASE_TYPES`. */
export const listTimeByType = (
    secondsByType: Session['secondsByType'],
): TimelineSegment[] =>
    PHASE_TYPES.map((type) => ({
        type,
        durationSec: secondsByType[type] ?? 0,
    })).filter(({ durationSec }) => durationSec > 0);
