import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHORT_ANIMATION_MS } from '@src/theme/motion';

import { ThemedText } from './ThemedText';
import { useStyles } from './ToastView.styles';
import { Touchable } from './Touchable';

interface ToastViewProps {
    message: string;
    action?: { label: string; onPress: () => void };
}

export const ToastView = ({ message, action }: ToastViewProps): ReactNode => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.container, { marginBottom: insets.bottom }]}>
            <Animated.View
                role="alert"
                entering={FadeInDown.duration(SHORT_ANIMATION_MS)}
                exiting={FadeOut.duration(SHORT_ANIMATION_MS)}
                style={styles.toast}
            >
                <ThemedText
                    variant="label"
                    tone="inverseText"
                    style={styles.message}
                >
                    {message}
                </ThemedText>
                {action && (
                    <Touchable
                        aria-label={action.label}
                        onPress={action.onPress}
                        style={styles.action}
                    >
                        <ThemedText
                            variant="label"
                            tone="inverseText"
                            style={styles.actionLabel}
                        >
                            {action.label}
                        </ThemedText>
                    </Touchable>
                )}
            </Animated.View>
        </View>
    );
};
