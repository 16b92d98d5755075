import type { ActiveRun } from './schema';
import { getCurrentStep, getStepElapsedMs, isGettingReady } from './selectors';

// The transitions that `advanceRun` and the controls share. Each takes effect
// at `run.observedAt`.

export const setRemainingMs = (
    run: ActiveRun,
    remainingMs: number,
): ActiveRun =>
    run.state === 'running'
        ? { ...run, phaseEndsAt: run.observedAt + remainingMs }
        : { ...run, remainingMsWhenPaused: remainingMs };

/** Replaces the cue schedule; cues that were already due do not repeat. */
export const reviseCues = (run: ActiveRun): ActiveRun => ({
    ...run,
    revision: run.revision + 1,
    cuesStartAt: run.observedAt + 1,
});

const leaveCountdown = (run: ActiveRun): ActiveRun => {
    if (isGettingReady(run)) {
        // The session starts with its first step.
        return {
            ...run,
            getReadySec: 0,
            startedAt: run.observedAt,
            pausedTotalMs: 0,
        };
    }
    const { type } = getCurrentStep(run);
    const activeMs = (run.activeMsByType[type] ?? 0) + getStepElapsedMs(run);
    return {
        ...run,
        activeMsByType: { ...run.activeMsByType, [type]: activeMs },
    };
};

export const endRun = (
    run: ActiveRun,
    state: 'finished' | 'stopped',
): ActiveRun => ({
    ...leaveCountdown(run),
    state,
    phaseEndsAt: null,
    remainingMsWhenPaused: 0,
});

/** Begins step `index` at its planned duration; past the last, finishes. */
export const enterStep = (run: ActiveRun, index: number): ActiveRun => {
    const step = run.steps[index];
    if (!step) {
        return endRun(run, 'finished');
    }
    return setRemainingMs(
        { ...leaveCountdown(run), currentIndex: index },
        step.durationSec * 1000,
    );
};
