import { fireEvent, screen } from '@testing-library/react-native';

import type { Session } from '@src/core/history/schema';

import { KICKS } from '../../fixtures/routines';
import {
    buildSessionSeries,
    buildStoredSession,
} from '../../fixtures/sessions';
import {
    launchApp,
    performAction,
    pressButton,
    renderApp,
    waitForSeconds,
} from '../../helpers/app';
import { createPhone } from '../../helpers/runtime';
import { START_TIME } from '../../helpers/time';
import { startOnTimer } from '../../helpers/timer';

const JANUARY_KEY = 'sessions.v1.2027-01';

const buildNamedSession = (routineName: string, localTime: string) =>
    buildStoredSession(new Date(localTime), { routineName });

const TODAY = buildNamedSession('Morning', '2027-01-13T07:05');
const YESTERDAY = buildNamedSession('Evening', '2027-01-12T19:10');
const DECEMBER = buildNamedSession('Grading', '2026-12-15T18:00');

const openHistory = async (sessions: Session[]) => {
    const phone = await launchApp({ sessions });
    await pressButton('History');
    return phone;
};

/** Launches with `DECEMBER` stored and `text` as the value of January. */
const openHistoryWithJanuaryText = async (text: string) => {
    const phone = createPhone({ sessions: [DECEMBER] });
    phone.storage.values.set(JANUARY_KEY, text);
    await renderApp(phone);
    await pressButton('History');
    return phone;
};

const listRowLabels = (): string[] =>
    screen
        .queryAllByTestId('session-row')
        .map(({ props }) => props.accessibilityLabel);

const listRowNames = () => listRowLabels().map((label) => label.split(',')[0]);

const longPressRow = (label: RegExp) =>
    performAction(() => fireEvent(screen.getByLabelText(label), 'longPress'));

describe('the list', () => {
    test('an empty history says so and leads to the routines', async () => {
        await openHistory([]);
        expect(screen.getByText('No sessions yet.')).toBeVisible();

        await pressButton('Choose a routine');

        expect(screen.getByLabelText('Start Basic class')).toBeVisible();
    });

    test('a run finished after one skip appears with its outcome and total', async () => {
        await startOnTimer(KICKS);
        await waitForSeconds(10);
        await pressButton('Next');
        await waitForSeconds(140);
        await pressButton('Done');

        await pressButton('History');

        expect(listRowLabels()).toEqual([
            'Kicks, Today, 6:30 PM, Finished, 2:30',
        ]);
    });

    test('a run recorded after History was opened is added at the top', async () => {
        await openHistory([TODAY]);
        await pressButton('Routines');
        await pressButton('Start Basic class');
        await waitForSeconds(11);
        await pressButton('Stop');
        await pressButton('Stop now');
        await pressButton('Done');

        await pressButton('History');

        expect(listRowNames()).toEqual(['Basic class', 'Morning']);
    });

    test('sessions are listed newest first under their months', async () => {
        await openHistory([YESTERDAY, DECEMBER, TODAY]);

        expect(listRowLabels()).toEqual([
            'Morning, Today, 7:05 AM, Finished, 3:00',
            'Evening, Yesterday, 7:10 PM, Finished, 3:00',
            'Grading, Tue 15, 6:00 PM, Finished, 3:00',
        ]);
        expect(screen.getByText('January')).toBeVisible();
        expect(screen.getByText('December 2026')).toBeVisible();
    });

    test('a session is grouped by its local month, not by its storage key', async () => {
        await openHistory([
            DECEMBER,
            buildNamedSession('Late', '2026-12-31T22:00'),
        ]);

        expect(screen.getAllByText('December 2026')).toHaveLength(1);
        expect(screen.queryByText('January')).toBeNull();
    });

    test('a row opens its Summary', async () => {
        await openHistory([TODAY, YESTERDAY]);

        await pressButton(/^Evening,/);

        expect(screen.getByText('Tue, Jan 12 · 7:10 PM')).toBeVisible();
    });

    test('10,000 sessions mount a bounded number of rows', async () => {
        await openHistory(buildSessionSeries(10_000, START_TIME));

        await waitForSeconds(2);

        expect(listRowLabels().length).toBeGreaterThan(0);
        expect(listRowLabels().length).toBeLessThan(100);
    });
});

describe('the week card', () => {
    test('shows the time, the session count and the streak', async () => {
        await openHistory([
            TODAY,
            YESTERDAY,
            buildNamedSession('Earlier', '2027-01-05T18:00'),
        ]);

        expect(screen.getByLabelText('This week: 6 min')).toBeVisible();
        expect(screen.getByLabelText('Sessions: 2')).toBeVisible();
        expect(screen.getByLabelText('Streak: 2 weeks')).toBeVisible();
    });

    test('describes its bars to a screen reader', async () => {
        await openHistory([TODAY]);

        expect(screen.getByRole('img')).toHaveAccessibleName(
            'Training by day. Wednesday, 3 min: Kicks, Rest.',
        );
    });

    test('starts over when the app returns in the next week', async () => {
        const phone = await openHistory([TODAY]);

        await performAction(() => phone.lock());
        jest.setSystemTime(new Date('2027-01-18T09:00'));
        await performAction(() => phone.unlock());

        expect(screen.getByLabelText('Sessions: 0')).toBeVisible();
        expect(screen.getByText('Wed 13, 7:05 AM · Finished')).toBeVisible();
    });
});

test('Today becomes Yesterday at midnight while History is open', async () => {
    await openHistory([TODAY]);

    await waitForSeconds(5.5 * 3600);

    expect(screen.getByText('Yesterday, 7:05 AM · Finished')).toBeVisible();
});

test('changed calendar preferences apply on return to the foreground', async () => {
    const phone = await openHistory([
        buildNamedSession('Sunday', '2027-01-10T18:00'),
    ]);

    await performAction(() => phone.lock());
    phone.calendar = { firstWeekday: 1, uses24HourClock: true };
    await performAction(() => phone.unlock());

    expect(screen.getByLabelText('Sessions: 1')).toBeVisible();
    expect(screen.getByText('Sun 10, 18:00 · Finished')).toBeVisible();
});

describe('deleting', () => {
    test('a long press deletes the session after confirmation', async () => {
        const phone = await openHistory([TODAY, YESTERDAY]);

        await longPressRow(/^Morning,/);
        await pressButton('Delete');

        expect(listRowNames()).toEqual(['Evening']);
        expect(phone.storage.listSessions()).toEqual([YESTERDAY]);
    });

    test('Cancel keeps the session', async () => {
        const phone = await openHistory([TODAY]);

        await longPressRow(/^Morning,/);
        await pressButton('Cancel');

        expect(phone.storage.listSessions()).toEqual([TODAY]);
    });

    test('a screen reader action deletes the session', async () => {
        await openHistory([TODAY]);

        await performAction(() =>
            fireEvent(
                screen.getByLabelText(/^Morning,/),
                'accessibilityAction',
                {
                    nativeEvent: { actionName: 'delete' },
                },
            ),
        );
        await pressButton('Delete');

        expect(screen.getByText('No sessions yet.')).toBeVisible();
    });

    test('deleting on the Summary returns to the updated list', async () => {
        await openHistory([TODAY, YESTERDAY]);
        await pressButton(/^Morning,/);

        await pressButton('Delete session');
        await pressButton('Delete');

        expect(listRowNames()).toEqual(['Evening']);
    });

    test('a rejected write keeps the row and says so', async () => {
        const phone = await openHistory([TODAY]);
        phone.storage.failingWrites = /^sessions/;

        await longPressRow(/^Morning,/);
        await pressButton('Delete');

        expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
        expect(listRowNames()).toEqual(['Morning']);
    });
});

describe('reading', () => {
    test('no session is read before History is opened', async () => {
        const phone = await launchApp({ sessions: [TODAY] });

        expect(phone.storage.readKeys).not.toContain(JANUARY_KEY);
    });

    test('a pending read shows a spinner, not the empty state', async () => {
        const phone = await launchApp({ sessions: [TODAY] });
        phone.storage.getAllKeys = () => new Promise(() => {});

        await pressButton('History');

        expect(screen.getByLabelText('Loading history')).toBeVisible();
        expect(screen.queryByText('No sessions yet.')).toBeNull();
    });

    test('an unreadable month leaves the others listed, and Retry loads it', async () => {
        const phone = await launchApp({ sessions: [TODAY, DECEMBER] });
        phone.storage.failingReads = /2027-01/;
        await pressButton('History');
        expect(screen.getByText("Couldn't load some sessions")).toBeVisible();
        expect(listRowNames()).toEqual(['Grading']);

        phone.storage.failingReads = null;
        await pressButton('Retry');

        expect(screen.queryByLabelText('Retry')).toBeNull();
        expect(listRowNames()).toEqual(['Morning', 'Grading']);
    });

    test('a failed key listing is not shown as an empty history', async () => {
        const phone = await launchApp({ sessions: [TODAY] });
        phone.storage.getAllKeys = () =>
            Promise.reject(new Error('getAllKeys rejected'));

        await pressButton('History');

        expect(screen.getByText("Couldn't load your history")).toBeVisible();
        expect(screen.queryByText('No sessions yet.')).toBeNull();
    });

    test.each([
        {
            fault: 'truncated',
            text: JSON.stringify([TODAY]).slice(0, -20),
            expectedNames: ['Grading'],
        },
        {
            fault: 'partly invalid',
            text: JSON.stringify([TODAY, { ...YESTERDAY, startedAt: 'never' }]),
            expectedNames: ['Morning', 'Grading'],
        },
    ])(
        'a $fault month is reported and backed up, and valid sessions load',
        async ({ text, expectedNames }) => {
            const phone = await openHistoryWithJanuaryText(text);
            expect(screen.getByText('Some data was damaged')).toBeVisible();
            await pressButton('OK');

            const keysWithText = [...phone.storage.values]
                .filter(([, value]) => value === text)
                .map(([key]) => key);
            expect(keysWithText).toEqual([
                JANUARY_KEY,
                expect.stringMatching(/^backup\./),
            ]);
            expect(listRowNames()).toEqual(expectedNames);
        },
    );
});
