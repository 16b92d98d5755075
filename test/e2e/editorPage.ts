import type { Locator, Page } from '@playwright/test';

import type { Routine } from '@src/core/routine/schema';

import { getButton } from './previewPage';

export const getField = (page: Page, name: string): Locator =>
    page.getByRole('textbox', { name, exact: true });

export const navigateToEditor = async (
    page: Page,
    routine: Routine,
): Promise<void> => {
    await getButton(page, new RegExp(`^Open ${routine.name}`)).click();
    await getButton(page, 'Edit').click();
};

const pressAndMove = async (
    target: Locator,
    offsetX: number,
    offsetY: number,
): Promise<void> => {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) {
        throw new Error(`${target.toString()} has no bounding box`);
    }
    const { mouse } = target.page();
    await mouse.down();
    await mouse.move(
        box.x + box.width / 2 + offsetX,
        box.y + box.height / 2 + offsetY,
        { steps: 30 },
    );
};

/** Drags the handle at `handleIndex` by `offsetY`, and keeps the button down. */
export const holdDrag = (
    page: Page,
    handleIndex: number,
    offsetY: number,
): Promise<void> =>
    pressAndMove(page.getByTestId('drag-handle').nth(handleIndex), 0, offsetY);

/** Swipes a row to the left by `distance`, and keeps the button down. */
export const holdSwipe = (
    page: Page,
    rowName: RegExp,
    distance: number,
): Promise<void> => pressAndMove(getButton(page, rowName), -distance, 0);
