import type { Page } from '@playwright/test';

import { getButton, getVisibleText, openTab } from '../../test/e2e/previewPage';
import {
    buildDailyReminders,
    buildReminder,
} from '../../test/fixtures/reminders';
import { captureState } from './captureState';

const ONE_REMINDER = { 'reminders.v1': [buildReminder('18:00')] };
const MOST_REMINDERS = {
    'reminders.v1': [
        buildReminder('07:30', {
            enabled: false,
            weekdays: [2, 3, 4, 5, 6, 7],
        }),
        ...buildDailyReminders(6),
    ],
};

const openSettings = (page: Page): Promise<void> => openTab(page, 'Settings');

const openDialog = async (
    page: Page,
    buttonName: string | RegExp,
): Promise<void> => {
    await openSettings(page);
    await getButton(page, buttonName).click();
};

captureState('settings-default', {}, openSettings);

captureState(
    'settings-denied',
    { storedValues: ONE_REMINDER, query: '?notifications=denied' },
    openSettings,
);

captureState(
    'settings-calls',
    {
        storedValues: {
            'settings.v1': { getReadySec: 5, spokenCalls: 'dojang' },
        },
    },
    async (page) => {
        await openSettings(page);
        await getVisibleText(page, /^Sijak \d/).scrollIntoViewIfNeeded();
    },
);

captureState(
    'settings-toggle-limit',
    { storedValues: MOST_REMINDERS },
    async (page) => {
        await openSettings(page);
        await page.getByRole('switch', { name: 'Reminder 7:30 AM' }).click();
        await page
            .getByRole('alert')
            .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
);

captureState('settings-reminder-new', {}, (page) =>
    openDialog(page, 'Add reminder'),
);

captureState('settings-reminder-invalid', {}, async (page) => {
    await openDialog(page, 'Add reminder');
    await page.getByLabel('Hour').fill('19');
    await page.getByLabel('Minutes').fill('75');
    await page.getByRole('checkbox', { name: 'Wednesday' }).click();
    await getButton(page, 'Save').click();
});

captureState(
    'settings-reminder-limit',
    { storedValues: MOST_REMINDERS },
    async (page) => {
        await openDialog(page, 'Add reminder');
        await getButton(page, 'Save').click();
    },
);

captureState(
    'settings-reminder-save-failed',
    { storedValues: ONE_REMINDER },
    async (page) => {
        await openDialog(page, /^Edit reminder/);
        await page.evaluate(() => {
            Storage.prototype.setItem = (key) => {
                throw new Error(`setItem rejected for key ${key}`);
            };
        });
        await getButton(page, 'Save').click();
    },
);

captureState(
    'settings-reminder-deleted',
    { storedValues: ONE_REMINDER },
    async (page) => {
        await openDialog(page, /^Edit reminder/);
        await getButton(page, 'Delete reminder').click();
    },
);
