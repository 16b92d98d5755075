import { getRemainingSec } from '@src/core/run/selectors';

import type { FakePhone } from '../../fakes/FakePhone';
import { MAX_REMINDERS } from '../../fixtures/reminders';
import {
    buildPhase,
    buildRoutine,
    KICKS,
    LARGEST_ROUTINE,
} from '../../fixtures/routines';
import { getTimeAt } from '../../helpers/run';
import { launchRuntime } from '../../helpers/runtime';
import { START_TIME } from '../../helpers/time';
import { advanceSeconds, startTraining } from '../../helpers/training';

const listPendingSeconds = (phone: FakePhone) =>
    phone.notifications
        .listPending('cue')
        .map(({ trigger }) =>
            'fireAt' in trigger ? (trigger.fireAt - START_TIME) / 1000 : NaN,
        )
        .sort((first, second) => first - second);

describe('the scheduled window', () => {
    test("it holds the current step's warnings, the transitions and the finish", async () => {
        const { phone } = await startTraining(KICKS);

        expect(listPendingSeconds(phone)).toEqual([
            37, 38, 39, 40, 60, 100, 120, 160, 180,
        ]);
    });

    test.each([
        ['extend', [47, 48, 49, 50, 70, 110, 130, 170, 190]],
        ['skip', [17, 18, 19, 20, 60, 80, 120, 140]],
        ['stop', []],
    ] as const)('%s replaces it', async (control, expectedSeconds) => {
        const { phone, controls } = await startTraining(KICKS);

        controls[control]();
        await advanceSeconds(1);

        expect(listPendingSeconds(phone)).toEqual(expectedSeconds);
    });

    test('it is refilled to 30 at a transition', async () => {
        const { phone } = await startTraining(LARGEST_ROUTINE);

        await advanceSeconds(40);

        expect(listPendingSeconds(phone)).toHaveLength(30);
    });

    test('only its last notification asks to open the app', async () => {
        const { phone } = await startTraining(LARGEST_ROUTINE);
        await advanceSeconds(120);

        const requests = phone.notifications
            .listPending('cue')
            .filter(({ body }) => body.includes('Open Sijak'));

        expect(requests.map(({ trigger }) => trigger)).toEqual([
            { fireAt: getTimeAt(listPendingSeconds(phone).at(-1)!) },
        ]);
    });

    test('it shrinks before reminders that are added mid-run are scheduled', async () => {
        const { phone, stores } = await startTraining(LARGEST_ROUTINE);
        phone.notifierBehavior.getLatencyMs = (method) =>
            method === 'cancel' ? 500 : 0;

        await Promise.all(
            MAX_REMINDERS.map(stores.reminders.getState().saveReminder),
        );
        await advanceSeconds(10);

        expect(phone.notifications.maxPendingCount).toBeLessThan(64);
        expect(listPendingSeconds(phone)).toHaveLength(21);
    });

    test('it follows a change of the sound setting', async () => {
        const { phone, stores } = await startTraining(KICKS);

        await stores.settings
            .getState()
            .updateSettings(() => ({ sound: false }));
        await advanceSeconds(1);

        expect(
            phone.notifications.listPending('cue').map(({ sound }) => sound),
        ).toEqual(
            Array(9).fill(
                expect.objectContaining({
                    hasSound: false,
                    hasVibration: true,
                }),
            ),
        );
    });

    test('it is empty with sounds and vibration off', async () => {
        const { phone } = await startTraining(KICKS, {
            settings: { sound: false, vibration: false },
        });

        expect(listPendingSeconds(phone)).toEqual([]);
    });

    test('it is filled once the permission is granted mid-run', async () => {
        const { phone, stores } = await startTraining(KICKS, {
            permission: 'undetermined',
        });

        await stores.permission.getState().requestPermission();
        await advanceSeconds(1);

        expect(listPendingSeconds(phone)).toHaveLength(9);
    });
});

describe('the ongoing notification', () => {
    test('it shows the phase, the time and the next phase after each transition', async () => {
        const { phone } = await startTraining(KICKS);

        phone.lock();
        await advanceSeconds(45);

        expect(phone.notifications.ongoing).toEqual({
            state: 'running',
            phase: 'Rest · Round 1/3',
            remainingSec: 20,
            endsAt: getTimeAt(60),
            next: 'Next: Kicks 0:40',
        });
    });

    test('it is posted again with the current time on entering the background', async () => {
        const { phone } = await startTraining(KICKS);
        await advanceSeconds(12);

        phone.lock();
        await advanceSeconds(0);

        expect(phone.notifications.ongoing?.remainingSec).toBe(28);
    });

    test('it shows a label as typed', async () => {
        const label = '<b>돌려차기</b> %s 🥋';
        const { phone } = await startTraining(
            buildRoutine('Text', [buildPhase('kicks', 30, { label })]),
        );

        expect(phone.notifications.ongoing?.phase).toBe(`Kicks · ${label}`);
    });

    test.each([
        [['pause'], { state: 'paused', remainingSec: 30, endsAt: null }],
        [
            ['pause', 'resume'],
            { state: 'running', remainingSec: 30, endsAt: getTimeAt(45) },
        ],
        [['next'], { phase: 'Rest · Round 1/3', remainingSec: 20 }],
        [['extend'], { remainingSec: 40, endsAt: getTimeAt(50) }],
    ] as const)(
        'its actions %j control the run',
        async (actions, expectedContent) => {
            const { phone } = await startTraining(KICKS);
            phone.lock();
            await advanceSeconds(10);

            for (const action of actions) {
                phone.notifier.emit({ type: 'action', action });
                await advanceSeconds(5);
            }

            expect(phone.notifications.ongoing).toMatchObject(expectedContent);
        },
    );

    test('an action that launches the process waits for the stored run', async () => {
        const { phone } = await startTraining(KICKS);
        await advanceSeconds(10);
        phone.killProcess();

        const launch = launchRuntime(phone);
        phone.notifier.emit({ type: 'action', action: 'extend' });
        const stores = await launch;

        expect(getRemainingSec(stores.run.getState().run!)).toBe(40);
    });
});
