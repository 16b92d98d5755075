import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { useStyles } from './Stepper.styles';

interface StepperProps {
    /** Names the value in the button labels: `Increase <name>`. */
    name: string;
    canDecrease: boolean;
    canIncrease: boolean;
    onStep: (direction: -1 | 1) => void;
    /** The value, as text or as a field. */
    children: ReactNode;
}

export const Stepper = ({
    name,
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
                disabled={!canDecrease}
                onPress={() => onStep(-1)}
            />
            <View style={styles.value}>{children}</View>
            <IconButton
                icon="add"
                label={`Increase ${name}`}
                disabled={!canIncrease}
                onPress={() => onStep(1)}
            />
        </View>
    );
};
