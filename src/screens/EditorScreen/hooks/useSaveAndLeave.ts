import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { RoutineDraft } from '@src/core/routine/schema';
import { useStackNavigation } from '@src/navigation/routes';
import { useStores } from '@src/state/hooks';

/**
 * Returns the function that saves a draft and then closes the Editor. Until it
 * succeeds, any other navigation needs confirmation if `isDirty`.
 */
export const useSaveAndLeave = (
    routineId: string | undefined,
    isDirty: boolean,
): ((draft: RoutineDraft) => Promise<void>) => {
    const navigation = useStackNavigation();
    const stores = useStores();
    const [isSaved, setIsSaved] = useState(false);
    // A ref, because a second tap can arrive before the next render.
    const isLockedRef = useRef(false);

    usePreventRemove(isDirty && !isSaved, ({ data }) => {
        Keyboard.dismiss();
        stores.feedback.getState().showPrompt({
            title: 'Discard changes?',
            message: "Your changes to this routine haven't been saved.",
            actions: [
                { label: 'Keep editing', variant: 'secondary' },
                {
                    label: 'Discard',
                    variant: 'danger',
                    onPress: () => navigation.dispatch(data.action),
                },
            ],
        });
    });

    useEffect(() => {
        if (isSaved) {
            // The row of a new routine can be outside the viewport of the list.
            stores.feedback.getState().showToast({ message: 'Routine saved' });
            navigation.goBack();
        }
    }, [isSaved, navigation, stores]);

    return async (draft) => {
        if (isLockedRef.current) {
            return;
        }
        isLockedRef.current = true;
        const { addRoutine, editRoutine } = stores.routines.getState();
        const hasSucceeded =
            routineId === undefined
                ? (await addRoutine(draft)) !== null
                : await editRoutine(routineId, draft);
        isLockedRef.current = hasSucceeded;
        setIsSaved(hasSucceeded);
    };
};
