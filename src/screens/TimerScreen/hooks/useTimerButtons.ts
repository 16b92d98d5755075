import type { IconButtonProps } from '@src/components/ui/IconButton';
import { useStackNavigation } from '@src/navigation/routes';
import { useStores } from '@src/state/hooks';

import { useBackLock } from './useBackLock';
import { useStopPrompt } from './useStopPrompt';

export interface TimerButton extends Omit<IconButtonProps, 'icon'> {
    /** Without an icon, the button shows `text`. */
    icon?: IconButtonProps['icon'];
    text?: string;
    isPrimary?: boolean;
}

export type TimerButtons = Record<
    | 'close'
    | 'display'
    | 'lock'
    | 'stop'
    | 'previous'
    | 'pause'
    | 'next'
    | 'extend',
    TimerButton
>;

interface TimerButtonOptions {
    isPaused: boolean;
    isClassDisplay: boolean;
    isLocked: boolean;
    onClassDisplayChange: (isClassDisplay: boolean) => void;
    onLockChange: (isLocked: boolean) => void;
}

/** Describes the buttons once, for both layouts to arrange. */
export const useTimerButtons = ({
    isPaused,
    isClassDisplay,
    isLocked,
    onClassDisplayChange,
    onLockChange,
}: TimerButtonOptions): TimerButtons => {
    const navigation = useStackNavigation();
    const stores = useStores();
    const confirmStop = useStopPrompt();
    const { extend, pause, resume, rewind, skip } = stores.run.getState();
    const { hideToast, showToast } = stores.feedback.getState();

    const showUnlockHint = (): void =>
        showToast({ message: 'Hold the lock to unlock' });
    useBackLock(isLocked, showUnlockHint);

    const unlockControls = (): void => {
        hideToast();
        onLockChange(false);
    };
    const unlockButton: TimerButton = {
        icon: 'lock-closed',
        label: 'Unlock controls',
        isPrimary: true,
        onPress: showUnlockHint,
        onLongPress: unlockControls,
        // A screen reader's double tap unlocks: as an action on Android, as a tap on iOS.
        accessibilityActions: [{ name: 'activate', label: 'Unlock controls' }],
        onAccessibilityTap: unlockControls,
        onAccessibilityAction: unlockControls,
    };
    const lockButton: TimerButton = {
        icon: 'lock-open-outline',
        label: 'Lock controls',
        onPress: () => onLockChange(true),
    };

    const disabled = isLocked;
    return {
        lock: isLocked ? unlockButton : lockButton,
        close: {
            icon: 'chevron-down',
            label: 'Close timer',
            disabled,
            onPress: () => navigation.goBack(),
        },
        display: {
            icon: isClassDisplay ? 'contract-outline' : 'expand-outline',
            label: isClassDisplay ? 'Ring display' : 'Class display',
            disabled,
            onPress: () => onClassDisplayChange(!isClassDisplay),
        },
        stop: { icon: 'stop', label: 'Stop', disabled, onPress: confirmStop },
        previous: {
            icon: 'play-skip-back',
            label: 'Previous',
            disabled,
            onPress: rewind,
        },
        pause: {
            icon: isPaused ? 'play' : 'pause',
            label: isPaused ? 'Resume' : 'Pause',
            isPrimary: true,
            disabled,
            onPress: isPaused ? resume : pause,
        },
        next: {
            icon: 'play-skip-forward',
            label: 'Next',
            disabled,
            onPress: skip,
        },
        extend: {
            text: '+10s',
            label: 'Add 10 seconds',
            disabled,
            onPress: extend,
        },
    };
};
