import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { NumberInput } from '@src/components/ui/NumberInput';
import { Stepper } from '@src/components/ui/Stepper';
import { MAX_REPEAT, MIN_REPEAT } from '@src/core/routine/limits';

import { styles } from './stepperInput.styles';

interface RepeatStepperProps {
    /** The accessibility label of the field. */
    label: string;
    value: number;
    /** Takes the width of a `DurationStepper`, to align with one. */
    isWide?: boolean;
    onChange: (value: number) => void;
    onFocus?: () => void;
    onBlur?: () => void;
}

export const RepeatStepper = ({
    label,
    value,
    isWide = false,
    onChange,
    ...focusProps
}: RepeatStepperProps): ReactNode => (
    <Stepper
        name={label.toLowerCase()}
        valueText={String(value)}
        canDecrease={value > MIN_REPEAT}
        canIncrease={value < MAX_REPEAT}
        onStep={(direction) => {
            // The field shows the typed digits until it loses focus.
            Keyboard.dismiss();
            onChange(Math.min(value + direction, MAX_REPEAT));
        }}
    >
        <NumberInput
            label={label}
            variant="number"
            text={`${value}×`}
            onChange={onChange}
            {...focusProps}
            style={[styles.input, isWide ? styles.wide : styles.repeat]}
        />
    </Stepper>
);
