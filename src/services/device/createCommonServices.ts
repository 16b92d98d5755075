import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../Services';
import { getDeviceCalendarPreferences } from './calendar';
import { deviceDisplay } from './display';
import { deviceLifecycle } from './lifecycle';
import { deviceLinks } from './links';
import { createDeviceSpeech } from './speech';
import { createDeviceVibration } from './vibration';

const logError: Services['logError'] = (message, error) =>
    console.error(message, error);

/** Creates the services that are the same on iOS and Android. */
export const createCommonServices = (): Omit<
    Services,
    'audio' | 'notifier'
> => ({
    storage: AsyncStorage,
    vibration: createDeviceVibration(deviceLifecycle),
    speech: createDeviceSpeech(logError),
    lifecycle: deviceLifecycle,
    display: deviceDisplay,
    links: deviceLinks,
    getCalendarPreferences: getDeviceCalendarPreferences,
    createId: randomUUID,
    logError,
});
