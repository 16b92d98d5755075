import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastView } from '@src/components/ui/ToastView';
import { useFeedbackStore } from '@src/state/hooks';

const TOAST_DURATION_MS = 5000;

export const ToastHost = (): ReactNode => {
    const toast = useFeedbackStore((state) => state.toast);
    const hideToast = useFeedbackStore((state) => state.hideToast);

    useEffect(() => {
        if (!toast) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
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
