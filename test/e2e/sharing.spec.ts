import { expect, test } from '@playwright/test';

import { SHARED_LINK, SHARED_ROUTINE } from '../fixtures/sharing';
import { getButton, getVisibleText, openPreview } from './previewPage';

test('a shared message, quoted in a chat, imports on another device', async ({
    page,
    browser,
}) => {
    await openPreview(page, {
        storedValues: { 'routines.v1': [SHARED_ROUTINE] },
    });
    let message = '';
    page.on('dialog', (dialog) => {
        message = dialog.defaultValue();
        void dialog.dismiss();
    });
    await getButton(page, /^Open Tuesday/).click();
    await getButton(page, 'Share').click();
    await expect.poll(() => message).toContain('sijak://');

    const recipientPage = await browser.newPage();
    await openPreview(recipientPage);
    await getButton(recipientPage, 'Import routine').click();
    await recipientPage
        .getByLabel('Message or link')
        .fill(`Master Kim wrote:\r\n${message.replace(/^/gm, '> ')}.`);
    await getButton(recipientPage, 'Save routine').click();
    await getButton(recipientPage, 'Start').click();

    await expect(recipientPage.getByTestId('timer-phase-type')).toHaveText(
        'Warmup',
    );
    await recipientPage.close();
});

test('a link opens its preview at launch, and saves into the list', async ({
    page,
}) => {
    await openPreview(page, { query: `?link=${SHARED_LINK}` });

    await getButton(page, 'Save routine').click();
    await expect(getButton(page, 'Edit')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(getVisibleText(page, '12:40 · 8 steps')).toBeVisible();
});

test('a truncated link names the cause', async ({ page }) => {
    await openPreview(page, { query: `?link=${SHARED_LINK.slice(0, 80)}` });

    await expect(page.getByRole('alert')).toContainText('cut off');
});
