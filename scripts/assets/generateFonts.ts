import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

import { ICON_NAMES } from './iconNames';

const ICON_FONT =
    require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const DISPLAY_PACKAGE = dirname(
    require.resolve('@expo-google-fonts/barlow-condensed'),
);
const DISPLAY_WEIGHTS = ['600SemiBold', '700Bold'];

// Every script that Barlow covers lies below this code point.
const LAST_DISPLAY_CODE_POINT = 0x22ff;

// Hinting has no effect at the sizes and pixel densities of the app.
const SUBSET_OPTIONS = {
    targetFormat: 'sfnt' as const,
    noHinting: true,
    keepFeatures: ['ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
};

const writeSubset = async (
    sourcePath: string,
    codePoints: number[],
    outputPath: string,
): Promise<void> => {
    const text = String.fromCodePoint(...codePoints);
    writeFileSync(
        outputPath,
        await subsetFont(readFileSync(sourcePath), text, SUBSET_OPTIONS),
    );
};

/** Writes the fonts without the glyphs and tables that the app does not use. */
export const generateFonts = async (outputDirectory: string): Promise<void> => {
    mkdirSync(outputDirectory, { recursive: true });

    const glyphs = Object.fromEntries(
        ICON_NAMES.map((name) => [name, allGlyphs[name]]),
    );
    writeFileSync(
        join(outputDirectory, 'iconGlyphs.json'),
        `${JSON.stringify(glyphs, null, 4)}\n`,
    );
    await writeSubset(
        ICON_FONT,
        Object.values(glyphs),
        join(outputDirectory, 'Ionicons.ttf'),
    );

    const codePoints = Array.from(
        { length: LAST_DISPLAY_CODE_POINT },
        (_, index) => index + 1,
    );
    for (const weight of DISPLAY_WEIGHTS) {
        const fileName = `BarlowCondensed_${weight}.ttf`;
        await writeSubset(
            join(DISPLAY_PACKAGE, weight, fileName),
            codePoints,
            join(outputDirectory, fileName),
        );
    }
    copyFileSync(
        join(DISPLAY_PACKAGE, 'LICENSE_FONT'),
        join(outputDirectory, 'BarlowCondensed.LICENSE'),
    );
};
