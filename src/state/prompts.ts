import type { Prompt } from './feedbackStore';

type PromptText = Pick<Prompt, 'title' | 'message'>;

/** Builds a prompt that explains something and offers no choice. */
export const buildNotice = (text: PromptText): Prompt => ({
    ...text,
    actions: [{ label: 'OK', variant: 'primary' }],
});

/** Builds a confirmation. `onDeleted` follows only a successful `deleteRecord`. */
export const buildDeletePrompt = (
    text: PromptText,
    deleteRecord: () => Promise<boolean>,
    onDeleted?: () => void,
): Prompt => {
    const confirmDeletion = async (): Promise<void> => {
        if (await deleteRecord()) {
            onDeleted?.();
        }
    };
    return {
        ...text,
        actions: [
            { label: 'Cancel', variant: 'secondary' },
            {
                label: 'Delete',
                variant: 'danger',
                onPress: () => void confirmDeletion(),
            },
        ],
    };
};
