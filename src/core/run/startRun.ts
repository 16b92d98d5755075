import { expandRoutine } from '@src/core/routine/expandRoutine';
import type { Routine } from '@src/core/routine/schema';

import type { ActiveRun } from './schema';
import { getCountdownMs } from './selectors';
import { setRemainingMs } from './stepTransitions';

interface StartOptions {
    sessionId: string;
    getReadySec: number;
}

export const startRun = (
    routine: Routine,
    { sessionId, getReadySec }: StartOptions,
    now: number,
): ActiveRun => {
    const run: ActiveRun = {
        routineId: routine.id,
        steps: expandRoutine(routine),
        currentIndex: 0,
        state: 'running',
        phaseEndsAt: null,
        remainingMsWhenPaused: 0,
        extensionsSec: {},
        skips: 0,
        startedAt: now,
        pausedTotalMs: 0,
        sessionId,
        routineName: routine.name,
        observedAt: now,
        getReadySec,
        extensionCount: 0,
        completedIndexes: [],
        activeMsByType: {},
        revision: 0,
        cuesStartAt: now,
    };
    return setRemainingMs(run, getCountdownMs(run));
};
