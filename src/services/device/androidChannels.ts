import {
    AndroidImportance,
    AndroidNotificationVisibility,
    type NotificationChannelInput,
} from 'expo-notifications';

import {
    TONE_NAMES,
    TONE_VIBRATION,
    VIBRATION_DURATION_MS,
} from '@src/core/cues/cue';

import type { CueSignal, NotificationRequest } from '../Notifier';
import { getSoundFile } from './platformNotifications';

export interface Channel {
    id: string;
    options: NotificationChannelInput;
}

export const ONGOING_CHANNEL: Channel = {
    id: 'ongoing',
    options: {
        name: 'Running timer',
        // Many phones hide a channel of lower importance from the lock screen.
        importance: AndroidImportance.DEFAULT,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
        sound: null,
        enableVibrate: false,
        showBadge: false,
    },
};

const REMINDER_CHANNEL: Channel = {
    id: 'reminders',
    options: { name: 'Training reminders', importance: AndroidImportance.HIGH },
};

const describeSignal = ({ hasSound, hasVibration }: CueSignal): string =>
    [hasSound && 'sound', hasVibration && 'vibration']
        .filter(Boolean)
        .join(' and ');

/** A channel is immutable, so each sound and vibration pair has its own. */
export const getChannel = (sound: NotificationRequest['sound']): Channel => {
    if (sound === 'default') {
        return REMINDER_CHANNEL;
    }
    const { tone, hasSound, hasVibration } = sound;
    const signalName = describeSignal(sound);
    return {
        id: `cue-${tone}-${signalName.replaceAll(' ', '-')}`,
        options: {
            name: `${TONE_NAMES[tone]} (${signalName})`,
            importance: AndroidImportance.DEFAULT,
            sound: hasSound ? getSoundFile(sound) : null,
            enableVibrate: hasVibration,
            vibrationPattern: hasVibration
                ? [0, VIBRATION_DURATION_MS[TONE_VIBRATION[tone]]]
                : null,
            showBadge: false,
        },
    };
};
