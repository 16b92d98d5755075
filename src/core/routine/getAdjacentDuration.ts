import { MAX_DURATION_SEC, MIN_DURATION_SEC } from './limits';

const getIncrementSec = (durationSec: number): number => {
    if (durationSec < 60) {
        return 5;
    }
    return durationSec < 300 ? 15 : 60;
};

/** Returns the next round duration in `direction`, within the limits. */
export const getAdjacentDuration = (
    durationSec: number,
    direction: -1 | 1,
): number => {
    const startSec = direction === 1 ? durationSec : durationSec - 1;
    const incrementSec = getIncrementSec(startSec);
    const floorSec = Math.floor(startSec / incrementSec) * incrementSec;
    const nextSec = direction === 1 ? floorSec + incrementSec : floorSec;
    return Math.min(Math.max(nextSec, MIN_DURATION_SEC), MAX_DURATION_SEC);
};
