import type { ReactNode } from 'react';

import { ButtonRow } from '@src/components/layout/ButtonRow';
import { Dialog } from '@src/components/modals/Dialog';
import { Button } from '@src/components/ui/Button';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useFeedbackStore } from '@src/state/hooks';

/** Shows every prompt in one dialog, so one can follow another on iOS. */
export const PromptHost = (): ReactNode => {
    const prompt = useFeedbackStore((state) => state.prompt);
    const hidePrompt = useFeedbackStore((state) => state.hidePrompt);
    if (!prompt) {
        return null;
    }

    const buttons = prompt.actions.map(({ label, variant, onPress }) => (
        <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => {
                hidePrompt();
                onPress?.();
            }}
        />
    ));
    return (
        <Dialog
            closesOnBackdrop
            title={prompt.title}
            onClose={hidePrompt}
            footer={
                buttons.length > 2 ? buttons : <ButtonRow>{buttons}</ButtonRow>
            }
        >
            {prompt.message !== undefined && (
                <ThemedText tone="secondaryText">{prompt.message}</ThemedText>
            )}
        </Dialog>
    );
};
