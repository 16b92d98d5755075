import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { Icon, type IconName } from '@src/components/ui/Icon';
import { ThemedText } from '@src/components/ui/ThemedText';

import { styles } from './EmptyGuide.styles';

const HINTS: { icon: IconName; title: string; text: string }[] = [
    {
        icon: 'timer-outline',
        title: 'Start with a phase',
        text: 'One timed block, like a 5:00 warmup.',
    },
    {
        icon: 'repeat',
        title: 'Repeat with a group',
        text: 'Rounds of phases, like 3 × kicks and rest.',
    },
    {
        icon: 'people-outline',
        title: 'Pair up in a partner drill',
        text: 'Rounds of attack, defense and rest.',
    },
];

/** Explains the three buttons of the footer while the routine has no items. */
export const EmptyGuide = (): ReactNode => (
    <Card style={styles.card}>
        {HINTS.map(({ icon, title, text }) => (
            <View key={icon} style={styles.row}>
                <Icon name={icon} size={24} />
                <View style={styles.texts}>
                    <ThemedText variant="label">{title}</ThemedText>
                    <ThemedText variant="caption" tone="secondaryText">
                        {text}
                    </ThemedText>
                </View>
            </View>
        ))}
    </Card>
);
