import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

import type { DisplayService } from '../Services';

const KEEP_AWAKE_TAG = 'timer';

export const deviceDisplay: DisplayService = {
    setKeepAwake: (isEnabled) =>
        isEnabled
            ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
            : deactivateKeepAwake(KEEP_AWAKE_TAG),
    setColorScheme: (theme) =>
        Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
