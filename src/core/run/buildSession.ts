import type { Session } from '@src/core/history/schema';
import { PHASE_TYPES } from '@src/core/routine/phaseTypes';

import type { ActiveRun } from './schema';
import { getElapsedSec } from './selectors';

export const MIN_STOPPED_SESSION_SEC = 10;

/** Rounds the running sum, so that the parts add up to `elapsedSec` exactly. */
const convertToSeconds = (
    activeMsByType: ActiveRun['activeMsByType'],
): Session['secondsByType'] => {
    const secondsByType: Session['secondsByType'] = {};
    let sumMs = 0;
    for (const type of PHASE_TYPES) {
        const previousSumSec = Math.floor(sumMs / 1000);
        sumMs += activeMsByType[type] ?? 0;
        const typeSec = Math.floor(sumMs / 1000) - previousSumSec;
        if (typeSec > 0) {
            secondsByType[type] = typeSec;
        }
    }
    return secondsByType;
};

/** Builds the session of a `run` that has finished or was stopped. */
export const buildSession = (run: ActiveRun): Session => ({
    id: run.sessionId,
    routineId: run.routineId,
    routineName: run.routineName,
    startedAt: new Date(run.startedAt).toISOString(),
    endedAt: new Date(run.observedAt).toISOString(),
    elapsedSec: getElapsedSec(run),
    plannedSteps: run.steps.length,
    completedSteps: run.completedIndexes.length,
    skips: run.skips,
    extensions: run.extensionCount,
    secondsByType: convertToSeconds(run.activeMsByType),
    outcome: run.state === 'finished' ? 'finished' : 'stopped',
});

export const isSessionTooShort = (session: Session): boolean =>
    session.outcome === 'stopped' &&
    session.elapsedSec < MIN_STOPPED_SESSION_SEC;
