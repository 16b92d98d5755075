import { Platform } from 'react-native';

import type { Services } from '../Services';
import { createAndroidNotifications } from './androidNotifications';
import { createDeviceAudio } from './audio';
import { createPlayerTrack, createPlaylistTrack } from './audioTracks';
import { createCommonServices } from './createCommonServices';
import { createIosNotifications } from './iosNotifications';
import { createDeviceNotifier } from './notifier';

export const createDeviceServices = (): Services => ({
    ...createCommonServices(),
    ...(Platform.OS === 'ios'
        ? {
              audio: createDeviceAudio(createPlayerTrack),
              notifier: createDeviceNotifier(createIosNotifications()),
          }
        : {
              audio: createDeviceAudio(createPlaylistTrack),
              notifier: createDeviceNotifier(createAndroidNotifications()),
          }),
});
