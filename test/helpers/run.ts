import type { Routine } from '@src/core/routine/schema';
import { advanceRun } from '@src/core/run/advanceRun';
import { startRun } from '@src/core/run/startRun';

import { START_TIME } from './time';

/** Returns the epoch time `seconds` after the start of a test run. */
export const getTimeAt = (seconds: number) =>
    START_TIME + Math.round(seconds * 1000);

/** Starts `routine` at `START_TIME` and advances it by `seconds`. */
export const buildRun = (routine: Routine, seconds = 0, getReadySec = 0) =>
    advanceRun(
        startRun(routine, { sessionId: 'session', getReadySec }, START_TIME),
        getTimeAt(seconds),
    );
