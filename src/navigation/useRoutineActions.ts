import { useMemo } from 'react';

import { duplicateRoutine } from '@src/core/routine/createRoutine';
import type { Routine } from '@src/core/routine/schema';
import { useStores } from '@src/state/hooks';
import { useDeleteRoutine } from '@src/state/useDeleteRoutine';

import { useStackNavigation } from './routes';
import { useAddRoutine } from './useAddRoutine';
import { useStartRoutine } from './useStartRoutine';

export interface RoutineActions {
    open: (routine: Routine) => void;
    start: (routine: Routine) => void;
    toggleFavorite: (routine: Routine) => void;
    edit: (routine: Routine) => void;
    duplicate: (routine: Routine) => void;
    delete: (routine: Routine, onDeleted?: () => void) => void;
}

/** The result keeps its identity, so memoized rows can take it as a prop. */
export const useRoutineActions = (): RoutineActions => {
    const { routines } = useStores();
    const navigation = useStackNavigation();
    const startRoutine = useStartRoutine();
    const addRoutine = useAddRoutine();
    const deleteRoutine = useDeleteRoutine();

    return useMemo(
        () => ({
            open: ({ id }) =>
                navigation.navigate('RoutineDetail', { routineId: id }),
            start: startRoutine,
            toggleFavorite: (routine) =>
                void routines.getState().toggleFavorite(routine),
            edit: ({ id }) => navigation.navigate('Editor', { routineId: id }),
            duplicate: (routine) =>
                void addRoutine(duplicateRoutine(routine), 'Copy saved'),
            delete: deleteRoutine,
        }),
        [addRoutine, deleteRoutine, navigation, routines, startRoutine],
    );
};
