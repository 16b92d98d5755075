import type { Tone } from '@src/core/cues/cue';
import type { AudioService } from '@src/services/Services';

import type { FakeProcess } from './FakeProcess';

const STATUS_INTERVAL_MS = 500;

export class FakeAudio implements AudioService {
    private isInCall = false;
    private statusInterval?: ReturnType<typeof setInterval>;
    private listener: (isPlaying: boolean) => void = () => {};

    constructor(
        private process: FakeProcess,
        private onTone: (tone: Tone) => void,
    ) {}

    playTone = async (tone: Tone) => {
        this.assertSessionAvailable();
        this.onTone(tone);
    };

    startLoop = async () => {
        this.assertSessionAvailable();
        if (this.process.isAlive && !this.process.isLoopPlaying) {
            this.process.isLoopPlaying = true;
            this.statusInterval = setInterval(
                this.emitStatus,
                STATUS_INTERVAL_MS,
            );
            setTimeout(this.emitStatus, 0);
        }
    };

    stopLoop = () => {
        this.process.isLoopPlaying = false;
        clearInterval(this.statusInterval);
    };

    setLoopListener = (listener: (isPlaying: boolean) => void) => {
        this.listener = listener;
    };

    /** A call pauses the loop, and nothing resumes it afterwards. */
    beginCall() {
        this.isInCall = true;
        this.unplugHeadphones();
    }

    endCall() {
        this.isInCall = false;
        this.process.wake();
    }

    unplugHeadphones() {
        this.stopLoop();
        this.process.wake();
        this.emitStatus();
    }

    private emitStatus = () =>
        this.process.runOrDefer(() =>
            this.listener(this.process.isLoopPlaying),
        );

    private assertSessionAvailable() {
        if (this.isInCall) {
            throw new Error(
                'The audio session cannot be activated during a call',
            );
        }
    }
}
