import { sumBy } from '@src/core/collections/sumBy';
import type { PlannedStep } from '@src/core/routine/expandRoutine';

import type { ActiveRun } from './schema';
import { getCurrentStep, getNextIndex } from './selectors';

// These scan the steps, so call them per checkpoint and not per tick.

const sumDurations = (steps: PlannedStep[]): number =>
    sumBy(steps, ({ durationSec }) => durationSec);

/** Returns the planned time of the steps after the current countdown. */
export const getComingSec = (run: ActiveRun): number =>
    sumDurations(run.steps.slice(getNextIndex(run)));

export interface ProgressPosition {
    /** The rounds of the current group or, outside a group, the steps. */
    segmentCount: number;
    segmentIndex: number;
    /** The part of that segment before the current step, from 0 to 1. */
    startFraction: number;
    /** The part of that segment that the current step takes. */
    stepFraction: number;
}

export const getProgressPosition = (run: ActiveRun): ProgressPosition => {
    const step = getCurrentStep(run);
    if (step.roundTotal === 0) {
        return {
            segmentCount: run.steps.length,
            segmentIndex: step.index,
            startFraction: 0,
            stepFraction: 1,
        };
    }
    const roundSteps = run.steps.filter(
        ({ set, round }) => set === step.set && round === step.round,
    );
    const roundSec = sumDurations(roundSteps);
    return {
        segmentCount: step.roundTotal,
        segmentIndex: step.round - 1,
        startFraction:
            sumDurations(roundSteps.filter(({ index }) => index < step.index)) /
            roundSec,
        stepFraction: step.durationSec / roundSec,
    };
};
