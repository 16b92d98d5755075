import type { Tone, Utterance, VibrationLength } from '@src/core/cues/cue';
import type { Settings } from '@src/core/settings/schema';

import type { Notifier } from './Notifier';

export interface KeyValueStorage {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
}

export interface AudioService {
    playTone: (tone: Tone) => Promise<void>;
    /** Starts the silent loop that keeps the process running when locked. */
    startLoop: () => Promise<void>;
    stopLoop: () => void;
    /** `listener` is called periodically during playback, and when it stops. */
    setLoopListener: (listener: (isPlaying: boolean) => void) => void;
}

export interface VibrationService {
    vibrate: (length: VibrationLength) => Promise<void>;
}

export interface SpeechService {
    /** Interrupts the current utterance; never queues behind it. */
    speak: (utterance: Utterance) => Promise<void>;
    stop: () => Promise<void>;
}

export type CancelTimeout = () => void;

export interface LifecycleService {
    isForeground: () => boolean;
    /** Returns a function that removes `listener`. */
    addForegroundListener: (
        listener: (isForeground: boolean) => void,
    ) => () => void;
    /** The OS defers `callback` while the process is suspended. */
    startTimeout: (callback: () => void, delayMs: number) => CancelTimeout;
}

export interface DisplayService {
    setKeepAwake: (isEnabled: boolean) => Promise<void>;
    /** Applies `theme` to the native views, such as the keyboard. */
    setColorScheme: (theme: Settings['theme']) => void;
}

export interface LinkService {
    getInitialUrl: () => Promise<string | null>;
    /** Returns a function that removes `listener`. */
    addUrlListener: (listener: (url: string) => void) => () => void;
    shareText: (message: string) => Promise<void>;
    openSystemSettings: () => Promise<void>;
}

export interface CalendarPreferences {
    /** 1 is Sunday. */
    firstWeekday: number;
    uses24HourClock: boolean;
}

/** Everything that the app needs from the device. The entry point creates it. */
export interface Services {
    storage: KeyValueStorage;
    notifier: Notifier;
    audio: AudioService;
    vibration: VibrationService;
    speech: SpeechService;
    lifecycle: LifecycleService;
    display: DisplayService;
    links: LinkService;
    getCalendarPreferences: () => CalendarPreferences;
    createId: () => string;
    logError: (message: string, error: unknown) => void;
}
