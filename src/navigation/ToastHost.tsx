import { useEffect, type ReactNode } from 'react';

import { ToastView } from '@src/components/ui/ToastView';
import { useAnnouncement } from '@src/components/ui/useAnnouncement';
import { useFeedbackStore } from '@src/state/hooks';

const TOAST_DURATION_MS = 5000;

export const ToastHost = (): ReactNode => {
    const toast = useFeedbackStore((state) => state.toast);
    const hideToast = useFeedbackStore((state) => state.hideToast);
    useAnnouncement(toast?.message);

    useEffect(() => {
        if (!toast) {
            return;
        }
        const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [toast, hideToast]);

    if (!toast) {
        return null;
    }
    const { message, action } = toast;
    return (
        <ToastView
            message={message}
            action={
                action && {
                    label: action.label,
                    onPress: () => {
                        hideToast();
                        action.onPress();
                    },
                }
            }
        />
    );
};
