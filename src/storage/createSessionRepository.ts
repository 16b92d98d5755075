import { sessionSchema, type Session } from '@src/core/history/schema';

import {
    createStoredValue,
    type StorageContext,
    type StoredValue,
} from './createStoredValue';
import { createListDecoder } from './decoders';

// One key per month, because Android cannot read a value above about 2 MB.
const KEY_PREFIX = 'sessions.v1.';

export interface SessionRepository {
    /** Lists the stored months as `YYYY-MM`, newest first. */
    listMonths: () => Promise<string[]>;
    getMonth: (month: string) => StoredValue<Session[]>;
}

/** Returns the UTC month of `startedAt` as `YYYY-MM`. */
export const getSessionMonth = ({ startedAt }: Session): string =>
    new Date(startedAt).toISOString().slice(0, 7);

export const createSessionRepository = (
    context: StorageContext,
): SessionRepository => {
    const decoder = createListDecoder(sessionSchema);
    const months = new Map<string, StoredValue<Session[]>>();
    return {
        listMonths: async () =>
            (await context.storage.getAllKeys())
                .filter((key) => key.startsWith(KEY_PREFIX))
                .map((key) => key.slice(KEY_PREFIX.length))
                .sort()
                .reverse(),
        getMonth: (month) => {
            const storedMonth =
                months.get(month) ??
                createStoredValue(context, KEY_PREFIX + month, decoder);
            months.set(month, storedMonth);
            return storedMonth;
        },
    };
};
