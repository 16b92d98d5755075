import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

import type { DisplayService } from '../Services';

const KEEP_AWAKE_TAG = 'timer';

export const deviceDisplay: DisplayService = {
    setKeepAwake: async (isEnabled) => {
        // On Android, a tag that outlived its activity makes activation a no-op,
        // so it is released first. The native module runs both calls in order.
        await Promise.all([
            deactivateKeepAwake(KEEP_AWAKE_TAG),
            ...(isEnabled ? [activateKeepAwakeAsync(KEEP_AWAKE_TAG)] : []),
        ]);
    },
    setColorScheme: (theme) =>
        Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
