import type { ReactNode } from 'react';
import Animated, {
    useAnimatedStyle,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActiveRun } from '@src/core/run/schema';
import { useRunColors } from '@src/theme/useRunColors';

const CROSS_FADE_MS = 300;

interface PhaseBackgroundProps {
    run: ActiveRun;
    children: ReactNode;
}

export const PhaseBackground = ({
    run,
    children,
}: PhaseBackgroundProps): ReactNode => {
    const { surface } = useRunColors(run);
    const insets = useSafeAreaInsets();
    const colorStyle = useAnimatedStyle(() => ({
        backgroundColor: withTiming(surface, { duration: CROSS_FADE_MS }),
    }));
    const frameStyle = {
        flex: 1,
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
    };
    return (
        <Animated.View style={[frameStyle, colorStyle]}>
            {children}
        </Animated.View>
    );
};
