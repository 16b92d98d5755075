import { MAX_CUE_LATENESS_MS, type Cue } from '@src/core/cues/cue';
import { getCountdownStartTime } from '@src/core/run/selectors';
import { signalTone } from '@src/services/signalTone';
import type { AppContext } from '@src/state/createAppContext';

import { attemptCall } from './attemptCall';
import { HANDOVER_LEAD_MS, type CueNotifications } from './cueNotifications';
import { createTimeout } from './createTimeout';

export interface CuePlayback {
    setCues: (cues: Cue[]) => void;
    /** Advances the run and plays the live cues that are due. Idempotent. */
    processTick: () => void;
    /** Plays a cue whose notification fired in the foreground, unpresented. */
    playSuppressedCue: (cueId: string) => void;
}

export const createCuePlayback = (
    { services, stores }: AppContext,
    notifications: CueNotifications,
): CuePlayback => {
    const { lifecycle, speech } = services;
    const timeout = createTimeout(lifecycle);
    /** The due time of each recently delivered cue, by id. */
    const deliveredCues = new Map<string, number>();
    let cues: Cue[] = [];
    let foregroundSince = lifecycle.isForeground() ? -Infinity : Infinity;

    lifecycle.addForegroundListener((isForeground) => {
        foregroundSince = isForeground ? Date.now() : Infinity;
    });

    // Speech belongs to one countdown, so only an extension lets it continue.
    stores.run.subscribe(({ checkpoint }, { checkpoint: previous }) => {
        if (
            checkpoint &&
            previous &&
            getCountdownStartTime(checkpoint) !==
                getCountdownStartTime(previous)
        ) {
            void attemptCall(services, 'speech.stop', speech.stop);
        }
    });

    const playCue = (cue: Cue, now: number): void => {
        if (
            deliveredCues.has(cue.id) ||
            now - cue.dueAt > MAX_CUE_LATENESS_MS
        ) {
            return;
        }
        deliveredCues.set(cue.id, cue.dueAt);
        if (cue.kind === 'tone') {
            signalTone(services, cue.tone, stores.settings.getState().settings);
        } else {
            void attemptCall(services, 'speech.speak', () =>
                speech.speak(cue.utterance),
            );
        }
    };

    // A notification that fires in the foreground is silent, so the app plays
    // that cue even if its cancellation has not resolved.
    const isLive = (cue: Cue): boolean =>
        !notifications.hasNotification(cue.id) || foregroundSince < cue.dueAt;

    const startNextTimeout = (now: number): void => {
        const nextCue = cues.find(({ dueAt }) => dueAt > now);
        if (!nextCue) {
            timeout.cancel();
            return;
        }
        const nextHandoverCue = cues.find(
            ({ dueAt }) => dueAt - HANDOVER_LEAD_MS > now,
        );
        const handoverAt =
            (nextHandoverCue?.dueAt ?? Infinity) - HANDOVER_LEAD_MS;
        timeout.start(
            processTick,
            Math.min(nextCue.dueAt, handoverAt) - Date.now(),
        );
    };

    const playDueCues = (): void => {
        // A running run's own time, so that a cue never precedes its transition.
        const { run } = stores.run.getState();
        const now = run?.state === 'running' ? run.observedAt : Date.now();
        for (const [id, dueAt] of deliveredCues) {
            if (now - dueAt > MAX_CUE_LATENESS_MS) {
                deliveredCues.delete(id);
            }
        }
        for (const cue of cues) {
            if (cue.dueAt > now) {
                break;
            }
            if (isLive(cue)) {
                playCue(cue, now);
            }
        }
        startNextTimeout(now);
    };

    const processTick = (): void => {
        // At a transition, `advance` calls `setCues` before it returns.
        stores.run.getState().advance();
        playDueCues();
        notifications.reconcileRequests();
    };

    return {
        setCues: (newCues) => {
            cues = newCues;
            playDueCues();
        },
        processTick,
        playSuppressedCue: (cueId) => {
            const cue = cues.find(({ id }) => id === cueId);
            if (cue) {
                playCue(cue, Date.now());
            }
        },
    };
};
