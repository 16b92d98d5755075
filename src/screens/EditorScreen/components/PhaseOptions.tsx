import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { PillGroup } from '@src/components/ui/PillGroup';
import { SectionTitle } from '@src/components/ui/SectionTitle';
import { SwitchRow } from '@src/components/ui/SwitchRow';
import { PACE_INTERVALS_MS } from '@src/core/cues/reactionCalls';
import type { PhaseFormValues } from '@src/core/routine/phaseForm';

import { TechniquesField } from './TechniquesField';

const PACE_OPTIONS = [
    { value: 'slow', label: 'Slow' },
    { value: 'medium', label: 'Medium' },
    { value: 'fast', label: 'Fast' },
] as const;

interface PhaseOptionsProps {
    control: Control<PhaseFormValues>;
}

export const PhaseOptions = ({ control }: PhaseOptionsProps): ReactNode => {
    const switchSides = useController({ control, name: 'switchSides' }).field;
    const hasReaction = useController({ control, name: 'hasReaction' }).field;
    const pace = useController({ control, name: 'pace' }).field;
    const { min, max } = PACE_INTERVALS_MS[pace.value];
    return (
        <>
            <SwitchRow
                label="Switch sides"
                hint="A cue at the halfway point"
                isOn={switchSides.value}
                onChange={switchSides.onChange}
            />
            <SwitchRow
                label="Reaction calls"
                hint="Techniques called at random"
                isOn={hasReaction.value}
                onChange={hasReaction.onChange}
            />
            {hasReaction.value && (
                <>
                    <SectionTitle
                        title="Pace"
                        hint={`A call every ${min / 1000}–${max / 1000} s`}
                    />
                    <PillGroup
                        label="Pace"
                        options={PACE_OPTIONS}
                        value={pace.value}
                        onChange={pace.onChange}
                    />
                    <TechniquesField control={control} />
                </>
            )}
        </>
    );
};
