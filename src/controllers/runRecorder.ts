import { createSerialQueue } from '@src/core/collections/createSerialQueue';
import type { Session } from '@src/core/history/schema';
import { buildSession, isSessionTooShort } from '@src/core/run/buildSession';
import { isRunInProgress } from '@src/core/run/selectors';
import type { AppContext } from '@src/state/createAppContext';
import { SAVE_FAILED_MESSAGE } from '@src/state/feedbackStore';
import { addChangeListener } from '@src/state/addChangeListener';
import type { RunSnapshot } from '@src/storage/createRepositories';

export interface RunRecorder {
    waitUntilIdle: () => Promise<unknown>;
}

/** Writes the snapshot at each checkpoint, and the session of an ended run. */
export const startRunRecorder = (
    { services, repositories, stores }: AppContext,
    restoredSessions: Session[],
): RunRecorder => {
    const queue = createSerialQueue();
    let hasSnapshotFailed = false;

    const buildSnapshot = (): RunSnapshot | null => {
        const { run } = stores.run.getState();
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

    const saveSessions = (sessions: Session[]): void => {
        if (sessions.length > 0) {
            const saving = stores.sessions.getState().saveSessions(sessions);
            void queue.enqueue(() => saving);
        }
    };

    const recordCheckpoint = (): void => {
        const { run } = stores.run.getState();
        if (!run) {
            return;
        }
        if (!isRunInProgress(run)) {
            const session = buildSession(run);
            saveSessions(isSessionTooShort(session) ? [] : [session]);
        }
        void queue.enqueue(writeSnapshot);
    };

    addChangeListener(stores.run, 'checkpoint', recordCheckpoint);
    addChangeListener(stores.sessions, 'unsavedSessions', () => {
        void queue.enqueue(writeSnapshot);
    });
    saveSessions(restoredSessions);
    recordCheckpoint();

    return { waitUntilIdle: queue.waitUntilIdle };
};
