import type { Tone } from '@src/core/cues/cue';
import type { WeeklyTime } from '@src/core/reminder/reminderNotifications';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The id of every scheduled notification starts with `<group>:`. */
export type NotificationGroup = 'cue' | 'reminder';

export interface CueSignal {
    tone: Tone;
    hasSound: boolean;
    hasVibration: boolean;
}

export interface NotificationRequest {
    id: string;
    trigger: { fireAt: number } | { weekly: WeeklyTime };
    title: string;
    body: string;
    sound: CueSignal | 'default';
}

export interface OngoingContent {
    state: 'running' | 'paused' | 'ended';
    phase: string;
    next: string;
    remainingSec: number;
    /** The deadline of the phase; null unless `state` is running. */
    endsAt: number | null;
}

export const RUN_ACTIONS = ['pause', 'resume', 'next', 'extend'] as const;

export type RunAction = (typeof RUN_ACTIONS)[number];

export type NotifierEvent =
    /** The user pressed the ongoing notification or a cue notification. */
    | { type: 'open' }
    | { type: 'action'; action: RunAction }
    /** A cue notification fired in the foreground and was not presented. */
    | { type: 'suppressed'; id: string };

export type NotifierListener = (event: NotifierEvent) => Promise<void>;

export interface Notifier {
    /** Resolves with `ok: false` when nothing was scheduled. */
    schedule: (request: NotificationRequest) => Promise<{ ok: boolean }>;
    cancel: (id: string) => Promise<void>;
    /** Cancels the pending and dismisses the presented ones, but `keptIds`. */
    cancelAll: (group: NotificationGroup, keptIds?: string[]) => Promise<void>;
    showOngoing: (content: OngoingContent) => Promise<void>;
    updateOngoing: (content: OngoingContent) => Promise<void>;
    clearOngoing: () => Promise<void>;
    requestPermission: () => Promise<NotificationPermission>;
    getPermission: () => Promise<NotificationPermission>;
    setListener: (listener: NotifierListener) => void;
}
