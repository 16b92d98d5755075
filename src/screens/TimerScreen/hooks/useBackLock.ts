import { usePreventRemove } from '@react-navigation/native';

import { useStackNavigation } from '@src/navigation/routes';

/** While `isLocked`, calls `onBlocked` in place of Android's Back. */
export const useBackLock = (isLocked: boolean, onBlocked: () => void): void => {
    const navigation = useStackNavigation();
    usePreventRemove(isLocked, ({ data: { action } }) => {
        if (action.type === 'GO_BACK') {
            onBlocked();
        } else {
            // The end of the run and a link still replace the Timer.
            navigation.dispatch(action);
        }
    });
};
