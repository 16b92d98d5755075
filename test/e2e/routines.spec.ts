import { expect, test, type Page } from '@playwright/test';

import { buildNumberedRoutines } from '../fixtures/routineLists';
import { KICKS } from '../fixtures/routines';
import { buildStoredSession, groupSessionsByKey } from '../fixtures/sessions';
import { getButton, getVisibleText, openPreview, openTab } from './previewPage';

const LONG_PRESS_MS = 800;
const FAVORITES_HINT = 'Star a routine to keep it here';
const RECENT_HINT = 'Nothing run yet';

const getRows = (page: Page, name = '.*') =>
    page.getByRole('button', { name: new RegExp(`^Open ${name}, .* steps?$`) });

test('a fresh install shows the empty state and the presets', async ({
    page,
}) => {
    await openPreview(page);

    for (const text of [
        'No routines yet — start from a preset or create one.',
        FAVORITES_HINT,
        RECENT_HINT,
        'Basic class',
        'Sparring rounds',
        'Partner drill',
    ]) {
        await expect(getVisibleText(page, text)).toBeInViewport();
    }
});

test('a routine that was starred and run is in Favorites and Recent', async ({
    page,
}) => {
    await openPreview(page, { storedValues: { 'routines.v1': [KICKS] } });

    await getButton(page, 'Favorite Kicks').click();
    await expect(getRows(page, 'Kicks')).toHaveCount(2);
    await getButton(page, 'Start Kicks').click();
    await getButton(page, 'Close timer').click();

    await expect(getRows(page, 'Kicks')).toHaveCount(3);
    await expect(getVisibleText(page, FAVORITES_HINT)).toBeHidden();
    await expect(getVisibleText(page, RECENT_HINT)).toBeHidden();
});

test('a routine deleted by long press keeps its sessions in History', async ({
    page,
}) => {
    const sessions = [11, 12].map((day) =>
        buildStoredSession(new Date(Date.UTC(2027, 0, day, 18))),
    );
    await openPreview(page, {
        storedValues: {
            'routines.v1': [KICKS],
            ...groupSessionsByKey(sessions),
        },
    });

    await getRows(page, 'Kicks').click({ delay: LONG_PRESS_MS });
    await getButton(page, 'Delete').click();
    await expect(getVisibleText(page, 'Delete this routine?')).toBeVisible();
    await getButton(page, 'Delete').click();
    await expect(getRows(page, 'Kicks')).toHaveCount(0);
    await openTab(page, 'History');

    await expect(page.getByRole('button', { name: /^Kicks, / })).toHaveCount(2);
});

test('the copy of a preset is listed after a reload', async ({ page }) => {
    await openPreview(page);

    await getRows(page, 'Basic class').click();
    await getButton(page, 'Duplicate').click();
    await expect(getButton(page, 'Edit')).toBeVisible();
    await page.reload();

    await expect(getVisibleText(page, 'Basic class (copy)')).toBeVisible();
});

test('500 routines scroll to their end with a bounded number of rows', async ({
    page,
}) => {
    await openPreview(page, {
        storedValues: { 'routines.v1': buildNumberedRoutines(500) },
    });

    await getRows(page, 'Class 1').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 5000);
        expect(await getRows(page, 'Taegeuk 1–8').count()).toBe(1);
    }).toPass({ intervals: [50] });

    expect(await getRows(page).count()).toBeLessThan(100);
});

test('search keeps the focus while typing, and finds one of 500', async ({
    page,
}) => {
    await openPreview(page, {
        storedValues: { 'routines.v1': buildNumberedRoutines(500) },
    });

    await page.getByRole('searchbox').click();
    await page.keyboard.type('class 487');

    await expect(getRows(page)).toHaveText([/^Class 487/]);
});
