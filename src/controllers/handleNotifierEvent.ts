import type { NotifierEvent } from '@src/services/Notifier';
import type { Stores } from '@src/state/createAppContext';

import type { CueDelivery } from './cueDelivery';

export const handleNotifierEvent = async (
    event: NotifierEvent,
    stores: Stores,
    delivery: CueDelivery,
): Promise<void> => {
    const { advance, extend, pause, requestOpen, resume, skip } =
        stores.run.getState();
    switch (event.type) {
        case 'suppressed':
            delivery.playSuppressedCue(event.id);
            return;
        case 'open':
            advance();
            requestOpen();
            return;
        case 'action': {
            const controls = { pause, resume, next: skip, extend };
            controls[event.action]();
            // Android runs the background task until this resolves.
            await delivery.waitUntilIdle();
        }
    }
};
