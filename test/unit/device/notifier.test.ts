import { createIosNotifications } from '@src/services/device/iosNotifications';
import { createDeviceNotifier } from '@src/services/device/notifier';

import {
    CUE_REQUEST,
    DENIED_PERMISSION,
    GRANTED_PERMISSION,
    REMINDER_REQUEST,
    USER_TEXT,
} from '../../fixtures/notifications';
import { START_TIME } from '../../helpers/time';
import * as library from './expoNotificationsMock';

jest.mock('expo-notifications', () =>
    jest.requireActual('./expoNotificationsMock'),
);

const notifier = createDeviceNotifier(createIosNotifications());

const getScheduledRequest = () =>
    library.scheduleNotificationAsync.mock.lastCall[0];

beforeEach(() => {
    jest.resetAllMocks();
    library.getPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
});

describe('schedule', () => {
    test('a cue is time-sensitive and plays the file of its tone', async () => {
        expect(await notifier.schedule(CUE_REQUEST)).toEqual({ ok: true });

        expect(getScheduledRequest()).toMatchObject({
            identifier: CUE_REQUEST.id,
            content: { sound: 'rest.wav', interruptionLevel: 'timeSensitive' },
        });
    });

    test('a vibration-only cue plays the silent file', async () => {
        await notifier.schedule({
            ...CUE_REQUEST,
            sound: { tone: 'rest', hasSound: false, hasVibration: true },
        });

        expect(getScheduledRequest().content.sound).toBe('silence.wav');
    });

    test('a reminder repeats weekly with the default sound', async () => {
        await notifier.schedule(REMINDER_REQUEST);

        const { id, title, body } = REMINDER_REQUEST;
        expect(getScheduledRequest()).toEqual({
            identifier: id,
            content: { title, body, sound: true },
            trigger: { type: 'weekly', weekday: 2, hour: 18, minute: 30 },
        });
    });

    test('user text is passed unchanged', async () => {
        const text = { title: USER_TEXT, body: USER_TEXT };

        await notifier.schedule({ ...CUE_REQUEST, ...text });

        expect(getScheduledRequest().content).toMatchObject(text);
    });

    test('nothing is scheduled without permission', async () => {
        library.getPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);

        expect(await notifier.schedule(CUE_REQUEST)).toEqual({ ok: false });
        expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
    });

    test('nothing is scheduled for a time that is not in the future', async () => {
        const request = { ...CUE_REQUEST, trigger: { fireAt: START_TIME } };

        expect(await notifier.schedule(request)).toEqual({ ok: false });
        expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
    });
});

describe('cancellation', () => {
    test('cancel removes the pending notification with that id', async () => {
        await notifier.cancel('cue:1');

        expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([
            ['cue:1'],
        ]);
    });

    test('cancelAll removes the pending and presented notifications of one group only', async () => {
        library.getAllScheduledNotificationsAsync.mockResolvedValue(
            ['cue:2', 'reminder:1'].map((identifier) => ({ identifier })),
        );
        library.getPresentedNotificationsAsync.mockResolvedValue(
            ['cue:1', 'reminder:2', 'ongoing'].map((identifier) => ({
                request: { identifier },
            })),
        );

        await notifier.cancelAll('cue');

        expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([
            ['cue:2'],
        ]);
        expect(library.dismissNotificationAsync.mock.calls).toEqual([
            ['cue:1'],
        ]);
    });

    test('cancelAll leaves the kept ids', async () => {
        library.getAllScheduledNotificationsAsync.mockResolvedValue(
            ['reminder:1', 'reminder:2'].map((identifier) => ({ identifier })),
        );
        library.getPresentedNotificationsAsync.mockResolvedValue([]);

        await notifier.cancelAll('reminder', ['reminder:1']);

        expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([
            ['reminder:2'],
        ]);
    });
});

describe('permission', () => {
    test.each([
        ['granted', true, 'granted'],
        ['undetermined', true, 'undetermined'],
        ['denied', true, 'undetermined'],
        ['denied', false, 'denied'],
    ])(
        'status %s with canAskAgain %s is %s',
        async (status, canAskAgain, expectedPermission) => {
            library.getPermissionsAsync.mockResolvedValue({
                status,
                canAskAgain,
            });

            expect(await notifier.getPermission()).toBe(expectedPermission);
        },
    );

    test('the request covers alerts and sounds, and no badge', async () => {
        library.requestPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);

        expect(await notifier.requestPermission()).toBe('granted');
        expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
            ios: { allowAlert: true, allowSound: true },
        });
    });
});
