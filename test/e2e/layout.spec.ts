import { expect, test, type Locator, type Page } from '@playwright/test';

import { getButton, openPreview, skipSeconds } from './previewPage';

const SMALL_PHONE = { width: 320, height: 568 };

const getTop = async (locator: Locator) => (await locator.boundingBox())?.y;

/** Stars a preset, and returns the count of animations that its new row starts. */
const countRowAnimations = async (page: Page) => {
    await openPreview(page);
    await page.evaluate(() => {
        let animationCount = 0;
        document.addEventListener('animationstart', () => {
            animationCount += 1;
            document.body.dataset.animationCount = String(animationCount);
        });
    });
    await getButton(page, 'Favorite Basic class').click();
    await expect(
        page.getByRole('button', { name: 'Start Basic class' }),
    ).toHaveCount(2);
    // A click waits for two animation frames.
    await page.getByRole('heading', { name: 'Favorites' }).click();
    return page.evaluate(() =>
        Number(document.body.dataset.animationCount ?? 0),
    );
};

test('a new row fades in, and no other row does', async ({ page }) => {
    expect(await countRowAnimations(page)).toBe(1);
});

test('a new row does not animate under Reduce Motion', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });

    expect(await countRowAnimations(page)).toBe(0);
});

test('the three counts of the Summary share a row on a small phone', async ({
    page,
}) => {
    await page.setViewportSize(SMALL_PHONE);
    await openPreview(page);
    await getButton(page, 'Start Basic class').click();
    await skipSeconds(page, 800);

    expect(await getTop(page.getByLabel('Extensions: 0'))).toBe(
        await getTop(page.getByLabel('Phases completed: 9/9')),
    );
});

test('the Timer controls fit a small landscape window', async ({ page }) => {
    await page.setViewportSize({
        width: SMALL_PHONE.height,
        height: SMALL_PHONE.width,
    });
    await openPreview(page);

    await getButton(page, 'Start Basic class').click();

    await expect(getButton(page, 'Add 10 seconds')).toBeInViewport({
        ratio: 1,
    });
});
