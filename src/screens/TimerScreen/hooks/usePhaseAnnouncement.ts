import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describePhase, describePosition } from '@src/core/run/describeRun';
import type { ActiveRun } from '@src/core/run/schema';

/** Announces each transition to a screen reader. */
export const usePhaseAnnouncement = (run: ActiveRun | null): void => {
    const stepIndex = run?.currentIndex;
    const announcement =
        run && `${describePhase(run)}, ${describePosition(run)}`;

    useEffect(() => {
        if (announcement) {
            AccessibilityInfo.announceForAccessibility(announcement);
        }
    }, [announcement, stepIndex]);
};
