import type { Session } from './schema';

export const sortNewestFirst = (sessions: Session[]): Session[] =>
    sessions
        .map((session) => ({ session, time: Date.parse(session.startedAt) }))
        .sort((first, second) => second.time - first.time)
        .map(({ session }) => session);
