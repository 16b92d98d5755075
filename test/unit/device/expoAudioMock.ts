// Replaces expo-audio, which needs its native module on import.

const createPlayer = () => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
});

export const createAudioPlayer = jest.fn(createPlayer);
export const createAudioPlaylist = jest.fn(createPlayer);
export const setAudioModeAsync = jest.fn().mockResolvedValue(undefined);
