import { Platform } from 'react-native';

import type { LifecycleService } from '@src/services/Services';

// How long the OS runs a background app to which it delivers an event.
const WAKE_DURATION_MS = 1000;

/** One app process. In the background, its code runs only as the OS allows. */
export class FakeProcess implements LifecycleService {
    isAlive = true;
    isLoopPlaying = false;
    isServiceRunning = false;
    /** The delay that every timeout gets on top of its own. */
    timerLatencyMs = 0;

    private pendingTimeouts = new Set<unknown>();
    private isVisible = true;
    private awakeUntil = 0;
    private deferredCallbacks: (() => void)[] = [];
    private listeners: ((isForeground: boolean) => void)[] = [];

    isForeground = () => this.isAlive && this.isVisible;

    addForegroundListener = (listener: (isForeground: boolean) => void) => {
        this.listeners.push(listener);
        return () => {
            this.listeners = this.listeners.filter(
                (other) => other !== listener,
            );
        };
    };

    startTimeout = (callback: () => void, delayMs: number) => {
        const timeoutId = setTimeout(
            () =>
                this.runOrDefer(() => {
                    if (this.pendingTimeouts.delete(timeoutId)) {
                        callback();
                    }
                }),
            delayMs + this.timerLatencyMs,
        );
        this.pendingTimeouts.add(timeoutId);
        return () => {
            this.pendingTimeouts.delete(timeoutId);
            clearTimeout(timeoutId);
        };
    };

    /** Runs `callback` now or, in a suspended process, when that resumes. */
    runOrDefer(callback: () => void) {
        if (this.canRun()) {
            callback();
        } else if (this.isAlive) {
            this.deferredCallbacks.push(callback);
        }
    }

    setForeground(isForeground: boolean) {
        if (this.isAlive && isForeground !== this.isVisible) {
            this.isVisible = isForeground;
            this.listeners.forEach((listener) => listener(isForeground));
            this.wake();
        }
    }

    wake() {
        this.awakeUntil = Date.now() + WAKE_DURATION_MS;
        for (const callback of this.deferredCallbacks.splice(0)) {
            this.runOrDefer(callback);
        }
    }

    kill() {
        this.isAlive = false;
        this.isLoopPlaying = false;
        this.isServiceRunning = false;
    }

    private canRun() {
        const hasBackgroundTime =
            this.isLoopPlaying &&
            (Platform.OS === 'ios' || this.isServiceRunning);
        return (
            this.isAlive &&
            (this.isVisible ||
                hasBackgroundTime ||
                Date.now() < this.awakeUntil)
        );
    }
}
