import { useLayoutEffect, useState, type ReactNode } from 'react';

import type { ScreenProps } from '@src/navigation/routes';
import { useRunStore } from '@src/state/hooks';

import { ClassLayout } from './components/ClassLayout';
import { PhaseBackground } from './components/PhaseBackground';
import { RingLayout } from './components/RingLayout';
import { useKeepScreenOn } from './hooks/useKeepScreenOn';
import { usePhaseAnnouncement } from './hooks/usePhaseAnnouncement';
import { useTimerButtons } from './hooks/useTimerButtons';

export const TimerScreen = ({
    navigation,
}: ScreenProps<'Timer'>): ReactNode => {
    // The checkpoint does not change on a tick, so neither does this screen.
    const run = useRunStore(({ checkpoint }) => checkpoint);
    const [isClassDisplay, setIsClassDisplay] = useState(false);
    const [isLocked, setIsLocked] = useState(false);
    const buttons = useTimerButtons({
        isPaused: run?.state === 'paused',
        isClassDisplay,
        isLocked,
        onClassDisplayChange: setIsClassDisplay,
        onLockChange: setIsLocked,
    });
    useKeepScreenOn();
    usePhaseAnnouncement(run);

    useLayoutEffect(() => {
        navigation.setOptions({
            orientation: isClassDisplay ? 'landscape' : 'portrait_up',
            autoHideHomeIndicator: isClassDisplay,
            gestureEnabled: !isLocked,
        });
    }, [navigation, isClassDisplay, isLocked]);

    if (!run) {
        return null;
    }
    const Layout = isClassDisplay ? ClassLayout : RingLayout;
    return (
        <PhaseBackground run={run}>
            <Layout run={run} buttons={buttons} />
        </PhaseBackground>
    );
};
