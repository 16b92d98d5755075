import { TONE_VIBRATION, type Tone } from '@src/core/cues/cue';
import type { Settings } from '@src/core/settings/schema';

import type { Services } from './Services';

/** Plays `tone` and its vibration, each if its setting is on. */
export const signalTone = (
    { audio, vibration, logError }: Services,
    tone: Tone,
    settings: Pick<Settings, 'sound' | 'vibration'>,
): void => {
    if (settings.sound) {
        audio.playTone(tone).catch((error: unknown) => {
            logError(`audio.playTone failed for tone ${tone}`, error);
        });
    }
    if (settings.vibration) {
        vibration.vibrate(TONE_VIBRATION[tone]).catch((error: unknown) => {
            logError(`vibration.vibrate failed for tone ${tone}`, error);
        });
    }
};
