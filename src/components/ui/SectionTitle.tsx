import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './SectionTitle.styles';
import { ThemedText } from './ThemedText';

interface SectionTitleProps {
    title: string;
    hint?: string;
}

export const SectionTitle = ({ title, hint }: SectionTitleProps): ReactNode => (
    <View style={styles.row}>
        <ThemedText role="heading" variant="section" tone="secondaryText">
            {title}
        </ThemedText>
        {hint !== undefined && (
            <ThemedText
                variant="caption"
                tone="secondaryText"
                style={styles.hint}
            >
                {hint}
            </ThemedText>
        )}
    </View>
);
