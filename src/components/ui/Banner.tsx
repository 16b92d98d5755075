import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@src/theme/theme';

import { styles } from './Banner.styles';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface BannerProps {
    tone: 'warning' | 'error';
    icon: IconName;
    title: string;
    message: string;
    action?: { label: string; onPress: () => void };
}

export const Banner = ({
    tone,
    icon,
    title,
    message,
    action,
}: BannerProps): ReactNode => {
    const { phases } = useTheme().colors;
    const { accent, surface } =
        tone === 'warning' ? phases.warmup : phases.attack;
    return (
        <Card
            aria-live="polite"
            style={[styles.banner, { backgroundColor: surface }]}
        >
            <Icon name={icon} size={20} color={accent} />
            <View style={styles.texts}>
                <ThemedText variant="label">{title}</ThemedText>
                <ThemedText variant="caption">{message}</ThemedText>
                {action && (
                    <Touchable
                        aria-label={action.label}
                        onPress={action.onPress}
                        style={styles.action}
                    >
                        <ThemedText variant="label" style={{ color: accent }}>
                            {action.label}
                        </ThemedText>
                    </Touchable>
                )}
            </View>
        </Card>
    );
};
