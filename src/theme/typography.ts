import type { TextStyle } from 'react-native';

import BarlowCondensed_600SemiBold from '@assets/fonts/BarlowCondensed_600SemiBold.ttf';
import BarlowCondensed_700Bold from '@assets/fonts/BarlowCondensed_700Bold.ttf';

export const FONT_ASSETS = {
    BarlowCondensed_600SemiBold,
    BarlowCondensed_700Bold,
};

const createDisplayStyle = (
    fontFamily: keyof typeof FONT_ASSETS,
    fontSize: number,
): TextStyle => ({
    fontSize,
    fontFamily,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
});

// Only running text sets a line height. Android scales one past the limit of
// `maxFontSizeMultiplier`, and clips a fallback glyph that is taller.
export const TEXT_STYLES = {
    title: {
        ...createDisplayStyle('BarlowCondensed_700Bold', 40),
        textTransform: 'uppercase',
    },
    heading: {
        ...createDisplayStyle('BarlowCondensed_700Bold', 30),
        textTransform: 'uppercase',
    },
    section: {
        ...createDisplayStyle('BarlowCondensed_600SemiBold', 20),
        letterSpacing: 1,
        textTransform: 'uppercase',
    },
    largeNumber: createDisplayStyle('BarlowCondensed_700Bold', 34),
    number: createDisplayStyle('BarlowCondensed_700Bold', 26),
    callout: createDisplayStyle('BarlowCondensed_600SemiBold', 26),
    strong: { fontSize: 17, fontWeight: '600' },
    body: { fontSize: 16, lineHeight: 22 },
    label: { fontSize: 15, fontWeight: '600' },
    caption: { fontSize: 14, lineHeight: 19 },
    small: { fontSize: 12, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Display text is large already, so it follows the font scale only in part. */
export const getMaxFontScale = (variant: TextVariant): number =>
    'fontFamily' in TEXT_STYLES[variant] ? 1.3 : 2;
