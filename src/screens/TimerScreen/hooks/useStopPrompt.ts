import { useEffect, useMemo } from 'react';

import type { Prompt } from '@src/state/feedbackStore';
import { useStores } from '@src/state/hooks';

/** Returns a function that stops the run after confirmation. */
export const useStopPrompt = (): (() => void) => {
    const { feedback, run } = useStores();
    const prompt = useMemo(
        (): Prompt => ({
            title: 'Stop training?',
            message: 'The timer keeps going until you stop it.',
            actions: [
                { label: 'Keep going', variant: 'secondary' },
                {
                    label: 'Stop now',
                    variant: 'danger',
                    onPress: run.getState().stop,
                },
            ],
        }),
        [run],
    );

    // The Timer unmounts when the run finishes behind the prompt.
    useEffect(
        () => () => {
            if (feedback.getState().prompt === prompt) {
                feedback.getState().hidePrompt();
            }
        },
        [feedback, prompt],
    );

    return () => feedback.getState().showPrompt(prompt);
};
