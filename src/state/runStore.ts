import { createStore, type StoreApi } from 'zustand';

import type { Routine } from '@src/core/routine/schema';
import { advanceRun, restoreRun } from '@src/core/run/advanceRun';
import {
    extendStep,
    pauseRun,
    resumeRun,
    rewindStep,
    skipStep,
    stopRun,
    type RunControl,
} from '@src/core/run/controls';
import type { ActiveRun } from '@src/core/run/schema';
import { isSameCheckpoint } from '@src/core/run/selectors';
import { startRun } from '@src/core/run/startRun';

import type { StoreContext } from './StoreContext';

export interface RunState {
    /** The latest run. It stays here after its end, until the next start. */
    run: ActiveRun | null;
    /** `run` as of its latest transition or control. A tick leaves it as is. */
    checkpoint: ActiveRun | null;
    /** The latest session whose Summary opened at the end of its run. */
    presentedSessionId: string | null;
    /** Increases when a notification asks for the Timer or the Summary. */
    openRequestCount: number;
    restore: (storedRun: ActiveRun) => void;
    /** Stops a run in progress, then starts `routine`. */
    start: (routine: Routine, getReadySec: number) => void;
    advance: () => void;
    pause: () => void;
    resume: () => void;
    extend: () => void;
    skip: () => void;
    rewind: () => void;
    stop: () => void;
    requestOpen: () => void;
    markSummaryPresented: (sessionId: string) => void;
}

export const createRunStore = ({
    services,
}: StoreContext): StoreApi<RunState> =>
    createStore((set, get) => {
        const setRun = (run: ActiveRun): void => {
            const { checkpoint } = get();
            const isTick = checkpoint && isSameCheckpoint(checkpoint, run);
            set({ run, checkpoint: isTick ? checkpoint : run });
        };

        const applyTransition = (transition: RunControl): void => {
            const { run } = get();
            if (run) {
                setRun(transition(run, Date.now()));
            }
        };

        const createAction = (control: RunControl) => (): void => {
            // A separate update lets a transition's cue play before the control.
            applyTransition(advanceRun);
            applyTransition(control);
        };

        return {
            run: null,
            checkpoint: null,
            presentedSessionId: null,
            openRequestCount: 0,
            restore: (storedRun) => setRun(restoreRun(storedRun, Date.now())),
            start: (routine, getReadySec) => {
                get().stop();
                const options = { sessionId: services.createId(), getReadySec };
                setRun(startRun(routine, options, Date.now()));
            },
            advance: () => applyTransition(advanceRun),
            pause: createAction(pauseRun),
            resume: createAction(resumeRun),
            extend: createAction(extendStep),
            skip: createAction(skipStep),
            rewind: createAction(rewindStep),
            stop: createAction(stopRun),
            requestOpen: () =>
                set({ openRequestCount: get().openRequestCount + 1 }),
            markSummaryPresented: (presentedSessionId) =>
                set({ presentedSessionId }),
        };
    });
