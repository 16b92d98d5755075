import { Platform } from 'react-native';

import type { Tone, Utterance, VibrationLength } from '@src/core/cues/cue';
import type { NotificationRequest } from '@src/services/Notifier';
import type { Services } from '@src/services/Services';

import { FakeAudio } from './FakeAudio';
import { FakeNotificationCenter } from './FakeNotificationCenter';
import { FakeNotifier, type NotifierBehavior } from './FakeNotifier';
import { FakeProcess } from './FakeProcess';
import { FakeStorage } from './FakeStorage';

/** A device: its persistent state, and a record of its output. */
export class FakePhone {
    storage = new FakeStorage();
    notifications = new FakeNotificationCenter((request) =>
        this.fireNotification(request),
    );
    notifierBehavior: NotifierBehavior = {
        getOutcome: () => 'resolve',
        getLatencyMs: () => 0,
    };
    calendar = { firstWeekday: 2, uses24HourClock: false };
    initialUrl: string | null = null;

    tones: { tone: Tone; playedAt: number; source: 'live' | 'notification' }[] =
        [];
    vibrations: VibrationLength[] = [];
    utterances: (Utterance & { spokenAt: number })[] = [];
    speechStopCount = 0;
    sharedMessages: string[] = [];
    loggedErrors: string[] = [];
    isKeptAwake = false;
    colorScheme = 'system';
    systemSettingsOpenCount = 0;

    // These belong to the current process; `startProcess` replaces them.
    process!: FakeProcess;
    audio!: FakeAudio;
    notifier!: FakeNotifier;

    private idCount = 0;
    private urlListeners = new Set<(url: string) => void>();

    startProcess(): Services {
        this.process = new FakeProcess();
        this.audio = new FakeAudio(this.process, (tone) =>
            this.tones.push({ tone, playedAt: Date.now(), source: 'live' }),
        );
        this.notifier = new FakeNotifier(
            this.process,
            this.notifications,
            this.notifierBehavior,
        );
        return {
            storage: this.storage,
            notifier: this.notifier,
            audio: this.audio,
            lifecycle: this.process,
            vibration: {
                vibrate: async (length) => void this.vibrations.push(length),
            },
            speech: {
                speak: async (utterance) =>
                    void this.utterances.push({
                        ...utterance,
                        spokenAt: Date.now(),
                    }),
                stop: async () => void (this.speechStopCount += 1),
            },
            display: {
                setKeepAwake: async (isEnabled) =>
                    void (this.isKeptAwake = isEnabled),
                setColorScheme: (theme) => void (this.colorScheme = theme),
            },
            links: {
                getInitialUrl: async () => this.initialUrl,
                addUrlListener: (listener) => {
                    this.urlListeners.add(listener);
                    return () => this.urlListeners.delete(listener);
                },
                shareText: async (message) =>
                    void this.sharedMessages.push(message),
                openSystemSettings: async () =>
                    void (this.systemSettingsOpenCount += 1),
            },
            getCalendarPreferences: () => this.calendar,
            createId: () => `id-${(this.idCount += 1)}`,
            logError: (message) => void this.loggedErrors.push(message),
        };
    }

    killProcess() {
        this.process.kill();
        this.audio.stopLoop();
        // Android removes the notification of a foreground service with it.
        if (Platform.OS === 'android') {
            this.notifications.ongoing = null;
        }
    }

    lock() {
        this.process.setForeground(false);
    }

    unlock() {
        this.process.setForeground(true);
    }

    openUrl(url: string) {
        this.urlListeners.forEach((listener) => listener(url));
    }

    listTones() {
        return this.tones.map(({ tone }) => tone);
    }

    private fireNotification(request: NotificationRequest) {
        if (this.process.isForeground()) {
            this.notifier.emit({ type: 'suppressed', id: request.id });
            return;
        }
        this.notifications.presented.push(request);
        if (request.sound !== 'default' && request.sound.hasSound) {
            this.tones.push({
                tone: request.sound.tone,
                playedAt: Date.now(),
                source: 'notification',
            });
        }
    }
}
