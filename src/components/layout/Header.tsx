import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';
import { styles } from './Header.styles';

interface HeaderProps {
    title?: string;
    onBack?: () => void;
    /** The buttons at the trailing edge. */
    children?: ReactNode;
}

export const Header = ({ title, onBack, children }: HeaderProps): ReactNode => (
    <View style={styles.header}>
        {onBack && (
            <IconButton
                icon="chevron-back"
                iconSize={26}
                label="Back"
                onPress={onBack}
                style={styles.back}
            />
        )}
        <View style={styles.title}>
            {title !== undefined && (
                <ThemedText
                    role="heading"
                    variant="title"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                    adjustsFontSizeToFit
                >
                    {title}
                </ThemedText>
            )}
        </View>
        {children}
    </View>
);
