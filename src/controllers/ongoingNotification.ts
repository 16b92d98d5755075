import { createSerialQueue } from '@src/core/collections/createSerialQueue';
import { isRunInProgress } from '@src/core/run/selectors';
import type { AppContext } from '@src/state/createAppContext';

import { attemptCall } from './attemptCall';
import { buildOngoingContent } from './notificationContent';

export interface OngoingNotification {
    /** Shows or updates the notification with the latest state of the run. */
    update: () => void;
    /** Removes the notification, unless a run is in progress by then. */
    clear: () => void;
    isShown: () => boolean;
    waitUntilIdle: () => Promise<unknown>;
}

export const createOngoingNotification = ({
    services,
    stores,
}: AppContext): OngoingNotification => {
    const { notifier } = services;
    // Android's foreground service has races between start, update and stop.
    const queue = createSerialQueue();
    let isShown = false;
    let isUpdateQueued = false;

    const postLatestContent = async (): Promise<void> => {
        isUpdateQueued = false;
        const { run } = stores.run.getState();
        if (!run || (!isShown && !isRunInProgress(run))) {
            return;
        }
        const method = isShown ? 'updateOngoing' : 'showOngoing';
        const result = await attemptCall(services, `notifier.${method}`, () =>
            notifier[method](buildOngoingContent(run)),
        );
        isShown ||= result !== null;
    };

    const clearUnlessInProgress = async (): Promise<void> => {
        if (!isRunInProgress(stores.run.getState().run)) {
            isShown = false;
            await attemptCall(
                services,
                'notifier.clearOngoing',
                notifier.clearOngoing,
            );
        }
    };

    return {
        update: () => {
            if (!isUpdateQueued) {
                isUpdateQueued = true;
                void queue.enqueue(postLatestContent);
            }
        },
        clear: () => void queue.enqueue(clearUnlessInProgress),
        isShown: () => isShown,
        waitUntilIdle: queue.waitUntilIdle,
    };
};
