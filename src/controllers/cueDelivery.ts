import { buildCueSchedule } from '@src/core/cues/buildCueSchedule';
import { MAX_CUE_NOTIFICATION_COUNT } from '@src/core/cues/cue';
import { MAX_REMINDER_NOTIFICATION_COUNT } from '@src/core/reminder/reminderNotifications';
import { isRunInProgress } from '@src/core/run/selectors';
import type { AppContext } from '@src/state/createAppContext';
import { addChangeListener } from '@src/state/addChangeListener';

import { attemptCall } from './attemptCall';
import { createAudioLoop } from './audioLoop';
import { createTimeout } from './createTimeout';
import { createCueNotifications } from './cueNotifications';
import { createCuePlayback } from './cuePlayback';
import { buildCueRequests } from './notificationContent';
import { createOngoingNotification } from './ongoingNotification';
import type { RunRecorder } from './runRecorder';

// iOS allows 64 pending notifications, and 1 is reserved for the ongoing one.
const MAX_SCHEDULED_COUNT = 63;
// The final tone and the call that follows it end within this time.
const FINISH_CUE_DURATION_MS = 2500;

export interface CueDelivery {
    playSuppressedCue: (cueId: string) => void;
    /** Resolves once `reminderCount` notifications can be scheduled. */
    reserveCapacity: (reminderCount: number) => Promise<void>;
    /** Resolves once the notifications and storage match the run. */
    waitUntilIdle: () => Promise<unknown>;
}

/** Passes one cue schedule to live playback and to scheduled notifications. */
export const startCueDelivery = (
    context: AppContext,
    recorder: RunRecorder,
): CueDelivery => {
    const { services, stores } = context;
    const loop = createAudioLoop(services, () => playback.processTick());
    const ongoing = createOngoingNotification(context);
    // On Android, timers also need the service of the ongoing notification.
    const canPlayLocked = (): boolean => loop.isPlaying() && ongoing.isShown();
    const notifications = createCueNotifications(services, canPlayLocked);
    const playback = createCuePlayback(context, notifications);
    const releaseTimeout = createTimeout(services.lifecycle);
    let reminderCount = MAX_REMINDER_NOTIFICATION_COUNT;

    const updateSchedule = (): void => {
        const { run } = stores.run.getState();
        if (!run) {
            return;
        }
        const { settings } = stores.settings.getState();
        const cues = buildCueSchedule(run, settings);
        const capacity =
            stores.permission.getState().permission === 'granted'
                ? Math.min(
                      MAX_CUE_NOTIFICATION_COUNT,
                      MAX_SCHEDULED_COUNT - reminderCount,
                  )
                : 0;
        playback.setCues(cues);
        notifications.setRequests(
            buildCueRequests(run, cues, settings, capacity),
            capacity,
        );
    };

    const refreshSchedule = (): void => {
        stores.run.getState().advance();
        updateSchedule();
    };

    const waitUntilIdle = (): Promise<unknown> =>
        Promise.all([
            notifications.waitUntilIdle(),
            ongoing.waitUntilIdle(),
            attemptCall(
                services,
                'recorder.waitUntilIdle',
                recorder.waitUntilIdle,
            ),
        ]);

    const releaseResources = async (): Promise<void> => {
        const { checkpoint } = stores.run.getState();
        if (!isRunInProgress(checkpoint)) {
            await notifications.clear();
        }
        await waitUntilIdle();
        // The OS may suspend the process once the service or the loop stops, so
        // they stop last, and together.
        if (stores.run.getState().checkpoint === checkpoint) {
            ongoing.clear();
            loop.stop();
        }
    };

    const handleCheckpoint = (): void => {
        const { run } = stores.run.getState();
        updateSchedule();
        ongoing.update();
        if (run?.state === 'running') {
            releaseTimeout.cancel();
            loop.start();
            return;
        }
        const delayMs =
            run?.state === 'finished'
                ? run.observedAt + FINISH_CUE_DURATION_MS - Date.now()
                : 0;
        releaseTimeout.start(
            () => void releaseResources(),
            Math.max(0, delayMs),
        );
    };

    addChangeListener(stores.run, 'checkpoint', handleCheckpoint);
    stores.settings.subscribe(refreshSchedule);
    addChangeListener(stores.permission, 'permission', () => {
        refreshSchedule();
        ongoing.update();
    });
    services.lifecycle.addForegroundListener(() => {
        playback.processTick();
        ongoing.update();
    });

    // An earlier process may have left notifications.
    void notifications.clear();
    handleCheckpoint();

    return {
        playSuppressedCue: playback.playSuppressedCue,
        reserveCapacity: (notificationCount) => {
            reminderCount = notificationCount;
            refreshSchedule();
            return notifications.waitUntilIdle();
        },
        waitUntilIdle,
    };
};
