import type { Routine } from '@src/core/routine/schema';
import { buildMessage } from '@src/core/sharing/buildMessage';
import {
    isMessageTooLarge,
    MAX_MESSAGE_KB,
} from '@src/core/sharing/messageSize';
import { useServices, useStores } from '@src/state/hooks';
import { buildNotice } from '@src/state/prompts';

/** Returns a function that opens the share sheet with a routine's message. */
export const useShareRoutine = (): ((routine: Routine) => Promise<void>) => {
    const { links, logError } = useServices();
    const { showPrompt, showToast } = useStores().feedback.getState();

    return async (routine) => {
        const message = buildMessage(routine);
        if (isMessageTooLarge(message)) {
            showPrompt(
                buildNotice({
                    title: 'Too large to share',
                    message: `This routine needs a message larger than ${MAX_MESSAGE_KB} KB. Shorten its labels or use fewer different techniques.`,
                }),
            );
            return;
        }
        try {
            await links.shareText(message);
        } catch (error) {
            logError('Opening the share sheet failed', error);
            showToast({ message: "Couldn't share — try again" });
        }
    };
};
