import type { ComponentProps, ReactNode } from 'react';

import { ProgressBar } from '@src/components/ui/ProgressBar';
import { getCountdownMs, getStepElapsedMs } from '@src/core/run/selectors';
import { useRunTime } from '@src/state/hooks';

interface StepProgressBarProps extends Omit<
    ComponentProps<typeof ProgressBar>,
    'fraction'
> {
    startFraction: number;
    stepFraction: number;
}

/** Fills by `stepFraction`, from `startFraction`, as the current step passes. */
export const StepProgressBar = ({
    startFraction,
    stepFraction,
    ...barProps
}: StepProgressBarProps): ReactNode => {
    const elapsedFraction = useRunTime(
        (run) => getStepElapsedMs(run) / getCountdownMs(run),
    );
    return (
        <ProgressBar
            {...barProps}
            fraction={startFraction + elapsedFraction * stepFraction}
        />
    );
};
