import { createStore, type StoreApi } from 'zustand';

import { removeById, upsertById } from '@src/core/collections/recordsById';
import type { Session } from '@src/core/history/schema';
import { sortNewestFirst } from '@src/core/history/sortNewestFirst';
import { getSessionMonth } from '@src/storage/createSessionRepository';

import type { StoreContext } from './StoreContext';

export interface SessionsState {
    /** The loaded sessions, newest first. */
    sessions: Session[];
    /** After `failed`, `sessions` still holds every readable month. */
    status: 'idle' | 'loading' | 'ready' | 'failed';
    /** Sessions whose write is in progress or has failed. */
    unsavedSessions: Session[];
    hasSaveFailed: boolean;
    /** Loads every month, newest first. The launch does not call this. */
    load: () => Promise<void>;
    /** Saves `sessions` and retries every session that is still unsaved. */
    saveSessions: (sessions: Session[]) => Promise<void>;
    deleteSession: (session: Session) => Promise<boolean>;
}

export const createSessionsStore = ({
    services,
    repositories,
    attemptSave,
}: StoreContext): StoreApi<SessionsState> =>
    createStore((set, get) => {
        // Each month is sorted once, so publishing is only a concatenation.
        const sessionsByMonth = new Map<string, Session[]>();

        const setMonth = (month: string, sessions: Session[]): void =>
            void sessionsByMonth.set(month, sortNewestFirst(sessions));

        const publishSessions = (): void =>
            set({
                sessions: [...sessionsByMonth.keys()]
                    .sort()
                    .reverse()
                    .flatMap((month) => sessionsByMonth.get(month) ?? []),
            });

        /** Resolves with false when any month was unreadable. */
        const loadMonths = async (months: string[]): Promise<boolean> => {
            let isComplete = true;
            for (const [index, month] of months.entries()) {
                try {
                    const storedMonth = repositories.sessions.getMonth(month);
                    setMonth(month, await storedMonth.load());
                } catch (error) {
                    services.logError(
                        `Loading the sessions of ${month} failed`,
                        error,
                    );
                    isComplete = false;
                }
                // Publishing after 1, 2, 4, ... months keeps the total work linear.
                if (Number.isInteger(Math.log2(index + 1))) {
                    publishSessions();
                }
            }
            publishSessions();
            return isComplete;
        };

        /** Applies `transform` to the month of `session`, and ends its retries. */
        const writeSession = (
            session: Session,
            transform: (sessions: Session[]) => Session[],
        ): Promise<boolean> =>
            attemptSave(async () => {
                const month = getSessionMonth(session);
                const storedMonth = repositories.sessions.getMonth(month);
                setMonth(month, await storedMonth.update(transform));
                publishSessions();
                set({
                    unsavedSessions: removeById(
                        get().unsavedSessions,
                        session.id,
                    ),
                });
            });

        const saveSession = async (session: Session): Promise<void> => {
            // The upsert records a run once, however often it is retried.
            const isSaved = await writeSession(session, (stored) =>
                upsertById(stored, session),
            );
            if (!isSaved) {
                set({ hasSaveFailed: true });
            }
        };

        return {
            sessions: [],
            status: 'idle',
            unsavedSessions: [],
            hasSaveFailed: false,
            load: async () => {
                set({ status: 'loading' });
                try {
                    const months = await repositories.sessions.listMonths();
                    const isComplete = await loadMonths(months);
                    set({ status: isComplete ? 'ready' : 'failed' });
                } catch (error) {
                    services.logError(
                        'Listing the session months failed',
                        error,
                    );
                    set({ status: 'failed' });
                }
            },
            saveSessions: async (sessions) => {
                const unsavedSessions = sessions.reduce(
                    upsertById,
                    get().unsavedSessions,
                );
                set({ unsavedSessions, hasSaveFailed: false });
                await Promise.all(unsavedSessions.map(saveSession));
            },
            deleteSession: (session) =>
                writeSession(session, (stored) =>
                    removeById(stored, session.id),
                ),
        };
    });
