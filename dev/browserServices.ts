import type { Services } from '@src/services/Services';

import { createPreviewNotifier } from './previewNotifier';
import { storeSampleData } from './sampleData';

/**
 * Creates the stand-ins for what a browser lacks. The query string sets them:
 * `?sample` fills an empty preview, `?notifications=denied` denies the
 * permission, and `?link=<url>` launches the app from a link.
 */
export const createBrowserServices = (): Pick<
    Services,
    'notifier' | 'display' | 'links'
> => {
    const query = new URLSearchParams(window.location.search);
    if (query.has('sample')) {
        storeSampleData(window.localStorage);
    }
    return {
        notifier: createPreviewNotifier(
            query.get('notifications') === 'denied' ? 'denied' : 'granted',
        ),
        display: {
            setKeepAwake: () => Promise.resolve(),
            setColorScheme: (theme) => {
                document.documentElement.style.colorScheme =
                    theme === 'system' ? 'light dark' : theme;
            },
        },
        links: {
            getInitialUrl: () => Promise.resolve(query.get('link')),
            addUrlListener: () => () => undefined,
            shareText: (message) => {
                window.prompt(
                    'A phone opens its share sheet with this message:',
                    message,
                );
                return Promise.resolve();
            },
            openSystemSettings: () => {
                window.alert("A phone opens Sijak's page in its settings.");
                return Promise.resolve();
            },
        },
    };
};
