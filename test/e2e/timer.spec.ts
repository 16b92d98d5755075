import { expect, test, type Page } from '@playwright/test';

import { KICKS } from '../fixtures/routines';
import {
    getButton,
    getVisibleText,
    openPreview,
    skipSeconds,
    START_TIME,
} from './previewPage';

declare const recordSound: (url: string) => void;

const getCountdown = (page: Page) => page.getByTestId('timer-remaining');

/** Starts a routine on a stopped clock, so every reading is exact. */
const startRoutine = async (page: Page, name: string) => {
    await openPreview(page, { storedValues: { 'routines.v1': [KICKS] } });
    await getButton(page, `Start ${name}`).waitFor();
    await page.clock.pauseAt(START_TIME + 3_600_000);
    await getButton(page, `Start ${name}`).click();
};

test('Partner drill runs through 18 steps with sound to a saved Summary', async ({
    page,
}) => {
    const playedTones: string[] = [];
    await page.exposeFunction('recordSound', (url: string) => {
        playedTones.push(...(url.match(/work|rest|warning|finish/) ?? []));
    });
    await page.addInitScript(() => {
        const { play } = HTMLMediaElement.prototype;
        Object.assign(HTMLMediaElement.prototype, {
            play(this: HTMLMediaElement) {
                recordSound(this.src);
                return play.call(this);
            },
        });
    });
    await startRoutine(page, 'Partner drill');

    for (let round = 1; round <= 6; round += 1) {
        for (const [phaseName, durationSec] of [
            ['Attack', 30],
            ['Defense', 30],
            ['Rest', 15],
        ] as const) {
            await expect(page.getByTestId('timer-phase-type')).toHaveText(
                phaseName,
            );
            await expect(
                getVisibleText(page, `Round ${round}/6`),
            ).toBeVisible();
            for (const seconds of [durationSec - 3, 1, 1, 1]) {
                await skipSeconds(page, seconds);
            }
        }
    }

    await expect(page.getByLabel('Phases completed: 18/18')).toBeVisible();
    const roundTones = ['work', 'work', 'rest'].flatMap((tone) => [
        tone,
        'warning',
        'warning',
        'warning',
    ]);
    await expect
        .poll(() => playedTones)
        .toEqual([...Array(6).fill(roundTones).flat(), 'finish']);
    expect(
        await page.evaluate(() =>
            JSON.parse(localStorage['sessions.v1.2027-01']),
        ),
    ).toMatchObject([
        { routineName: 'Partner drill', elapsedSec: 450, outcome: 'finished' },
    ]);
});

test('a step advances by itself', async ({ page }) => {
    await startRoutine(page, 'Kicks');

    await skipSeconds(page, 40);

    await expect(page.getByTestId('timer-phase-type')).toHaveText('Rest');
    await expect(getVisibleText(page, 'Round 1/3')).toBeVisible();
    await expect(getVisibleText(page, 'Next: Kicks 0:40')).toBeVisible();
});

test('+10s while paused adds to the stored time', async ({ page }) => {
    await startRoutine(page, 'Kicks');
    await skipSeconds(page, 15);

    await getButton(page, 'Pause').click();
    await skipSeconds(page, 10);
    await getButton(page, 'Add 10 seconds').click();
    await getButton(page, 'Resume').click();

    await expect(getCountdown(page)).toHaveText('0:35');
    await skipSeconds(page, 1);
    await expect(getCountdown(page)).toHaveText('0:34');
});

test('Previous 10 s into a step restarts that step', async ({ page }) => {
    await startRoutine(page, 'Kicks');
    await skipSeconds(page, 70);

    await getButton(page, 'Previous').click();

    await expect(getCountdown(page)).toHaveText('0:40');
    await expect(getVisibleText(page, 'Round 2/3')).toBeVisible();
});

test('a reload returns to the run at the right second', async ({ page }) => {
    await startRoutine(page, 'Kicks');
    await skipSeconds(page, 73);

    await page.reload();

    await expect(getCountdown(page)).toHaveText('0:27');
});

test('the run continues through a rotation and a theme change', async ({
    page,
}) => {
    await startRoutine(page, 'Kicks');

    await page.setViewportSize({ width: 844, height: 390 });
    await page.emulateMedia({ colorScheme: 'dark' });
    await skipSeconds(page, 5);

    await expect(getCountdown(page)).toHaveText('0:35');
    await expect(getCountdown(page)).toHaveCSS('color', 'rgb(250, 250, 250)');
});

test('the class display has digits of at least 280 points on a phone', async ({
    page,
}) => {
    await startRoutine(page, 'Kicks');
    await page.clock.resume();
    await page.setViewportSize({ width: 844, height: 390 });

    await getButton(page, 'Class display').click();

    await expect
        .poll(() =>
            getCountdown(page).evaluate((element) =>
                parseFloat(getComputedStyle(element).fontSize),
            ),
        )
        .toBeGreaterThanOrEqual(280);
});

test('holding the lock unlocks the controls', async ({ page }) => {
    await startRoutine(page, 'Kicks');
    await page.clock.resume();
    await getButton(page, 'Lock controls').click();
    await expect(getButton(page, 'Next')).toBeDisabled();

    await getButton(page, 'Unlock controls').click({ delay: 900 });

    await expect(getButton(page, 'Next')).toBeEnabled();
});
