import type { ActiveRun } from '@src/core/run/schema';
import { getCurrentStep, isGettingReady } from '@src/core/run/selectors';

import { listReactionCalls, PACE_INTERVALS_MS } from './reactionCalls';
import { getSwitchSidesOffsetMs } from './switchSides';

/** A text that the Timer shows during a part of a step. */
export interface Callout {
    text: string;
    /** Times from the start of the step. */
    startMs: number;
    endMs: number;
}

const SWITCH_SIDES_DURATION_MS = 3000;
// The gap makes a technique that is called twice in a row visible as two.
const REACTION_GAP_MS = 400;

/** Lists the callouts of the current step; a later one covers an earlier one. */
export const listCallouts = (
    run: ActiveRun,
    warningLeadSec: number,
): Callout[] => {
    if (isGettingReady(run)) {
        return [];
    }
    const step = getCurrentStep(run);
    const callouts: Callout[] = [];
    const switchOffsetMs = getSwitchSidesOffsetMs(step);
    if (switchOffsetMs !== null) {
        callouts.push({
            text: 'Switch sides',
            startMs: switchOffsetMs,
            endMs: switchOffsetMs + SWITCH_SIDES_DURATION_MS,
        });
    }
    if (step.reaction) {
        const durationMs =
            PACE_INTERVALS_MS[step.reaction.pace].min - REACTION_GAP_MS;
        for (const { technique, offsetMs } of listReactionCalls(
            run,
            warningLeadSec,
        )) {
            callouts.push({
                text: technique,
                startMs: offsetMs,
                endMs: offsetMs + durationMs,
            });
        }
    }
    return callouts;
};

export const findCalloutIndex = (
    callouts: Callout[],
    stepElapsedMs: number,
): number =>
    callouts.findLastIndex(
        ({ startMs, endMs }) =>
            startMs <= stepElapsedMs && stepElapsedMs < endMs,
    );
