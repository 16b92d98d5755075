import { Platform } from 'react-native';

import { registerApp } from '@src/registerApp';
import { createDeviceAudio } from '@src/services/device/audio';
import { createPlayerTrack } from '@src/services/device/audioTracks';
import { createCommonServices } from '@src/services/device/createCommonServices';

import { createBrowserServices } from './browserServices';
import { emulateNativeViews } from './emulateNativeViews';
import { createPreviewNotifier } from './previewNotifier';

if (Platform.OS === 'web') {
    emulateNativeViews();
}

const commonServices = createCommonServices();

registerApp({
    ...commonServices,
    audio: createDeviceAudio(createPlayerTrack),
    notifier: createPreviewNotifier('granted'),
    ...(Platform.OS === 'web' && createBrowserServices()),
});
