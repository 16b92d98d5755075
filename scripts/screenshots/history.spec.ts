import type { Page } from '@playwright/test';

import type { Session } from '@src/core/history/schema';

import { getButton, openTab, START_TIME } from '../../test/e2e/previewPage';
import { LONGEST_TEXTS_ROUTINE } from '../../test/fixtures/routines';
import {
    buildSessionSeries,
    buildStoredSession,
    groupSessionsByKey,
} from '../../test/fixtures/sessions';
import { captureState } from './captureState';

const SESSION = buildStoredSession(new Date(START_TIME - 3_600_000));
const DECEMBER_SESSION = buildStoredSession(new Date('2026-12-15T23:00:00Z'));
const LONGEST_SESSIONS = buildSessionSeries(400, START_TIME).map(
    (session): Session => ({
        ...session,
        routineName: LONGEST_TEXTS_ROUTINE.name,
        elapsedSec: 14_380,
        secondsByType: {
            warmup: 900,
            kicks: 4000,
            poomsae: 3000,
            sparring: 5,
            attack: 2000,
            defense: 2000,
            rest: 2475,
        },
        outcome: 'stopped',
    }),
);

const storeSessions = (
    sessions: Session[],
): { storedValues: Record<string, Session[]> } => ({
    storedValues: groupSessionsByKey(sessions),
});

const openHistory = (page: Page): Promise<void> => openTab(page, 'History');

captureState('history-empty', {}, openHistory);
captureState('history-one', storeSessions([SESSION]), openHistory);
captureState('history-filled', { query: '?sample' }, openHistory);
captureState('history-longest', storeSessions(LONGEST_SESSIONS), openHistory);

captureState('summary-from-history', storeSessions([SESSION]), async (page) => {
    await openHistory(page);
    await page.getByTestId('session-row').click();
});

captureState('history-delete', storeSessions([SESSION]), async (page) => {
    await openHistory(page);
    await getButton(page, /^Kicks, Today/).click({ delay: 800 });
});

captureState(
    'history-unreadable',
    storeSessions([SESSION, DECEMBER_SESSION]),
    async (page) => {
        await page.evaluate(() => {
            Storage.prototype.getItem = (key) => {
                if (key === 'sessions.v1.2027-01') {
                    throw new Error(`getItem rejected for key ${key}`);
                }
                return localStorage[key] as string;
            };
        });
        await openHistory(page);
    },
);
