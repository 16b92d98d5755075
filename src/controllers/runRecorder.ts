import type { Session } from '@src/core/history/schema';
import { buildSession, isSessionTooShort } from '@src/core/run/buildSession';
import { isRunInProgress } from '@src/core/run/selectors';
import { addChangeListener } from '@src/state/addChangeListener';
import type { AppContext } from '@src/state/createAppContext';
import { SAVE_FAILED_MESSAGE } from '@src/state/feedbackStore';
import type { RunSnapshot } from '@src/storage/createRepositories';

export interface RunRecorder {
    waitUntilIdle: () => Promise<void>;
}

/**
 * Restores `launchSnapshot`, then writes the snapshot at each checkpoint and
 * the session of each run that ends.
 */
export const startRunRecorder = (
    { services, repositories, stores }: AppContext,
    launchSnapshot: RunSnapshot | null,
): RunRecorder => {
    // Separate promises, so a session write that hangs delays no snapshot.
    let latestSessionWrite = Promise.resolve();
    let latestSnapshotWrite = Promise.resolve();
    let hasSnapshotFailed = false;

    const buildSnapshot = (stored: RunSnapshot | null): RunSnapshot | null => {
        const run = stores.run.getState().run ?? stored;
        const { unsavedSessions } = stores.sessions.getState();
        return run && (isRunInProgress(run) || unsavedSessions.length > 0)
            ? { ...run, unsavedSessions }
            : null;
    };

    const writeSnapshot = async (): Promise<void> => {
        try {
            await repositories.runSnapshot.update(buildSnapshot);
            hasSnapshotFailed = false;
        } catch (error) {
            services.logError('Writing the run snapshot failed', error);
            // One toast per series of failures, not one per transition.
            if (!hasSnapshotFailed) {
                stores.feedback
                    .getState()
                    .showToast({ message: SAVE_FAILED_MESSAGE });
            }
            hasSnapshotFailed = true;
        }
    };

    const saveSnapshot = (): void => {
        latestSnapshotWrite = writeSnapshot();
    };

    // At the next launch, a stale snapshot would resume a stopped run.
    const retrySnapshot = (): void => {
        if (hasSnapshotFailed) {
            saveSnapshot();
        }
    };

    const saveSessions = (sessions: Session[]): void => {
        if (sessions.length > 0) {
            latestSessionWrite = stores.sessions
                .getState()
                .saveSessions(sessions);
        }
    };

    const recordCheckpoint = (): void => {
        const { run } = stores.run.getState();
        if (run && !isRunInProgress(run)) {
            const session = buildSession(run);
            saveSessions(isSessionTooShort(session) ? [] : [session]);
        }
        saveSnapshot();
    };

    const restoreSnapshot = ({
        unsavedSessions,
        ...run
    }: RunSnapshot): void => {
        saveSessions(unsavedSessions);
        // Any other run was recorded, and its session may be deleted by now.
        if (
            isRunInProgress(run) ||
            unsavedSessions.some(({ id }) => id === run.sessionId)
        ) {
            stores.run.getState().restore(run);
        }
    };

    addChangeListener(stores.run, 'checkpoint', recordCheckpoint);
    // Each saved or deleted session replaces this array.
    addChangeListener(stores.sessions, 'unsavedSessions', saveSnapshot);
    services.lifecycle.addForegroundListener(retrySnapshot);
    if (launchSnapshot) {
        restoreSnapshot(launchSnapshot);
    }

    return {
        waitUntilIdle: async () => {
            // In this order, because a session write starts a snapshot write.
            await latestSessionWrite;
            await latestSnapshotWrite;
        },
    };
};
