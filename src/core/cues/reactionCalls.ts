import type { Reaction } from '@src/core/routine/schema';
import type { ActiveRun } from '@src/core/run/schema';
import { getCountdownMs, getCurrentStep } from '@src/core/run/selectors';
import { hashText } from '@src/core/text/hashText';

import { getSwitchSidesOffsetMs } from './switchSides';

export interface ReactionCall {
    /** Time from the start of the step. */
    offsetMs: number;
    technique: string;
}

export const PACE_INTERVALS_MS: Record<
    Reaction['pace'],
    { min: number; max: number }
> = {
    slow: { min: 5000, max: 8000 },
    medium: { min: 3000, max: 5000 },
    fast: { min: 2000, max: 3000 },
};

// The time that a tone and its spoken call need before another cue.
const CLEARANCE_MS = 1500;
// Added to the first interval, so that the step's own call is heard in full.
const FIRST_CALL_DELAY_MS = 1000;

/** Returns a linear congruential generator of numbers in [0, 1). */
const createRandom = (seed: number): (() => number) => {
    let state = seed;
    return () => {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    };
};

/**
 * Lists the calls of the current step. The seed is the session and the step
 * index, so a relaunch gets the same calls and an extension only appends.
 */
export const listReactionCalls = (
    run: ActiveRun,
    warningLeadSec: number,
): ReactionCall[] => {
    const step = getCurrentStep(run);
    if (!step.reaction) {
        return [];
    }
    const { techniques, pace } = step.reaction;
    const { min, max } = PACE_INTERVALS_MS[pace];
    const getRandom = createRandom(hashText(`${step.index}:${run.sessionId}`));
    const getIntervalMs = (): number =>
        Math.round(min + getRandom() * (max - min));
    const switchOffsetMs = getSwitchSidesOffsetMs(step) ?? Infinity;
    const lastOffsetMs =
        getCountdownMs(run) - warningLeadSec * 1000 - CLEARANCE_MS;

    const calls: ReactionCall[] = [];
    let offsetMs = FIRST_CALL_DELAY_MS + getIntervalMs();
    for (; offsetMs <= lastOffsetMs; offsetMs += getIntervalMs()) {
        const technique =
            techniques[Math.floor(getRandom() * techniques.length)];
        if (technique && Math.abs(offsetMs - switchOffsetMs) >= CLEARANCE_MS) {
            calls.push({ offsetMs, technique });
        }
    }
    return calls;
};
