import { addEventListener, getInitialURL, openSettings } from 'expo-linking';
import { Share } from 'react-native';

import type { LinkService } from '../Services';

export const deviceLinks: LinkService = {
    getInitialUrl: getInitialURL,
    addUrlListener: (listener) => {
        const subscription = addEventListener('url', ({ url }) =>
            listener(url),
        );
        return () => subscription.remove();
    },
    shareText: async (message) => {
        await Share.share({ message });
    },
    openSystemSettings: openSettings,
};
