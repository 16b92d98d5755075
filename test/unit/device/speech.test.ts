import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import { createDeviceSpeech } from '@src/services/device/speech';

import { USER_TEXT } from '../../fixtures/notifications';

jest.mock('expo-speech', () => ({
    getAvailableVoicesAsync: jest.fn(),
    speak: jest.fn(),
    stop: jest.fn(),
}));

const COMMAND = { text: 'Sijak', koreanText: '시작' };

const listVoices = getAvailableVoicesAsync as jest.Mock;

const createSpeech = (language = 'en-US') => {
    listVoices.mockResolvedValue([{ language }]);
    return createDeviceSpeech(jest.fn());
};

beforeEach(() => jest.resetAllMocks());

test.each([
    ['ko-KR', '시작', 'ko'],
    ['ko', '시작', 'ko'],
    ['kok-IN', 'Sijak', 'en'],
    ['en-US', 'Sijak', 'en'],
])(
    'with a %s voice, a command is spoken as %s in %s',
    async (voiceLanguage, expectedText, language) => {
        await createSpeech(voiceLanguage).speak(COMMAND);

        expect(speak).toHaveBeenCalledWith(expectedText, { language });
    },
);

test('user text is spoken unchanged', async () => {
    await createSpeech('ko-KR').speak({ text: USER_TEXT });

    expect(speak).toHaveBeenCalledWith(USER_TEXT, { language: 'en' });
});

test('an utterance interrupts the current one', async () => {
    const speaking = createSpeech().speak(COMMAND);

    expect(stop).toHaveBeenCalled();
    expect(speak).not.toHaveBeenCalled();
    await speaking;
});

test('of overlapping utterances, only the last is spoken', async () => {
    const speech = createSpeech();

    await Promise.all([
        speech.speak({ text: 'Kicks' }),
        speech.speak({ text: 'Rest' }),
    ]);

    expect(jest.mocked(speak).mock.calls).toEqual([
        ['Rest', { language: 'en' }],
    ]);
});

test('stop cancels an utterance that has not started', async () => {
    const speech = createSpeech();

    await Promise.all([speech.speak(COMMAND), speech.stop()]);

    expect(speak).not.toHaveBeenCalled();
});

test('a failed voice query is logged, and the romanization is spoken', async () => {
    const error = new Error('No engine');
    const logError = jest.fn();
    listVoices.mockRejectedValue(error);

    await createDeviceSpeech(logError).speak(COMMAND);

    expect(logError).toHaveBeenCalledWith(expect.any(String), error);
    expect(speak).toHaveBeenCalledWith('Sijak', { language: 'en' });
});
