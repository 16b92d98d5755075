import { TONES } from '@src/core/cues/cue';
import { getChannel } from '@src/services/device/androidChannels';
import { createAndroidNotifications } from '@src/services/device/androidNotifications';
import { createDeviceNotifier } from '@src/services/device/notifier';

import {
    CUE_REQUEST,
    GRANTED_PERMISSION,
    REMINDER_REQUEST,
    RUNNING_CONTENT,
} from '../../fixtures/notifications';
import { START_TIME } from '../../helpers/time';
import * as library from './expoNotificationsMock';
import { spyOnNotifyKit } from './notifyKitSpies';

jest.mock('expo-notifications', () =>
    jest.requireActual('./expoNotificationsMock'),
);

const createNotifier = () => createDeviceNotifier(createAndroidNotifications());

const getTrigger = () =>
    library.scheduleNotificationAsync.mock.lastCall[0].trigger;

beforeEach(() => {
    jest.clearAllMocks();
    library.getPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
});

afterEach(() => jest.restoreAllMocks());

test('a cue has a date trigger, which keeps milliseconds, on its channel', async () => {
    await createNotifier().schedule(CUE_REQUEST);

    expect(getTrigger()).toEqual({
        type: 'date',
        date: START_TIME + 30_250,
        channelId: 'cue-rest-sound-and-vibration',
    });
});

test('a reminder uses the reminder channel', async () => {
    await createNotifier().schedule(REMINDER_REQUEST);

    expect(getTrigger()).toMatchObject({
        type: 'weekly',
        channelId: 'reminders',
    });
});

test.each([
    [true, true, { sound: 'rest.wav', vibrationPattern: [0, 600] }],
    [true, false, { sound: 'rest.wav', vibrationPattern: null }],
    [false, true, { sound: null, vibrationPattern: [0, 600] }],
])(
    'the channel for sound %s and vibration %s has %j',
    async (hasSound, hasVibration, expectedOptions) => {
        await createNotifier().schedule({
            ...CUE_REQUEST,
            sound: { tone: 'rest', hasSound, hasVibration },
        });

        expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
            getTrigger().channelId,
            expect.objectContaining({
                ...expectedOptions,
                enableVibrate: hasVibration,
            }),
        );
    },
);

test('no two signals share a channel, because a channel is immutable', () => {
    const channelIds = TONES.flatMap((tone) => [
        getChannel({ tone, hasSound: true, hasVibration: true }).id,
        getChannel({ tone, hasSound: true, hasVibration: false }).id,
        getChannel({ tone, hasSound: false, hasVibration: true }).id,
    ]);

    expect(new Set(channelIds).size).toBe(channelIds.length);
});

test('a channel is created once', async () => {
    const notifier = createNotifier();

    await notifier.schedule(CUE_REQUEST);
    await notifier.schedule(CUE_REQUEST);

    expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(1);
});

test('a channel exists before the permission prompt', async () => {
    let channelCount = 0;
    library.requestPermissionsAsync.mockImplementation(async () => {
        channelCount = library.setNotificationChannelAsync.mock.calls.length;
        return GRANTED_PERMISSION;
    });

    await createNotifier().requestPermission();

    expect(channelCount).toBe(1);
});

test('the ongoing channel is silent and visible on the lock screen', async () => {
    spyOnNotifyKit();

    await createNotifier().showOngoing(RUNNING_CONTENT);

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
        'ongoing',
        expect.objectContaining({
            sound: null,
            enableVibrate: false,
            lockscreenVisibility: library.AndroidNotificationVisibility.PUBLIC,
        }),
    );
});
