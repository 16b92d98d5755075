import type { ActiveRun } from '@src/core/run/schema';
import { getCountdownMs, isGettingReady } from '@src/core/run/selectors';

const MIN_GET_READY_WARNING_COUNT = 3;

/** Returns how many of the last seconds of the current countdown are warned. */
export const getWarningCount = (
    run: ActiveRun,
    warningLeadSec: number,
): number => {
    const leadSec = isGettingReady(run)
        ? Math.max(warningLeadSec, MIN_GET_READY_WARNING_COUNT)
        : warningLeadSec;
    // No warning coincides with the start of the countdown.
    return Math.min(leadSec, getCountdownMs(run) / 1000 - 1);
};
