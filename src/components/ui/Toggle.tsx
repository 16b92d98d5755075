import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    withTiming,
} from 'react-native-reanimated';

import { SHORT_ANIMATION_MS } from '@src/theme/motion';

import { THUMB_TRAVEL, useStyles } from './Toggle.styles';
import { Touchable } from './Touchable';

interface ToggleProps {
    /** The accessibility label. */
    label: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** Unlike the native `Switch`, it moves only when `isOn` does: after the save. */
export const Toggle = ({ label, isOn, onChange }: ToggleProps): ReactNode => {
    const styles = useStyles();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
                    duration: SHORT_ANIMATION_MS,
                }),
            },
        ],
    }));
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            style={styles.target}
        >
            <View style={[styles.track, isOn && styles.trackOn]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </Touchable>
    );
};
