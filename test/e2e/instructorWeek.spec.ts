import { expect, test, type Page } from '@playwright/test';

import { getField, holdDrag } from './editorPage';
import {
    getButton,
    getVisibleText,
    openPreview,
    openTab,
    skipSeconds,
} from './previewPage';

const DAY_SEC = 24 * 60 * 60;

const submitPhase = async (page: Page, type: string, minutes: number) => {
    await page.getByRole('radio', { name: type }).click();
    await getField(page, 'Minutes').fill(String(minutes));
    await getField(page, 'Seconds').fill('0');
    await getButton(page, 'Done').click();
};

const buildClass = async (page: Page) => {
    await getButton(page, 'Create routine').click();
    await getField(page, 'Name').fill('Adults');
    await getButton(page, 'Add phase').click();
    await submitPhase(page, 'Poomsae', 15);
    await getButton(page, 'Add phase').click();
    await submitPhase(page, 'Warmup', 10);
    await holdDrag(page, 1, -80);
    await page.mouse.up();
    await expect(page.getByRole('button', { name: /^Edit / })).toHaveText([
        /Warmup/,
        /Poomsae/,
    ]);

    await getButton(page, 'Add group').click();
    await submitPhase(page, 'Kicks', 3);
    await getButton(page, 'Add phase to group').click();
    await submitPhase(page, 'Rest', 1);
    await getField(page, 'Repeat').fill('5');
    await getButton(page, 'Partner drill').click();
    await getField(page, 'Rounds').fill('12');
    await getButton(page, 'Done').click();
    await getButton(page, 'Save').click();

    await expect(getVisibleText(page, '1:00:00 · 48 steps')).toBeVisible();
};

const runClass = async (page: Page) => {
    const phaseType = page.getByTestId('timer-phase-type');
    await getButton(page, 'Start Adults').click();
    await expect(phaseType).toHaveText('Warmup');
    await getButton(page, 'Add 10 seconds').click();
    await skipSeconds(page, 610);
    await expect(phaseType).toHaveText('Poomsae');

    await getButton(page, 'Class display').click();
    await skipSeconds(page, 600);
    await getButton(page, 'Next').click();
    await expect(getVisibleText(page, 'Round 1/5')).toBeVisible();
    await skipSeconds(page, 35 * 60);

    await expect(page.getByLabel('Phases completed: 47/48')).toBeVisible();
    await expect(page.getByLabel('Skips: 1')).toBeVisible();
    await expect(page.getByLabel('Extensions: 1')).toBeVisible();
    await getButton(page, 'Done').click();
};

const shareAndImportClass = async (page: Page) => {
    let message = '';
    page.once('dialog', (dialog) => {
        message = dialog.defaultValue();
        void dialog.dismiss();
    });
    await getButton(page, /^Open Adults/).click();
    await getButton(page, 'Share').click();
    await expect.poll(() => message).toContain('sijak://');
    await getButton(page, 'Back').click();

    await getButton(page, 'Import routine').click();
    await getField(page, 'Message or link').fill(message);
    await getButton(page, 'Save routine').click();
    await expect(getButton(page, 'Edit')).toBeVisible();
    await expect(page.getByLabel('Total time: 1:00:00')).toBeVisible();
    await getButton(page, 'Back').click();
};

const addReminder = async (page: Page) => {
    await openTab(page, 'Settings');
    await getButton(page, 'Add reminder').click();
    await getField(page, 'Hour').fill('5');
    await page.getByRole('checkbox', { name: 'Wednesday' }).click();
    await getButton(page, 'Save').click();

    await expect(
        getButton(page, 'Edit reminder 5:00 PM, Wed, Fri'),
    ).toBeVisible();
};

test('an instructor builds, runs, shares and reviews a class without a console error', async ({
    page,
}) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) {
            consoleErrors.push(message.text());
        }
    });
    await openPreview(page);

    await buildClass(page);
    await runClass(page);
    await skipSeconds(page, 2 * DAY_SEC);
    await page.reload();
    await runClass(page);
    await shareAndImportClass(page);
    await addReminder(page);
    await openTab(page, 'History');

    await expect(page.getByLabel('Sessions: 2')).toBeVisible();
    await expect(page.getByTestId('session-row')).toHaveText([
        /Today.*Finished/,
        /Wed 13.*Finished/,
    ]);
    expect(consoleErrors).toEqual([]);
});
