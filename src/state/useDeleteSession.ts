import { useCallback } from 'react';

import type { Session } from '@src/core/history/schema';

import { useStores } from './hooks';

type DeleteSession = (session: Session, onDeleted?: () => void) => void;

/** Returns a function that deletes a session after confirmation. */
export const useDeleteSession = (): DeleteSession => {
    const { feedback, sessions } = useStores();
    return useCallback(
        (session, onDeleted) => {
            const deleteSession = async (): Promise<void> => {
                if (await sessions.getState().deleteSession(session)) {
                    onDeleted?.();
                }
            };
            feedback.getState().showPrompt({
                title: 'Delete this session?',
                message: `This run of “${session.routineName}” will be removed from your history.`,
                actions: [
                    { label: 'Cancel', variant: 'secondary' },
                    {
                        label: 'Delete',
                        variant: 'danger',
                        onPress: () => void deleteSession(),
                    },
                ],
            });
        },
        [feedback, sessions],
    );
};
