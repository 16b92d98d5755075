export const TONES = [
    'warning',
    'work',
    'rest',
    'switchSides',
    'reaction',
    'finish',
] as const;

export type Tone = (typeof TONES)[number];

export type VibrationLength = 'short' | 'long';

export interface Utterance {
    text: string;
    /** Replaces `text` on a device that has a Korean voice. */
    koreanText?: string;
}

interface CueBase {
    /** Stays the same across the transitions of one revision of a run. */
    id: string;
    dueAt: number;
}

export interface ToneCue extends CueBase {
    kind: 'tone';
    tone: Tone;
    stepIndex: number;
}

interface SpeechCue extends CueBase {
    kind: 'speech';
    utterance: Utterance;
}

export type Cue = ToneCue | SpeechCue;

export const TONE_NAMES: Record<Tone, string> = {
    warning: 'Warning',
    work: 'Work',
    rest: 'Rest',
    switchSides: 'Switch sides',
    reaction: 'Reaction',
    finish: 'Finish',
};

/** The length of each sound file, rounded up. */
export const TONE_DURATION_MS: Record<Tone, number> = {
    warning: 150,
    work: 600,
    rest: 600,
    switchSides: 500,
    reaction: 100,
    finish: 1200,
};

export const TONE_VIBRATION: Record<Tone, VibrationLength> = {
    warning: 'short',
    work: 'long',
    rest: 'long',
    switchSides: 'long',
    reaction: 'short',
    finish: 'long',
};

/** A cue that is later than this is dropped, so a catch-up replays nothing. */
export const MAX_CUE_LATENESS_MS = 1000;

export const MAX_CUE_NOTIFICATION_COUNT = 30;

export const VIBRATION_DURATION_MS: Record<VibrationLength, number> = {
    short: 100,
    long: 600,
};
