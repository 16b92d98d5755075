import type { Services } from '@src/services/Services';

import { attemptCall } from './attemptCall';
import { createTimeout } from './createTimeout';

const RESTART_INTERVAL_MS = 1000;

/** The silent track that keeps the process running on a locked phone. */
export interface AudioLoop {
    start: () => void;
    stop: () => void;
    isPlaying: () => boolean;
}

export const createAudioLoop = (
    services: Services,
    onStatus: () => void,
): AudioLoop => {
    const { audio, lifecycle } = services;
    const restartTimeout = createTimeout(lifecycle);
    let isEnabled = false;
    let isPlaying = false;

    // Repeats until a status reports playback: a call makes `startLoop` fail.
    const startPlayback = (): void => {
        restartTimeout.start(startPlayback, RESTART_INTERVAL_MS);
        void attemptCall(services, 'audio.startLoop', audio.startLoop);
    };

    audio.setLoopListener((isLoopPlaying) => {
        if (!isEnabled) {
            return;
        }
        const isInterrupted = isPlaying && !isLoopPlaying;
        isPlaying = isLoopPlaying;
        if (isPlaying) {
            restartTimeout.cancel();
        } else if (isInterrupted) {
            startPlayback();
        }
        onStatus();
    });

    return {
        start: () => {
            if (!isEnabled) {
                isEnabled = true;
                startPlayback();
            }
        },
        stop: () => {
            if (isEnabled) {
                isEnabled = false;
                isPlaying = false;
                restartTimeout.cancel();
                audio.stopLoop();
            }
        },
        isPlaying: () => isPlaying,
    };
};
