import { TONES } from '@src/core/cues/cue';
import { createDeviceAudio } from '@src/services/device/audio';
import {
    createPlayerTrack,
    createPlaylistTrack,
} from '@src/services/device/audioTracks';

import { advanceTime } from '../../helpers/time';
import * as library from './expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock'));
// Jest otherwise gives every asset the same id.
jest.mock('@assets/sounds/finish.wav', () => 'finish');
jest.mock('@assets/sounds/reaction.wav', () => 'reaction');
jest.mock('@assets/sounds/rest.wav', () => 'rest');
jest.mock('@assets/sounds/silence.wav', () => 'silence');
jest.mock('@assets/sounds/switch_sides.wav', () => 'switchSides');
jest.mock('@assets/sounds/warning.wav', () => 'warning');
jest.mock('@assets/sounds/work.wav', () => 'work');

beforeEach(() => jest.clearAllMocks());

describe('tracks', () => {
    test.each([true, false])(
        'a player with isLooping %s releases the audio session only if it is the loop',
        (isLooping) => {
            const { player } = createPlayerTrack(7, isLooping);

            expect(player).toHaveProperty('loop', isLooping);
            expect(library.createAudioPlayer).toHaveBeenCalledWith(7, {
                updateInterval: 500,
                keepAudioSessionActive: !isLooping,
            });
        },
    );

    test.each([
        [true, 'single'],
        [false, 'none'],
    ])(
        'a playlist with isLooping %s has the loop mode %s',
        (isLooping, loop) => {
            createPlaylistTrack(7, isLooping);

            expect(library.createAudioPlaylist).toHaveBeenCalledWith({
                sources: [7],
                updateInterval: 500,
                loop,
            });
        },
    );
});

describe.each([
    ['playbackStatusUpdate', createPlayerTrack],
    ['playlistStatusUpdate', createPlaylistTrack],
])('audio on tracks that emit %s', (statusEventName, createTrack) => {
    const createAudio = () => {
        const players = new Map();
        const audio = createDeviceAudio((assetId, isLooping) => {
            const track = createTrack(assetId, isLooping);
            players.set(assetId, track.player);
            return track;
        });
        const loop = players.get('silence');
        const emitLoopStatus = (playing: boolean) => {
            for (const [eventName, listener] of loop.addListener.mock.calls) {
                if (eventName === statusEventName) {
                    listener({ playing });
                }
            }
        };
        return { audio, players, loop, emitLoopStatus };
    };

    test("the mode mixes with the user's music, on a locked and silenced phone", () => {
        createAudio();

        expect(library.setAudioModeAsync).toHaveBeenCalledWith({
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: 'mixWithOthers',
        });
    });

    test('nothing plays before the mode is set', async () => {
        library.setAudioModeAsync.mockReturnValueOnce(new Promise(jest.fn()));
        const { audio, players, loop } = createAudio();

        void audio.playTone('work');
        void audio.startLoop();
        await advanceTime(1000);

        expect(players.get('work').play).not.toHaveBeenCalled();
        expect(loop.play).not.toHaveBeenCalled();
    });

    test('a mode that failed at launch is set before the next playback', async () => {
        library.setAudioModeAsync.mockRejectedValueOnce(new Error('Busy'));
        const { audio, players } = createAudio();

        await audio.playTone('work');
        await audio.playTone('work');

        expect(library.setAudioModeAsync).toHaveBeenCalledTimes(2);
        expect(players.get('work').play).toHaveBeenCalledTimes(2);
    });

    test.each(TONES)(
        'the %s tone plays its own file from the start',
        async (tone) => {
            const { audio, players } = createAudio();

            await audio.playTone(tone);

            const { seekTo, play } = players.get(tone);
            expect(seekTo).toHaveBeenCalledWith(0);
            expect(play.mock.invocationCallOrder[0]).toBeGreaterThan(
                seekTo.mock.invocationCallOrder[0],
            );
        },
    );

    test('the loop plays from startLoop until stopLoop', async () => {
        const { audio, loop, emitLoopStatus } = createAudio();

        await audio.startLoop();
        emitLoopStatus(true);
        expect(loop.play).toHaveBeenCalledTimes(1);
        expect(loop.pause).not.toHaveBeenCalled();

        audio.stopLoop();
        expect(loop.pause).toHaveBeenCalledTimes(1);
    });

    test('a stopped loop that the OS resumes after a call is paused again', async () => {
        const { audio, loop, emitLoopStatus } = createAudio();
        await audio.startLoop();
        audio.stopLoop();

        emitLoopStatus(true);

        expect(loop.pause).toHaveBeenCalledTimes(2);
    });

    test('the listener receives each status of the loop', () => {
        const { audio, emitLoopStatus } = createAudio();
        const listener = jest.fn();
        audio.setLoopListener(listener);

        emitLoopStatus(true);
        emitLoopStatus(false);

        expect(listener.mock.calls).toEqual([[true], [false]]);
    });
});
