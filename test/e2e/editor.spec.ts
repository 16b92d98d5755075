import { expect, test, type Page } from '@playwright/test';

import type { Routine } from '@src/core/routine/schema';

import { buildGroup, buildPhase, buildRoutine } from '../fixtures/routines';
import { getField, holdDrag, holdSwipe, navigateToEditor } from './editorPage';
import { getButton, getVisibleText, openPreview } from './previewPage';

const CLASS = buildRoutine('Class', [
    buildPhase('warmup', 300),
    buildGroup(3, [buildPhase('kicks', 40), buildPhase('attack', 20)]),
    buildPhase('poomsae', 180),
]);
const CLASS_ROWS = [
    'Warmup 5:00',
    'Kicks 0:40 · In group',
    'Attack 0:20 · In group',
    'Poomsae 3:00',
];
const LONG_CLASS = buildRoutine(
    'Long class',
    Array.from({ length: 200 }, (_, index) =>
        buildPhase('kicks', 5 + (index % 50)),
    ),
);

const openEmptyEditor = async (page: Page) => {
    await openPreview(page);
    await getButton(page, 'New routine').click();
};

const openInEditor = async (page: Page, routine: Routine) => {
    await openPreview(page, { storedValues: { 'routines.v1': [routine] } });
    await navigateToEditor(page, routine);
};

const submitDuration = async (page: Page, seconds: string) => {
    await getField(page, 'Minutes').fill('0');
    await getField(page, 'Seconds').fill(seconds);
    await getButton(page, 'Done').click();
};

const expectPhaseRows = (page: Page, expectedRows: string[]) =>
    expect
        .poll(() =>
            page
                .getByRole('button', { name: /^Edit \w+ \d+:\d\d/ })
                .evaluateAll((rows) =>
                    rows.map((row) => row.ariaLabel?.replace('Edit ', '')),
                ),
        )
        .toEqual(expectedRows);

const dragHandle = async (page: Page, handleIndex: number, offsetY: number) => {
    await holdDrag(page, handleIndex, offsetY);
    await page.mouse.up();
};

test('a created routine is listed with its total and survives a reload', async ({
    page,
}) => {
    await openEmptyEditor(page);

    await getField(page, 'Name').fill('Kicks');
    await getButton(page, 'Add group').click();
    await submitDuration(page, '40');
    await getButton(page, 'Add phase to group').click();
    await submitDuration(page, '20');
    await getButton(page, 'Save').click();

    await expect(getVisibleText(page, '3:00 · 6 steps')).toBeVisible();
    await page.reload();
    await expect(getVisibleText(page, '3:00 · 6 steps')).toBeVisible();
});

test('a new row scrolls into view at the end of 200 phases', async ({
    page,
}) => {
    await openInEditor(page, LONG_CLASS);

    await getButton(page, 'Add phase').click();
    await getButton(page, 'Done').click();

    await expect(getButton(page, /^Edit Rest/)).toBeInViewport({
        timeout: 30_000,
    });
});

test('a phase of 0:03 blocks Save, which scrolls to its error', async ({
    page,
}) => {
    await openInEditor(page, LONG_CLASS);
    await page.getByRole('button', { name: 'Edit Kicks 0:06' }).first().click();
    await submitDuration(page, '3');
    const error = getVisibleText(page, 'Duration must be 0:05 to 60:00');
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 800);
    await expect(error).not.toBeInViewport();

    await getButton(page, 'Save').click();

    await expect(error).toBeInViewport();
});

test('Cancel asks before it discards a change', async ({ page }) => {
    await openEmptyEditor(page);
    await getField(page, 'Name').fill('Draft');

    await getButton(page, 'Cancel').click();
    await getButton(page, 'Keep editing').click();
    await expect(getField(page, 'Name')).toHaveValue('Draft');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard').click();

    await expect(getButton(page, 'Create routine')).toBeVisible();
});

test('typing over the repeat count replaces it', async ({ page }) => {
    await openInEditor(page, CLASS);

    await getField(page, 'Repeat').click();
    await expect(getField(page, 'Repeat')).toHaveJSProperty(
        'selectionStart',
        0,
    );
    await page.keyboard.type('12');
    await getField(page, 'Name').click();

    await expect(getField(page, 'Repeat')).toHaveValue('12×');
});

test('a drag moves a phase into a group, and another out of it', async ({
    page,
}) => {
    await openInEditor(page, CLASS);

    await dragHandle(page, 0, 135);
    await expectPhaseRows(page, [
        'Kicks 0:40 · In group',
        'Warmup 5:00 · In group',
        'Attack 0:20 · In group',
        'Poomsae 3:00',
    ]);
    await dragHandle(page, 3, 135);

    await expectPhaseRows(page, [
        'Kicks 0:40 · In group',
        'Warmup 5:00 · In group',
        'Poomsae 3:00',
        'Attack 0:20',
    ]);
});

test('a dragged group moves with its children', async ({ page }) => {
    await openInEditor(page, CLASS);

    await dragHandle(page, 1, 245);

    await expectPhaseRows(page, [
        'Warmup 5:00',
        'Poomsae 3:00',
        'Kicks 0:40 · In group',
        'Attack 0:20 · In group',
    ]);
});

test('a group dropped on its own children stays, and can be dragged again', async ({
    page,
}) => {
    await openInEditor(page, CLASS);

    await dragHandle(page, 1, 80);
    await dragHandle(page, 1, -85);

    await expectPhaseRows(page, [
        'Kicks 0:40 · In group',
        'Attack 0:20 · In group',
        'Warmup 5:00',
        'Poomsae 3:00',
    ]);
});

test('a dragged row is not a target for another press', async ({ page }) => {
    await openInEditor(page, CLASS);

    await holdDrag(page, 1, 80);

    await expect(page.getByTestId('drag-handle').nth(1)).toHaveCSS(
        'pointer-events',
        'none',
    );
});

test('a swipe deletes a phase, and Undo restores it', async ({ page }) => {
    await openInEditor(page, CLASS);

    await holdSwipe(page, /^Edit Warmup/, 150);
    await page.mouse.up();
    await expectPhaseRows(page, CLASS_ROWS.slice(1));
    await getButton(page, 'Undo').click();

    await expectPhaseRows(page, CLASS_ROWS);
});

test('a short swipe neither deletes nor opens the phase', async ({ page }) => {
    await openInEditor(page, CLASS);

    await holdSwipe(page, /^Edit Warmup/, 30);
    await page.mouse.up();
    await getButton(page, 'Increase repeat').click();

    await expectPhaseRows(page, CLASS_ROWS);
});

test('a tap on a drag handle leaves the rows usable', async ({ page }) => {
    await openInEditor(page, CLASS);

    await page.getByTestId('drag-handle').first().click();
    await getButton(page, 'Increase repeat').click();

    await expect(getField(page, 'Repeat')).toHaveValue('4×');
});

test('consecutive drags land on target in a scrolled list', async ({
    page,
}) => {
    const phases = Array.from({ length: 14 }, (_, index) =>
        buildPhase('kicks', 10 + index),
    );
    await openInEditor(page, buildRoutine('Ladder', phases));
    const listRows = (lastSeconds: number[]) =>
        [10, 11, 12, 13, 14, 15, 16, 17, 18, 19, ...lastSeconds].map(
            (seconds) => `Kicks 0:${seconds}`,
        );
    await getVisibleText(page, /^Drag to reorder/).scrollIntoViewIfNeeded();

    await dragHandle(page, 10, 80);
    await expectPhaseRows(page, listRows([21, 20, 22, 23]));
    await dragHandle(page, 11, 80);

    await expectPhaseRows(page, listRows([21, 22, 20, 23]));
});
