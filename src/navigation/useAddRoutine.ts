import { StackActions, useRoute } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { RoutineDraft } from '@src/core/routine/schema';
import { useStores } from '@src/state/hooks';

import { useStackNavigation } from './routes';

type AddRoutine = (draft: RoutineDraft, toastMessage: string) => Promise<void>;

/** Returns a function that saves `draft` as a new routine and opens it. */
export const useAddRoutine = (): AddRoutine => {
    const { feedback, routines } = useStores();
    const navigation = useStackNavigation();
    const isOnTab = useRoute().name === 'Routines';
    const isSavingRef = useRef(false);

    return useCallback(
        async (draft, toastMessage) => {
            // The second tap of a double tap arrives during or after the write.
            if (isSavingRef.current || !navigation.isFocused()) {
                return;
            }
            isSavingRef.current = true;
            const routine = await routines.getState().addRoutine(draft);
            isSavingRef.current = false;
            if (!routine) {
                return;
            }
            feedback.getState().showToast({ message: toastMessage });
            if (navigation.isFocused()) {
                const params = { routineId: routine.id };
                navigation.dispatch(
                    isOnTab
                        ? StackActions.push('RoutineDetail', params)
                        : StackActions.replace('RoutineDetail', params),
                );
            }
        },
        [feedback, isOnTab, navigation, routines],
    );
};
