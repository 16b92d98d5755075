// Renders the mark as the app icon, notification icon and splash PNG files.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { createMarkSvg, type MarkColors } from './createMarkSvg';

interface ImageSpec {
    fileName: string;
    colors: MarkColors;
    markScale: number;
    // Transparent when omitted.
    background?: string;
    sizePixels?: number;
}

const DEFAULT_SIZE_PIXELS = 1024;

const IOS_MARK_SCALE = 0.76;
// Android's safe zone is a 66 dp circle on a 108 dp layer.
const ADAPTIVE_MARK_SCALE = 54 / 108;
// A 24 dp status bar icon has 1 dp of padding on each side.
const NOTIFICATION_MARK_SCALE = 22 / 24;
// Fits Android's 192 dp circular splash mask at an imageWidth of up to 200.
const SPLASH_MARK_SCALE = 0.94;

const LIGHT_COLORS: MarkColors = {
    letter: '#111318',
    firstArc: '#EF3B3B',
    secondArc: '#2F80F5',
};
const DARK_COLORS: MarkColors = { ...LIGHT_COLORS, letter: '#FAFAFA' };
// iOS maps luminance to the tint, so two grays keep the arcs distinct.
const TINTED_COLORS: MarkColors = {
    letter: '#FFFFFF',
    firstArc: '#D0D0D0',
    secondArc: '#8E8E8E',
};
// Android reads only the alpha channel of themed and notification icons.
const MONOCHROME_COLORS: MarkColors = {
    letter: '#FFFFFF',
    firstArc: '#FFFFFF',
    secondArc: '#FFFFFF',
};

const IMAGE_SPECS: ImageSpec[] = [
    {
        fileName: 'icon-light.png',
        colors: LIGHT_COLORS,
        markScale: IOS_MARK_SCALE,
        background: '#FFFFFF',
    },
    // Transparent, because iOS draws its own background behind a dark icon.
    {
        fileName: 'icon-dark.png',
        colors: DARK_COLORS,
        markScale: IOS_MARK_SCALE,
    },
    // Opaque, because Expo prebuild flattens a tinted icon onto white.
    {
        fileName: 'icon-tinted.png',
        colors: TINTED_COLORS,
        markScale: IOS_MARK_SCALE,
        background: '#000000',
    },
    {
        fileName: 'adaptive-foreground.png',
        colors: LIGHT_COLORS,
        markScale: ADAPTIVE_MARK_SCALE,
    },
    {
        fileName: 'adaptive-monochrome.png',
        colors: MONOCHROME_COLORS,
        markScale: ADAPTIVE_MARK_SCALE,
    },
    {
        fileName: 'notification-icon.png',
        colors: MONOCHROME_COLORS,
        markScale: NOTIFICATION_MARK_SCALE,
        sizePixels: 96,
    },
    {
        fileName: 'splash.png',
        colors: DARK_COLORS,
        markScale: SPLASH_MARK_SCALE,
    },
];

const renderPng = (spec: ImageSpec): Buffer => {
    const renderer = new Resvg(createMarkSvg(spec.colors, spec.markScale), {
        background: spec.background,
        fitTo: { mode: 'width', value: spec.sizePixels ?? DEFAULT_SIZE_PIXELS },
        font: { loadSystemFonts: false },
    });
    return renderer.render().asPng();
};

export const generateImages = (outputDirectory: string): void => {
    mkdirSync(outputDirectory, { recursive: true });
    for (const spec of IMAGE_SPECS) {
        writeFileSync(join(outputDirectory, spec.fileName), renderPng(spec));
    }
};
