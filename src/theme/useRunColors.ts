import type { ActiveRun } from '@src/core/run/schema';
import { getCurrentStep, isGettingReady } from '@src/core/run/selectors';

import type { PhaseColors } from './colors';
import { useTheme } from './theme';

/** Returns the colors of the current phase. They are neutral during Get ready. */
export const useRunColors = (run: ActiveRun | null): PhaseColors => {
    const { colors } = useTheme();
    return run && !isGettingReady(run)
        ? colors.phases[getCurrentStep(run).type]
        : { fill: colors.text, accent: colors.text, surface: colors.control };
};
