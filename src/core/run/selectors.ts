import { sumBy } from '@src/core/collections/sumBy';
import type { PlannedStep } from '@src/core/routine/expandRoutine';

import type { ActiveRun } from './schema';

// Every time below is as of `run.observedAt`, which `advanceRun` sets.

export const isRunInProgress = (run: ActiveRun | null): boolean =>
    run?.state === 'running' || run?.state === 'paused';

export const isGettingReady = (run: ActiveRun): boolean => run.getReadySec > 0;

export const getCurrentStep = (run: ActiveRun): PlannedStep => {
    const step = run.steps[run.currentIndex];
    if (!step) {
        throw new RangeError(
            `currentIndex ${run.currentIndex} is outside ${run.steps.length} steps`,
        );
    }
    return step;
};

/** Returns the index of the step that starts at the current deadline. */
export const getNextIndex = (run: ActiveRun): number =>
    isGettingReady(run) ? 0 : run.currentIndex + 1;

export const getNextStep = (run: ActiveRun): PlannedStep | undefined =>
    run.steps[getNextIndex(run)];

/** Returns the length of the current countdown, extensions included. */
export const getCountdownMs = (run: ActiveRun): number =>
    isGettingReady(run)
        ? run.getReadySec * 1000
        : (getCurrentStep(run).durationSec +
              (run.extensionsSec[run.currentIndex] ?? 0)) *
          1000;

/** Returns null unless running. An extension does not change the result. */
export const getCountdownStartTime = (run: ActiveRun): number | null =>
    run.phaseEndsAt === null ? null : run.phaseEndsAt - getCountdownMs(run);

export const getRemainingMs = (run: ActiveRun): number =>
    run.phaseEndsAt === null
        ? run.remainingMsWhenPaused
        : run.phaseEndsAt - run.observedAt;

export const getRemainingSec = (run: ActiveRun): number =>
    Math.ceil(getRemainingMs(run) / 1000);

export const getRemainingFraction = (run: ActiveRun): number =>
    getRemainingMs(run) / getCountdownMs(run);

/** Returns the active time since the current step last began. */
export const getStepElapsedMs = (run: ActiveRun): number =>
    isGettingReady(run) || !isRunInProgress(run)
        ? 0
        : Math.max(0, getCountdownMs(run) - getRemainingMs(run));

export const getElapsedSec = (run: ActiveRun): number =>
    Math.floor(
        (sumBy(Object.values(run.activeMsByType), (activeMs) => activeMs) +
            getStepElapsedMs(run)) /
            1000,
    );

/** Returns true if `first` and `second` differ by no transition or control. */
export const isSameCheckpoint = (
    first: ActiveRun,
    second: ActiveRun,
): boolean =>
    first.sessionId === second.sessionId &&
    first.revision === second.revision &&
    first.state === second.state &&
    first.phaseEndsAt === second.phaseEndsAt;
