import { useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { Toast } from '@src/state/feedbackStore';
import { useStores } from '@src/state/hooks';

interface UndoToast {
    show: (message: string, onUndo: () => void) => void;
    /** Leaves any other toast visible. */
    hide: () => void;
}

/** The toast is hidden on unmount, when there is no form left to restore. */
export const useUndoToast = (): UndoToast => {
    const { feedback } = useStores();
    const toastRef = useRef<Toast | null>(null);

    const undoToast = useMemo<UndoToast>(
        () => ({
            show: (message, onPress) => {
                // The keyboard would cover the toast.
                Keyboard.dismiss();
                const toast = { message, action: { label: 'Undo', onPress } };
                toastRef.current = toast;
                feedback.getState().showToast(toast);
            },
            hide: () => {
                if (feedback.getState().toast === toastRef.current) {
                    feedback.getState().hideToast();
                }
            },
        }),
        [feedback],
    );
    useEffect(() => undoToast.hide, [undoToast]);
    return undoToast;
};
