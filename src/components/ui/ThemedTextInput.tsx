import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@src/theme/theme';
import {
    getMaxFontScale,
    TEXT_STYLES,
    type TextVariant,
} from '@src/theme/typography';

import { styles } from './ThemedTextInput.styles';

export interface ThemedTextInputProps extends TextInputProps {
    /** The accessibility label. */
    label: string;
    variant?: TextVariant;
    ref?: Ref<TextInput>;
}

export const ThemedTextInput = ({
    label,
    variant = 'strong',
    style,
    ...inputProps
}: ThemedTextInputProps): ReactNode => {
    const { name, colors } = useTheme();
    return (
        <TextInput
            aria-label={label}
            keyboardAppearance={name}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.text}
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[
                TEXT_STYLES[variant],
                styles.input,
                { color: colors.text },
                style,
            ]}
            {...inputProps}
        />
    );
};
