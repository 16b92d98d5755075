import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import iconGlyphs from '@assets/fonts/iconGlyphs.json';
import iconFont from '@assets/fonts/Ionicons.ttf';
import { useTheme } from '@src/theme/theme';

// To add an icon, list it in scripts/assets/iconNames.ts and generate the assets.
const Ionicons = createIconSet(iconGlyphs, 'ionicons', iconFont);

export type IconName = keyof typeof iconGlyphs;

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
