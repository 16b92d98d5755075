import type { ActiveRun } from './schema';
import { getNextIndex, isGettingReady, isRunInProgress } from './selectors';
import { enterStep, reviseCues } from './stepTransitions';

/** Moves every timestamp back with a device clock that was set back. */
const shiftTimestamps = (run: ActiveRun, now: number): ActiveRun => {
    const offsetMs = now - run.observedAt;
    return reviseCues({
        ...run,
        observedAt: now,
        startedAt: run.startedAt + offsetMs,
        phaseEndsAt:
            run.phaseEndsAt === null ? null : run.phaseEndsAt + offsetMs,
    });
};

/** Ends the countdown at `deadline`, so the next deadline cannot drift. */
const completeCountdown = (run: ActiveRun, deadline: number): ActiveRun => {
    const isNewCompletion =
        !isGettingReady(run) &&
        !run.completedIndexes.includes(run.currentIndex);
    const completedIndexes = isNewCompletion
        ? run.completedIndexes.concat(run.currentIndex)
        : run.completedIndexes;
    return enterStep(
        { ...run, observedAt: deadline, completedIndexes },
        getNextIndex(run),
    );
};

/** Brings `run` to `now`, through every step whose deadline has passed. */
export const advanceRun = (run: ActiveRun, now: number): ActiveRun => {
    if (!isRunInProgress(run)) {
        return run;
    }
    if (now < run.observedAt) {
        return shiftTimestamps(run, now);
    }
    if (run.state === 'paused') {
        const pausedTotalMs = run.pausedTotalMs + now - run.observedAt;
        return { ...run, observedAt: now, pausedTotalMs };
    }
    let advancedRun = run;
    while (advancedRun.phaseEndsAt !== null && advancedRun.phaseEndsAt <= now) {
        advancedRun = completeCountdown(advancedRun, advancedRun.phaseEndsAt);
    }
    return advancedRun.state === 'finished'
        ? advancedRun
        : { ...advancedRun, observedAt: now };
};

/** Advances a stored run; no cue that was due before `now` will play. */
export const restoreRun = (run: ActiveRun, now: number): ActiveRun => {
    const revisedRun = reviseCues(advanceRun(run, now));
    // The end of a run is later than `now` if the clock was set back since.
    const cuesStartAt = Math.max(revisedRun.cuesStartAt, now + 1);
    return { ...revisedRun, cuesStartAt };
};
