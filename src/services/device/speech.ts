import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { Services, SpeechService } from '../Services';

export const createDeviceSpeech = (
    logError: Services['logError'],
): SpeechService => {
    let hasKoreanVoice = false;
    let latestRequestId = 0;

    // Not awaited by `speak`: a slow voice query must not delay a call.
    getAvailableVoicesAsync().then(
        (voices) => {
            hasKoreanVoice = voices.some(({ language }) =>
                /^ko\b/.test(language),
            );
        },
        (error: unknown) => logError('Listing the speech voices failed', error),
    );

    const stopSpeech = (): Promise<void> => {
        latestRequestId += 1;
        return stop();
    };

    return {
        speak: async ({ text, koreanText }) => {
            // expo-speech queues an utterance behind the current one.
            const stopping = stopSpeech();
            const requestId = latestRequestId;
            await stopping;
            if (requestId !== latestRequestId) {
                return;
            }
            if (koreanText && hasKoreanVoice) {
                speak(koreanText, { language: 'ko' });
            } else {
                speak(text, { language: 'en' });
            }
        },
        stop: stopSpeech,
    };
};
