import { useCallback } from 'react';

import type { Routine } from '@src/core/routine/schema';
import { isRunInProgress } from '@src/core/run/selectors';

import { useStores } from './hooks';
import { buildDeletePrompt, buildNotice } from './prompts';

type DeleteRoutine = (routine: Routine, onDeleted?: () => void) => void;

/** Returns a function that deletes an idle routine after confirmation. */
export const useDeleteRoutine = (): DeleteRoutine => {
    const stores = useStores();
    return useCallback(
        ({ id, name }, onDeleted) => {
            const { showPrompt } = stores.feedback.getState();
            const { run } = stores.run.getState();
            if (run?.routineId === id && isRunInProgress(run)) {
                showPrompt(
                    buildNotice({
                        title: 'Routine in progress',
                        message: `“${name}” can't be deleted during its run. Finish or stop the run first.`,
                    }),
                );
                return;
            }

            showPrompt(
                buildDeletePrompt(
                    {
                        title: 'Delete this routine?',
                        message: `“${name}” will be deleted. Its sessions stay in your history.`,
                    },
                    () => stores.routines.getState().deleteRoutine(id),
                    onDeleted,
                ),
            );
        },
        [stores],
    );
};
