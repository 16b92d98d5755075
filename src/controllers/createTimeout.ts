import type { CancelTimeout, LifecycleService } from '@src/services/Services';

export interface Timeout {
    /** Replaces the pending callback, if there is one. */
    start: (callback: () => void, delayMs: number) => void;
    cancel: () => void;
}

export const createTimeout = (lifecycle: LifecycleService): Timeout => {
    let cancelTimeout: CancelTimeout | undefined;
    return {
        start: (callback, delayMs) => {
            cancelTimeout?.();
            cancelTimeout = lifecycle.startTimeout(callback, delayMs);
        },
        cancel: () => cancelTimeout?.(),
    };
};
