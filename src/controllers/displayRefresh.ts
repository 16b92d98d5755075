import { getRemainingMs } from '@src/core/run/selectors';
import type { AppContext } from '@src/state/createAppContext';
import { addChangeListener } from '@src/state/addChangeListener';

import { createTimeout } from './createTimeout';

const REFRESH_INTERVAL_MS = 200;

/** Advances a running run every 200 ms in the foreground, for the display. */
export const startDisplayRefresh = ({ services, stores }: AppContext): void => {
    const { lifecycle } = services;
    const timeout = createTimeout(lifecycle);

    const startNextTimeout = (): void => {
        const { run } = stores.run.getState();
        if (run?.state !== 'running' || !lifecycle.isForeground()) {
            timeout.cancel();
            return;
        }
        // Aligned to the deadline, so the digits change on the exact second.
        const delayMs = getRemainingMs(run) % REFRESH_INTERVAL_MS;
        timeout.start(refreshDisplay, delayMs || REFRESH_INTERVAL_MS);
    };

    const refreshDisplay = (): void => {
        stores.run.getState().advance();
        startNextTimeout();
    };

    addChangeListener(stores.run, 'checkpoint', startNextTimeout);
    lifecycle.addForegroundListener(startNextTimeout);
    startNextTimeout();
};
