import { THEMES } from '@src/theme/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const parseHex = (color: string) =>
    [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));

/** Returns the opaque color of an `rgba()` `overlay` on `background`. */
const blendOverlay = (overlay: string, background: string) => {
    const channels = overlay.match(/[\d.]+/g)!.map(Number);
    const alpha = channels[3]!;
    const hexPairs = parseHex(background).map((value, index) =>
        Math.round(value * (1 - alpha) + channels[index]! * alpha)
            .toString(16)
            .padStart(2, '0'),
    );
    return `#${hexPairs.join('')}`;
};

// The formulas are those of WCAG 2.
const getLuminance = (color: string) => {
    const [red, green, blue] = parseHex(color)
        .map((value) => value / 255)
        .map((value) =>
            value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
        );
    return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
};

const getContrast = (...colors: [string, string]) => {
    const luminances = colors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(Object.values(THEMES))('the $name theme', ({ colors }) => {
    const grounds = ['background', 'card', 'control'] as const;
    const textPairs = [
        ...(['text', 'secondaryText', 'error'] as const).flatMap((text) =>
            grounds.map((ground) => [
                `${text} on ${ground}`,
                colors[text],
                colors[ground],
            ]),
        ),
        ['inverseText on text', colors.inverseText, colors.text],
        ['onDanger on danger', colors.onDanger, colors.danger],
        ...Object.entries(colors.phases).flatMap(
            ([type, { accent, surface }]) => [
                [`the ${type} accent on its surface`, accent, surface],
                [`the ${type} accent on a card`, accent, colors.card],
                [
                    `inverseText on the ${type} accent`,
                    colors.inverseText,
                    accent,
                ],
                [`text on the ${type} surface`, colors.text, surface],
                [
                    `text on a ${type} control`,
                    colors.text,
                    blendOverlay(colors.overlay, surface),
                ],
            ],
        ),
    ];

    test.each(textPairs)(
        '%s has a contrast of 4.5',
        (_, foreground, background) => {
            expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(
                MIN_TEXT_CONTRAST,
            );
        },
    );

    test('the star on a card has a contrast of 3', () => {
        expect(getContrast(colors.star, colors.card)).toBeGreaterThanOrEqual(
            MIN_ICON_CONTRAST,
        );
    });
});
