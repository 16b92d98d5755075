import type { ReactNode } from 'react';
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { styles } from './Touchable.styles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, and visible pressed and disabled states. */
export const Touchable = ({
    style,
    ...pressableProps
}: TouchableProps): ReactNode => {
    const isMotionReduced = useReducedMotion();
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                pressed && !isMotionReduced && styles.scaled,
                pressableProps.disabled && styles.disabled,
            ]}
            {...pressableProps}
        />
    );
};
