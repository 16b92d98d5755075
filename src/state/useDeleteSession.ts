import { useCallback } from 'react';

import type { Session } from '@src/core/history/schema';

import { useStores } from './hooks';
import { buildDeletePrompt } from './prompts';

type DeleteSession = (session: Session, onDeleted?: () => void) => void;

/** Returns a function that deletes a session after confirmation. */
export const useDeleteSession = (): DeleteSession => {
    const { feedback, sessions } = useStores();
    return useCallback(
        (session, onDeleted) =>
            feedback.getState().showPrompt(
                buildDeletePrompt(
                    {
                        title: 'Delete this session?',
                        message: `This run of “${session.routineName}” will be removed from your history.`,
                    },
                    () => sessions.getState().deleteSession(session),
                    onDeleted,
                ),
            ),
        [feedback, sessions],
    );
};
