import type {
    DateTriggerInput,
    TimeIntervalTriggerInput,
} from 'expo-notifications';

import type { Tone } from '@src/core/cues/cue';

import {
    RUN_ACTIONS,
    type CueSignal,
    type NotificationRequest,
    type NotifierEvent,
    type NotifierListener,
    type OngoingContent,
    type RunAction,
} from '../Notifier';

/** The part of `Notifier` that differs between iOS and Android. */
export interface PlatformNotifications {
    /** Returns the trigger for a one-time notification. */
    createTrigger: (
        fireAt: number,
    ) => DateTriggerInput | TimeIntervalTriggerInput;
    /** Creates the channel for `sound`, and resolves with its id. */
    prepareChannel: (
        sound: NotificationRequest['sound'],
    ) => Promise<string | undefined>;
    postOngoing: (content: OngoingContent) => Promise<void>;
    clearOngoing: () => Promise<void>;
    /** Reports the events that expo-notifications does not receive. */
    setListener?: (listener: NotifierListener) => void;
}

export const ONGOING_ID = 'ongoing';

export const ACTION_TITLES: Record<RunAction, string> = {
    pause: 'Pause',
    resume: 'Resume',
    next: 'Next',
    extend: '+10s',
};

export const ACTIONS_BY_STATE: Record<OngoingContent['state'], RunAction[]> = {
    running: ['pause', 'next', 'extend'],
    paused: ['resume', 'next', 'extend'],
    ended: [],
};

const SOUND_FILES: Record<Tone, string> = {
    warning: 'warning.wav',
    work: 'work.wav',
    rest: 'rest.wav',
    switchSides: 'switch_sides.wav',
    reaction: 'reaction.wav',
    finish: 'finish.wav',
};

/** iOS vibrates only for a notification that has a sound, even a silent one. */
export const getSoundFile = ({ tone, hasSound }: CueSignal): string =>
    hasSound ? SOUND_FILES[tone] : 'silence.wav';

/** Converts a press on a run notification, or on one of its buttons. */
export const createPressEvent = (
    actionId: string | undefined,
): NotifierEvent => {
    const action = RUN_ACTIONS.find((runAction) => runAction === actionId);
    return action ? { type: 'action', action } : { type: 'open' };
};
