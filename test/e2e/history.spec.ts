import { expect, test } from '@playwright/test';

import { KICKS } from '../fixtures/routines';
import { buildSessionSeries, groupSessionsByKey } from '../fixtures/sessions';
import {
    getButton,
    getVisibleText,
    openPreview,
    openTab,
    skipSeconds,
    START_TIME,
} from './previewPage';

const storeSessions = (sessionCount: number) => ({
    storedValues: groupSessionsByKey(
        buildSessionSeries(sessionCount, START_TIME),
    ),
});

test('a run finished after one skip is summarized and appears in History', async ({
    page,
}) => {
    await openPreview(page, { storedValues: { 'routines.v1': [KICKS] } });
    await getButton(page, 'Start Kicks').waitFor();
    // A fixed time makes the total independent of the speed of the browser.
    await page.clock.setFixedTime(START_TIME + 60_000);
    await getButton(page, 'Start Kicks').click();
    await getButton(page, 'Next').click();
    await page.clock.setSystemTime(START_TIME + 60_000);
    await skipSeconds(page, 140);

    await expect(getVisibleText(page, 'Finished')).toBeVisible();
    await expect(page.getByLabel('Skips: 1')).toBeVisible();
    await expect(getVisibleText(page, '2:20')).toBeVisible();

    await getButton(page, 'Done').click();
    await openTab(page, 'History');

    await expect(
        getButton(page, 'Kicks, Today, 6:31 PM, Finished, 2:20'),
    ).toBeVisible();
});

test('a session deleted by a long press stays deleted after a reload', async ({
    page,
}) => {
    await openPreview(page, storeSessions(2));
    await openTab(page, 'History');

    await getButton(page, /^Kicks, Today, 6:30 PM/).click({ delay: 800 });
    await getButton(page, 'Delete').click();
    await expect(page.getByTestId('session-row')).toHaveCount(1);
    await page.reload();
    await openTab(page, 'History');

    await expect(page.getByTestId('session-row')).toHaveText([/10:30 AM/]);
});

test('a row opens its Summary, where the session can be deleted', async ({
    page,
}) => {
    await openPreview(page, storeSessions(1));
    await openTab(page, 'History');

    await page.getByTestId('session-row').click();
    await getButton(page, 'Delete session').click();
    await getButton(page, 'Delete').click();

    await expect(getVisibleText(page, 'No sessions yet.')).toBeVisible();
});

test('scrolling through 10,000 sessions keeps the mounted rows bounded', async ({
    page,
}) => {
    await openPreview(page, storeSessions(10_000));
    await openTab(page, 'History');
    const rows = page.getByTestId('session-row');
    await rows.first().hover();

    // October begins about 230 rows down.
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        expect(await getVisibleText(page, 'October 2026').count()).toBe(1);
    }).toPass({ intervals: [200] });

    expect(await rows.count()).toBeLessThan(120);
});
