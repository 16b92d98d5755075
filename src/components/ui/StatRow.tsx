import type { ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { styles } from './StatRow.styles';
import { ThemedText } from './ThemedText';

// In a narrower window, three large numbers do not fit one row.
const MIN_LARGE_NUMBER_WIDTH = 360;
const UNIT_PATTERN = /(\s[a-z]+)/i;

interface StatRowProps {
    stats: { label: string; value: string }[];
    isCentered?: boolean;
}

/** Sets the units of `value`, such as `min` or `PM`, in smaller type. */
const renderValue = (value: string): ReactNode =>
    value.split(UNIT_PATTERN).map((part, index) =>
        UNIT_PATTERN.test(part) ? (
            <Text key={index} style={styles.unit}>
                {part}
            </Text>
        ) : (
            part
        ),
    );

export const StatRow = ({
    stats,
    isCentered = false,
}: StatRowProps): ReactNode => {
    const isNarrow = useWindowDimensions().width < MIN_LARGE_NUMBER_WIDTH;
    return (
        <View style={[styles.row, isCentered && styles.centeredRow]}>
            {stats.map(({ label, value }) => (
                <View
                    key={label}
                    accessible
                    aria-label={`${label}: ${value}`}
                    style={isCentered ? styles.centeredStat : styles.stat}
                >
                    <ThemedText
                        variant={isNarrow ? 'number' : 'largeNumber'}
                        maxFontSizeMultiplier={1.15}
                    >
                        {renderValue(value)}
                    </ThemedText>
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
};
