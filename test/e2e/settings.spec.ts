import { expect, test, type Page } from '@playwright/test';

import { getButton, getVisibleText, openPreview, openTab } from './previewPage';

const expectDarkScreen = async (page: Page, title: string) => {
    await expect(
        page.getByRole('heading', { name: title, exact: true }),
    ).toHaveCSS('color', 'rgb(250, 250, 250)');
    await expect(page.locator('body')).toHaveCSS(
        'background-color',
        'rgb(0, 0, 0)',
    );
};

test('Dark applies to every tab at once and stays after a reload', async ({
    page,
}) => {
    await openPreview(page);
    await openTab(page, 'Settings');

    await page.getByRole('radio', { name: 'Dark' }).click();

    for (const title of ['Settings', 'History', 'Routines']) {
        await openTab(page, title);
        await expectDarkScreen(page, title);
    }
    await page.reload();
    await expectDarkScreen(page, 'Routines');
});

test('without permission, a reminder is saved, not active, and the banner shows', async ({
    page,
}) => {
    await openPreview(page, { query: '?notifications=denied' });
    await openTab(page, 'Settings');

    await getButton(page, 'Add reminder').click();
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'not active')).toBeVisible();
    await page.reload();
    await openTab(page, 'Settings');

    await expect(
        getButton(page, 'Edit reminder 6:00 PM, Wed, not active'),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Notifications are off')).toBeVisible();
});

test('a mistyped reminder time is reported, and saves once corrected', async ({
    page,
}) => {
    await openPreview(page);
    await openTab(page, 'Settings');
    await getButton(page, 'Add reminder').click();
    const minutes = page.getByLabel('Minutes');

    await minutes.fill('75');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(
        'The minutes must be 0 to 59',
    );
    await expect(minutes).toHaveValue('75');
    await minutes.fill('5');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Edit reminder 6:05 PM, Wed')).toBeVisible();
});
