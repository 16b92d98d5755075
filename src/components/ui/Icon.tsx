import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '@src/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** Decorative: the control or text beside an icon carries the label. */
export const Icon = ({ name, size = 22, color }: IconProps): ReactNode => {
    const { colors } = useTheme();
    return (
        <Ionicons
            aria-hidden
            name={name}
            size={size}
            color={color ?? colors.text}
        />
    );
};
