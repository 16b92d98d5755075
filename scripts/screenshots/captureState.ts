import { test, type Page, type ViewportSize } from '@playwright/test';

import { openPreview, type PreviewOptions } from '../../test/e2e/previewPage';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const ANIMATION_TIMEOUT_MS = 400;
const KEYBOARD_HEIGHT_FRACTION = 0.45;

interface Variant {
    name: string;
    viewport: ViewportSize;
    colorScheme: 'light' | 'dark';
    hasLargeText?: boolean;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

const VARIANTS: Variant[] = [
    { name: '1-phone-light', viewport: PHONE, colorScheme: 'light' },
    { name: '2-phone-dark', viewport: PHONE, colorScheme: 'dark' },
    { name: '3-small-light', viewport: SMALL_PHONE, colorScheme: 'light' },
    { name: '4-small-dark', viewport: SMALL_PHONE, colorScheme: 'dark' },
    { name: '5-tablet-light', viewport: TABLET, colorScheme: 'light' },
    { name: '6-tablet-dark', viewport: TABLET, colorScheme: 'dark' },
    // Last, because the enlargement is not undone.
    {
        name: '7-large-text',
        viewport: PHONE,
        colorScheme: 'light',
        hasLargeText: true,
    },
];

/**
 * Approximates a 200% font scale, which a browser lacks. It reads the props
 * that limit scaling on a phone from the React fiber of each text element.
 */
const enlargeText = (page: Page): Promise<void> =>
    page.evaluate(() => {
        interface Fiber {
            memoizedProps?: {
                allowFontScaling?: boolean;
                maxFontSizeMultiplier?: number;
            } | null;
            return: Fiber | null;
        }
        const elements = document.querySelectorAll<HTMLElement>(
            '[dir="auto"], [dir="ltr"], input, textarea',
        );
        for (const element of elements) {
            const entry = Object.entries(element).find(([key]) =>
                key.startsWith('__reactFiber'),
            );
            let fiber = entry?.[1] as Fiber | null | undefined;
            let scale = 2;
            for (let depth = 0; fiber && depth < 8; depth += 1) {
                const props = fiber.memoizedProps;
                scale = Math.min(
                    scale,
                    props?.allowFontScaling === false
                        ? 1
                        : (props?.maxFontSizeMultiplier ?? 2),
                );
                fiber = fiber.return;
            }
            const { fontSize, lineHeight } = getComputedStyle(element);
            element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
            element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        }
    });

interface StateOptions extends PreviewOptions {
    isLandscape?: boolean;
    /** Approximates an open keyboard, which a browser lacks, by a shorter viewport. */
    isKeyboardOpen?: boolean;
}

const getViewport = (
    { width, height }: ViewportSize,
    { isLandscape, isKeyboardOpen }: StateOptions,
): ViewportSize => {
    if (isLandscape) {
        return { width: height, height: width };
    }
    return {
        width,
        height: isKeyboardOpen
            ? Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION))
            : height,
    };
};

/** Writes `<name>.<variant>.png` for each theme and size, after `reachState`. */
export const captureState = (
    name: string,
    options: StateOptions,
    reachState: (page: Page) => Promise<void>,
): void =>
    test(name, async ({ page }) => {
        await openPreview(page, options);
        await reachState(page);
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        // The state must not change while the variants are captured.
        await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
        for (const {
            name: variantName,
            viewport,
            colorScheme,
            hasLargeText,
        } of VARIANTS) {
            await page.setViewportSize(getViewport(viewport, options));
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
            if (hasLargeText) {
                await enlargeText(page);
            }
            if (options.isKeyboardOpen) {
                // A phone scrolls the focused field into view.
                await page.evaluate(() =>
                    document.activeElement?.scrollIntoView({
                        block: 'nearest',
                    }),
                );
            }
            await page.screenshot({
                path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png`,
            });
        }
    });
