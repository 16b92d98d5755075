import { createStore, type StoreApi } from 'zustand';

import { removeById, upsertById } from '@src/core/collections/recordsById';
import type { Session } from '@src/core/history/schema';
import { getSessionMonth } from '@src/storage/createSessionRepository';

import type { StoreContext } from './StoreContext';

export interface SessionsState {
    /** The loaded sessions by UTC month (`YYYY-MM`), in no particular order. */
    sessionsByMonth: Record<string, Session[]>;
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
        const setMonth = (month: string, sessions: Session[]): void =>
            set({
                sessionsByMonth: {
                    ...get().sessionsByMonth,
                    [month]: sessions,
                },
            });

        const saveMonthOf = (
            session: Session,
            transform: (sessions: Session[]) => Session[],
        ): Promise<boolean> =>
            attemptSave(async () => {
                const month = getSessionMonth(session);
                const storedMonth = repositories.sessions.getMonth(month);
                setMonth(month, await storedMonth.update(transform));
            });

        const saveSession = async (session: Session): Promise<void> => {
            // The upsert records a run once, however often it is retried.
            const isSaved = await saveMonthOf(session, (stored) =>
                upsertById(stored, session),
            );
            set(
                isSaved
                    ? {
                          unsavedSessions: removeById(
                              get().unsavedSessions,
                              session.id,
                          ),
                      }
                    : { hasSaveFailed: true },
            );
        };

        return {
            sessionsByMonth: {},
            status: 'idle',
            unsavedSessions: [],
            hasSaveFailed: false,
            load: async () => {
                set({ status: 'loading' });
                try {
                    for (const month of await repositories.sessions.listMonths()) {
                        const storedMonth =
                            repositories.sessions.getMonth(month);
                        setMonth(month, await storedMonth.load());
                    }
                    set({ status: 'ready' });
                } catch (error) {
                    services.logError('Loading the sessions failed', error);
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
                saveMonthOf(session, (stored) =>
                    removeById(stored, session.id),
                ),
        };
    });
