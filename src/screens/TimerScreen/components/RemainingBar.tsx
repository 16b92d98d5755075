import type { ReactNode } from 'react';

import { ProgressBar } from '@src/components/ui/ProgressBar';
import type { ActiveRun } from '@src/core/run/schema';
import { getRemainingFraction } from '@src/core/run/selectors';
import { useRunTime } from '@src/state/hooks';
import { useTheme } from '@src/theme/theme';
import { useRunColors } from '@src/theme/useRunColors';

interface RemainingBarProps {
    run: ActiveRun;
    height: number;
}

/** Empties as the ring does. */
export const RemainingBar = ({ run, height }: RemainingBarProps): ReactNode => {
    const { colors } = useTheme();
    const { accent } = useRunColors(run);
    const fraction = useRunTime(getRemainingFraction);
    return (
        <ProgressBar
            fraction={fraction}
            height={height}
            color={accent}
            trackColor={colors.overlay}
        />
    );
};
