import type { ReactNode } from 'react';

import { describePhase } from '@src/core/run/describeRun';
import type { ActiveRun } from '@src/core/run/schema';
import { useRunColors } from '@src/theme/useRunColors';

import { SizedText } from './SizedText';

interface PhaseNameProps {
    run: ActiveRun;
    fontSize: number;
}

export const PhaseName = ({ run, fontSize }: PhaseNameProps): ReactNode => {
    const { accent } = useRunColors(run);
    return (
        <SizedText
            testID="timer-phase-type"
            role="heading"
            variant="title"
            fontSize={fontSize}
            style={{ color: accent, letterSpacing: fontSize * 0.04 }}
        >
            {describePhase(run)}
        </SizedText>
    );
};
