import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { useStyles } from './Stepper.styles';

interface StepperProps {
    /** Names the value in the button labels: `Increase <name>`. */
    name: string;
    /** Read with each button, so a screen reader tells the result of a step. */
    valueText: string;
    canDecrease: boolean;
    canIncrease: boolean;
    onStep: (direction: -1 | 1) => void;
    /** The value, as text or as a field. */
    children: ReactNode;
}

export const Stepper = ({
    name,
    valueText,
    canDecrease,
    canIncrease,
    onStep,
    children,
}: StepperProps): ReactNode => {
    const styles = useStyles();
    return (
        <View style={styles.stepper}>
            <IconButton
                icon="remove"
                label={`Decrease ${name}`}
                aria-valuetext={valueText}
                disabled={!canDecrease}
                onPress={() => onStep(-1)}
            />
            <View style={styles.value}>{children}</View>
            <IconButton
                icon="add"
                label={`Increase ${name}`}
                aria-valuetext={valueText}
                disabled={!canIncrease}
                onPress={() => onStep(1)}
            />
        </View>
    );
};
