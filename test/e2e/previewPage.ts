import type { Locator, Page } from '@playwright/test';

/** Wednesday, 13 January 2027, 18:30 in the time zone of the browser. */
export const START_TIME = Date.parse('2027-01-13T18:30:00-05:00');

export interface PreviewOptions {
    /** JSON values by storage key, stored before the first launch only. */
    storedValues?: Record<string, unknown>;
    query?: string;
}

/** Opens the preview on a clock that runs from `START_TIME` and can be moved. */
export const openPreview = async (
    page: Page,
    { storedValues = {}, query = '' }: PreviewOptions = {},
): Promise<void> => {
    await page.clock.install({ time: START_TIME });
    await page.addInitScript((values) => {
        if (localStorage.length === 0) {
            for (const [key, value] of Object.entries(values)) {
                localStorage.setItem(key, JSON.stringify(value));
            }
        }
    }, storedValues);
    await page.goto(`/${query}`);
};

/** Returns the last visible button named `name`: a dialog's, if one is open. */
export const getButton = (page: Page, name: string | RegExp): Locator =>
    page.getByRole('button', { name, exact: true }).last();

export const openTab = (page: Page, name: string): Promise<void> =>
    page.getByRole('tab', { name }).click();

export const getVisibleText = (page: Page, text: string | RegExp): Locator =>
    page.getByText(text, { exact: true }).filter({ visible: true });

/** Jumps the clock forward, as a return from the background does. */
export const skipSeconds = (page: Page, seconds: number): Promise<void> =>
    page.clock.fastForward(seconds * 1000);
