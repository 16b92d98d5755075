import { setAudioModeAsync } from 'expo-audio';

import finishSound from '@assets/sounds/finish.wav';
import reactionSound from '@assets/sounds/reaction.wav';
import restSound from '@assets/sounds/rest.wav';
import silenceSound from '@assets/sounds/silence.wav';
import switchSidesSound from '@assets/sounds/switch_sides.wav';
import warningSound from '@assets/sounds/warning.wav';
import workSound from '@assets/sounds/work.wav';
import type { Tone } from '@src/core/cues/cue';

import type { AudioService } from '../Services';
import type { Track, TrackFactory } from './audioTracks';

export const createDeviceAudio = (createTrack: TrackFactory): AudioService => {
    // iOS allows background playback only together with `playsInSilentMode`.
    const audioModeUpdate = setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
    });
    const tones: Record<Tone, Track> = {
        warning: createTrack(warningSound, false),
        work: createTrack(workSound, false),
        rest: createTrack(restSound, false),
        switchSides: createTrack(switchSidesSound, false),
        reaction: createTrack(reactionSound, false),
        finish: createTrack(finishSound, false),
    };
    const loop = createTrack(silenceSound, true);

    return {
        playTone: async (tone) => {
            // Playing in the default mode would stop the user's music.
            await audioModeUpdate;
            // A finished track does not rewind by itself.
            await tones[tone].player.seekTo(0);
            tones[tone].player.play();
        },
        startLoop: async () => {
            await audioModeUpdate;
            loop.player.play();
        },
        stopLoop: () => loop.player.pause(),
        setLoopListener: loop.addStatusListener,
    };
};
