import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createDeviceServices } from '@src/services/device/createDeviceServices';

import {
    GRANTED_PERMISSION,
    PAUSED_CONTENT,
} from '../../fixtures/notifications';
import * as audioLibrary from './expoAudioMock';
import * as notificationLibrary from './expoNotificationsMock';
import { spyOnNotifyKit } from './notifyKitSpies';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
);
jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock'));
jest.mock('expo-notifications', () =>
    jest.requireActual('./expoNotificationsMock'),
);
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }));

const isIos = Platform.OS === 'ios';

let spies: ReturnType<typeof spyOnNotifyKit>;

beforeEach(() => {
    jest.clearAllMocks();
    spies = spyOnNotifyKit();
    notificationLibrary.getPermissionsAsync.mockResolvedValue(
        GRANTED_PERMISSION,
    );
});

test('only iOS uses players, whose media session would capture headset buttons on Android', () => {
    createDeviceServices();

    expect({
        hasPlayers: audioLibrary.createAudioPlayer.mock.calls.length > 0,
        hasPlaylists: audioLibrary.createAudioPlaylist.mock.calls.length > 0,
    }).toEqual({ hasPlayers: isIos, hasPlaylists: !isIos });
});

test('the ongoing notification uses expo-notifications on iOS and notify-kit on Android', async () => {
    await createDeviceServices().notifier.showOngoing(PAUSED_CONTENT);

    expect(notificationLibrary.scheduleNotificationAsync).toHaveBeenCalledTimes(
        isIos ? 1 : 0,
    );
    expect(spies.displayNatively).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('only Android subscribes to notify-kit, which is not linked on iOS', () => {
    createDeviceServices().notifier.setListener(jest.fn());

    expect(spies.onForegroundEvent).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('storage is AsyncStorage', () => {
    expect(createDeviceServices().storage).toBe(AsyncStorage);
});
