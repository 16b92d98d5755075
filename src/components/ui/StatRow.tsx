import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './StatRow.styles';
import { ThemedText } from './ThemedText';

interface StatRowProps {
    stats: { label: string; value: string }[];
    isCentered?: boolean;
}

export const StatRow = ({
    stats,
    isCentered = false,
}: StatRowProps): ReactNode => (
    <View style={styles.row}>
        {stats.map(({ label, value }) => (
            <View
                key={label}
                accessible
                aria-label={`${label}: ${value}`}
                style={[styles.stat, isCentered && styles.centered]}
            >
                <ThemedText variant="largeNumber">{value}</ThemedText>
                <ThemedText
                    variant="caption"
                    tone="secondaryText"
                    maxFontSizeMultiplier={1.4}
                    style={isCentered && styles.centeredLabel}
                >
                    {label}
                </ThemedText>
            </View>
        ))}
    </View>
);
