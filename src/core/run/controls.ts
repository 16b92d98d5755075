import { advanceRun } from './advanceRun';
import type { ActiveRun } from './schema';
import {
    getCountdownMs,
    getNextIndex,
    getRemainingMs,
    getStepElapsedMs,
    isGettingReady,
    isRunInProgress,
} from './selectors';
import {
    endRun,
    enterStep,
    reviseCues,
    setRemainingMs,
} from './stepTransitions';

export type RunControl = (run: ActiveRun, now: number) => ActiveRun;

const EXTENSION_SEC = 10;
const RESTART_THRESHOLD_MS = 3000;

/** A control first advances the run, and has no effect on an ended one. */
const defineControl =
    (applyControl: (run: ActiveRun) => ActiveRun): RunControl =>
    (run, now) => {
        const advancedRun = advanceRun(run, now);
        return isRunInProgress(advancedRun)
            ? applyControl(advancedRun)
            : advancedRun;
    };

/** Replaces the cue schedule, including the tone of the countdown just begun. */
const restartCues = (run: ActiveRun): ActiveRun => ({
    ...reviseCues(run),
    cuesStartAt: run.observedAt,
});

export const pauseRun = defineControl((run) =>
    run.state === 'running'
        ? reviseCues({
              ...run,
              state: 'paused',
              phaseEndsAt: null,
              remainingMsWhenPaused: getRemainingMs(run),
          })
        : run,
);

export const resumeRun = defineControl((run) =>
    run.state === 'paused'
        ? reviseCues({
              ...run,
              state: 'running',
              phaseEndsAt: run.observedAt + run.remainingMsWhenPaused,
              remainingMsWhenPaused: 0,
          })
        : run,
);

const recordExtension = (run: ActiveRun): ActiveRun => {
    if (isGettingReady(run)) {
        return { ...run, getReadySec: run.getReadySec + EXTENSION_SEC };
    }
    const extensionSec =
        (run.extensionsSec[run.currentIndex] ?? 0) + EXTENSION_SEC;
    return {
        ...run,
        extensionsSec: {
            ...run.extensionsSec,
            [run.currentIndex]: extensionSec,
        },
        extensionCount: run.extensionCount + 1,
    };
};

export const extendStep = defineControl((run) =>
    reviseCues(
        setRemainingMs(
            recordExtension(run),
            getRemainingMs(run) + EXTENSION_SEC * 1000,
        ),
    ),
);

export const skipStep = defineControl((run) => {
    const skips = isGettingReady(run) ? run.skips : run.skips + 1;
    return restartCues(enterStep({ ...run, skips }, getNextIndex(run)));
});

export const rewindStep = defineControl((run) => {
    if (isGettingReady(run)) {
        return restartCues(setRemainingMs(run, getCountdownMs(run)));
    }
    const targetIndex =
        getStepElapsedMs(run) > RESTART_THRESHOLD_MS
            ? run.currentIndex
            : Math.max(0, run.currentIndex - 1);
    // The steps from `targetIndex` on run again at their planned durations.
    const extensionsSec = Object.fromEntries(
        Object.entries(run.extensionsSec).filter(
            ([index]) => Number(index) < targetIndex,
        ),
    );
    return restartCues({ ...enterStep(run, targetIndex), extensionsSec });
});

export const stopRun = defineControl((run) => endRun(run, 'stopped'));
