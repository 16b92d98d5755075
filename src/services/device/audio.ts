import { setAudioModeAsync, type AudioMode } from 'expo-audio';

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

// iOS allows background playback only together with `playsInSilentMode`.
const AUDIO_MODE: Partial<AudioMode> = {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
};

export const createDeviceAudio = (createTrack: TrackFactory): AudioService => {
    // Set at launch, because speech shares the audio session on iOS.
    let isModeSet = setAudioModeAsync(AUDIO_MODE).then(
        () => true,
        () => false,
    );
    let isLoopRequested = false;

    // Playing in the default mode would stop the user's music.
    const ensureAudioMode = async (): Promise<void> => {
        if (!(await isModeSet)) {
            await setAudioModeAsync(AUDIO_MODE);
            isModeSet = Promise.resolve(true);
        }
    };

    const tones: Record<Tone, Track> = {
        warning: createTrack(warningSound, false),
        work: createTrack(workSound, false),
        rest: createTrack(restSound, false),
        switchSides: createTrack(switchSidesSound, false),
        reaction: createTrack(reactionSound, false),
        finish: createTrack(finishSound, false),
    };
    const loop = createTrack(silenceSound, true);

    // After a call, iOS resumes the loop even if it was stopped during the call.
    loop.addStatusListener((isPlaying) => {
        if (isPlaying && !isLoopRequested) {
            loop.player.pause();
        }
    });

    return {
        playTone: async (tone) => {
            await ensureAudioMode();
            // A finished track does not rewind by itself.
            await tones[tone].player.seekTo(0);
            tones[tone].player.play();
        },
        startLoop: async () => {
            isLoopRequested = true;
            await ensureAudioMode();
            loop.player.play();
        },
        stopLoop: () => {
            isLoopRequested = false;
            loop.player.pause();
        },
        setLoopListener: loop.addStatusListener,
    };
};
