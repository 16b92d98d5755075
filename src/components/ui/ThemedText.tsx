import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@src/theme/theme';
import {
    getMaxFontScale,
    TEXT_STYLES,
    type TextVariant,
} from '@src/theme/typography';

interface ThemedTextProps extends TextProps {
    variant?: TextVariant;
    tone?: 'text' | 'secondaryText' | 'inverseText' | 'error';
}

export const ThemedText = ({
    variant = 'body',
    tone = 'text',
    style,
    ...textProps
}: ThemedTextProps): ReactNode => {
    const { colors } = useTheme();
    return (
        <Text
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[TEXT_STYLES[variant], { color: colors[tone] }, style]}
            {...textProps}
        />
    );
};
