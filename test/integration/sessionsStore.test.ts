import { addChangeListener } from '@src/state/addChangeListener';

import { buildSessionSeries, buildStoredSession } from '../fixtures/sessions';
import { createPhone, launchRuntime } from '../helpers/runtime';
import { START_TIME } from '../helpers/time';

const NEW_SESSION = buildStoredSession(new Date(START_TIME));

const launchWithSessions = async (sessionCount: number) => {
    const storedSessions = buildSessionSeries(
        sessionCount,
        START_TIME - 3_600_000,
    );
    const phone = createPhone({ sessions: [...storedSessions].reverse() });
    const { sessions: store } = await launchRuntime(phone);
    return { phone, store, storedSessions };
};

test('loading publishes the newest month first, and does linear work in total', async () => {
    const { store, storedSessions } = await launchWithSessions(10_000);
    const publishedCounts: number[] = [];
    addChangeListener(store, 'sessions', () =>
        publishedCounts.push(store.getState().sessions.length),
    );

    await store.getState().load();

    expect(publishedCounts[0]).toBe(
        storedSessions.filter(({ startedAt }) =>
            startedAt.startsWith('2027-01'),
        ).length,
    );
    expect(publishedCounts.reduce((sum, count) => sum + count)).toBeLessThan(
        3 * 10_000,
    );
    expect(store.getState().sessions.map(({ id }) => id)).toEqual(
        storedSessions.map(({ id }) => id),
    );
});

test('saving beside 10,000 sessions reads and writes one month', async () => {
    const { phone, store } = await launchWithSessions(10_000);
    phone.storage.readKeys = [];

    await store.getState().saveSessions([NEW_SESSION]);

    expect(phone.storage.readKeys).toEqual(['sessions.v1.2027-01']);
    expect(
        phone.storage.writtenKeys.filter((key) => key.startsWith('sessions')),
    ).toEqual(['sessions.v1.2027-01']);
});

test('a session saved while the months load is listed once, at the top', async () => {
    const { store, storedSessions } = await launchWithSessions(500);

    await Promise.all([
        store.getState().load(),
        store.getState().saveSessions([NEW_SESSION]),
    ]);

    expect(store.getState().sessions).toEqual([NEW_SESSION, ...storedSessions]);
});

test('a session whose write was rejected is kept for a retry and is not listed', async () => {
    const { phone, store } = await launchWithSessions(0);
    phone.storage.failingWrites = /^sessions/;

    await store.getState().saveSessions([NEW_SESSION]);

    expect(store.getState()).toMatchObject({
        sessions: [],
        unsavedSessions: [NEW_SESSION],
    });
});

test('saving never overwrites a month that cannot be read', async () => {
    const { phone, store } = await launchWithSessions(3);
    phone.storage.failingReads = /^sessions/;

    await store.getState().saveSessions([NEW_SESSION]);

    expect(phone.storage.listSessions()).toHaveLength(3);
});
