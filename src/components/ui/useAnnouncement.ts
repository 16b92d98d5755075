import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a screen reader when it changes. iOS has no live regions. */
export const useAnnouncement = (message: string | undefined): void => {
    useEffect(() => {
        if (message !== undefined) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
};
