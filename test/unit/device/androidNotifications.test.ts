import {
    AndroidForegroundServiceType,
    EventType,
} from 'react-native-notify-kit';

import { createAndroidNotifications } from '@src/services/device/androidNotifications';
import { createDeviceNotifier } from '@src/services/device/notifier';
import type { Notifier } from '@src/services/Notifier';

import {
    DENIED_PERMISSION,
    ENDED_CONTENT,
    PAUSED_CONTENT,
    RUNNING_CONTENT,
    USER_TEXT,
} from '../../fixtures/notifications';
import { advanceTime } from '../../helpers/time';
import * as library from './expoNotificationsMock';
import { spyOnNotifyKit } from './notifyKitSpies';

jest.mock('expo-notifications', () =>
    jest.requireActual('./expoNotificationsMock'),
);
// notify-kit reads the platform on import, and omits Android's options on iOS.
jest.mock('react-native-notify-kit', () => {
    jest.requireActual('react-native').Platform.OS = 'android';
    return jest.requireActual('react-native-notify-kit');
});

let spies: ReturnType<typeof spyOnNotifyKit>;
let notifier: Notifier;

const getNotification = () => spies.displayNatively.mock.lastCall[0];

/** Starts the task of the service, and returns a spy on its completion. */
const startServiceTask = () => {
    const onFinish = jest.fn();
    void spies.registerTask.mock.lastCall?.[0]({}).then(onFinish);
    return onFinish;
};

beforeEach(() => {
    spies = spyOnNotifyKit();
    notifier = createDeviceNotifier(createAndroidNotifications());
});

afterEach(() => jest.restoreAllMocks());

describe('the validated notification', () => {
    test('starts a media playback service and never alerts on an update', async () => {
        await notifier.showOngoing(RUNNING_CONTENT);

        expect(getNotification()).toMatchObject({
            id: 'ongoing',
            title: 'Kicks · Round 1/3',
            body: 'Next: Rest 0:20',
            android: {
                channelId: 'ongoing',
                smallIcon: 'notification_icon',
                asForegroundService: true,
                foregroundServiceTypes: [
                    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
                ],
                ongoing: true,
                autoCancel: false,
                onlyAlertOnce: true,
            },
        });
    });

    test('counts down to the deadline while the run is running', async () => {
        await notifier.showOngoing(RUNNING_CONTENT);

        expect(getNotification().android).toMatchObject({
            timestamp: RUNNING_CONTENT.endsAt,
            showChronometer: true,
            chronometerDirection: 'down',
        });
    });

    test('shows a fixed remaining time while the run is paused', async () => {
        await notifier.updateOngoing(PAUSED_CONTENT);

        expect(getNotification()).toMatchObject({
            body: 'Paused · 0:40 left · Next: Rest 0:20',
            android: { showChronometer: false },
        });
    });

    test('opens the app when pressed', async () => {
        await notifier.showOngoing(RUNNING_CONTENT);

        expect(getNotification().android.pressAction).toEqual({
            id: 'default',
            launchActivity: 'default',
        });
    });

    test.each([
        [RUNNING_CONTENT, 'pause', 'Pause'],
        [PAUSED_CONTENT, 'resume', 'Resume'],
    ])(
        'has buttons that launch no activity (case %#)',
        async (content, id, title) => {
            await notifier.showOngoing(content);

            expect(getNotification().android.actions).toEqual([
                { title, pressAction: { id } },
                { title: 'Next', pressAction: { id: 'next' } },
                { title: '+10s', pressAction: { id: 'extend' } },
            ]);
        },
    );

    test('has no buttons once the run has ended', async () => {
        await notifier.updateOngoing(ENDED_CONTENT);

        expect(getNotification().android.actions ?? []).toEqual([]);
    });

    test('escapes user text, which Android parses as HTML', async () => {
        await notifier.showOngoing({
            ...RUNNING_CONTENT,
            phase: USER_TEXT,
            next: USER_TEXT,
        });

        const expectedText = '&lt;b&gt;Kicks&lt;/b&gt; &amp; 100%s 돌려차기 🥋';
        expect(getNotification()).toMatchObject({
            title: expectedText,
            body: expectedText,
        });
    });
});

describe('the service', () => {
    test('starts without notification permission', async () => {
        library.getPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);

        await notifier.showOngoing(RUNNING_CONTENT);

        expect(spies.displayNatively).toHaveBeenCalledTimes(1);
    });

    test('keeps its task pending during the run', async () => {
        await notifier.showOngoing(RUNNING_CONTENT);
        const onFinish = startServiceTask();

        await advanceTime(60_000);

        expect(onFinish).not.toHaveBeenCalled();
    });

    test('stops with its notification and every pending task', async () => {
        await notifier.showOngoing(RUNNING_CONTENT);
        const finishSpies = [startServiceTask(), startServiceTask()];

        await notifier.clearOngoing();

        expect(finishSpies.map(({ mock }) => mock.calls.length)).toEqual([
            1, 1,
        ]);
        expect(spies.stopService).toHaveBeenCalledTimes(1);
        expect(spies.cancelDisplayed).toHaveBeenCalledWith('ongoing');
    });

    test('finishes a task that starts after the run has ended', async () => {
        await notifier.showOngoing(RUNNING_CONTENT);
        await notifier.clearOngoing();

        const onFinish = startServiceTask();
        await advanceTime(0);

        expect(onFinish).toHaveBeenCalled();
    });

    test('receives no stop request if it was never started', async () => {
        await notifier.clearOngoing();

        expect(spies.stopService).not.toHaveBeenCalled();
    });

    test('receives no stop request after Android refused to start it', async () => {
        spies.displayNatively.mockRejectedValue(new Error('Refused'));
        await expect(notifier.showOngoing(RUNNING_CONTENT)).rejects.toThrow(
            'Refused',
        );

        await notifier.clearOngoing();

        expect(spies.stopService).not.toHaveBeenCalled();
    });

    test('still stops after a failed update', async () => {
        await notifier.showOngoing(RUNNING_CONTENT);
        spies.displayNatively.mockRejectedValue(new Error('Failed'));
        await expect(notifier.updateOngoing(PAUSED_CONTENT)).rejects.toThrow(
            'Failed',
        );

        await notifier.clearOngoing();

        expect(spies.stopService).toHaveBeenCalledTimes(1);
    });
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    '%s',
    (method) => {
        test.each([
            ['PRESS', 'default', [{ type: 'open' }]],
            ['ACTION_PRESS', 'pause', [{ type: 'action', action: 'pause' }]],
            ['DELIVERED', 'default', []],
        ] as const)(
            'converts %s of %s to %j',
            async (typeName, id, expectedEvents) => {
                const listener = jest.fn();
                notifier.setListener(listener);

                await spies[method].mock.lastCall?.[0]({
                    type: EventType[typeName],
                    detail: { pressAction: { id } },
                });

                expect(listener.mock.calls.flat()).toEqual(expectedEvents);
            },
        );
    },
);
