import { StackActions, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Routine } from '@src/core/routine/schema';
import { isRunInProgress } from '@src/core/run/selectors';
import { useStores } from '@src/state/hooks';

import { useStackNavigation } from './routes';

/** Returns the action of every Start button. */
export const useStartRoutine = (): ((routine: Routine) => void) => {
    const stores = useStores();
    const navigation = useStackNavigation();
    const isOnSummary = useRoute().name === 'Summary';

    return useCallback(
        (routine) => {
            // A start adds a row to Recent, so the second tap of a double tap
            // can hit another routine's button while the Timer opens.
            if (!navigation.isFocused()) {
                return;
            }
            const openTimer = (): void => {
                if (!navigation.isFocused()) {
                    return;
                }
                if (isOnSummary) {
                    navigation.dispatch(StackActions.replace('Timer'));
                } else {
                    navigation.navigate('Timer');
                }
            };
            const startRoutine = (): void => {
                const { getReadySec } = stores.settings.getState().settings;
                // An earlier toast would cover the preview of the next step.
                stores.feedback.getState().hideToast();
                stores.run.getState().start(routine, getReadySec);
                openTimer();
                void stores.routines.getState().markUsed(routine);
                void stores.permission.getState().requestPermission();
            };

            const { run } = stores.run.getState();
            if (!run || !isRunInProgress(run)) {
                startRoutine();
            } else if (run.routineId === routine.id) {
                openTimer();
            } else {
                stores.feedback.getState().showPrompt({
                    title: 'Switch routines?',
                    message: `“${run.routineName}” is in progress. Stop it and start “${routine.name}”?`,
                    actions: [
                        { label: 'Keep going', variant: 'secondary' },
                        {
                            label: 'Switch',
                            variant: 'primary',
                            onPress: startRoutine,
                        },
                    ],
                });
            }
        },
        [isOnSummary, navigation, stores],
    );
};
