import type { Page } from '@playwright/test';

import type { Routine } from '@src/core/routine/schema';

import {
    getField,
    holdDrag,
    holdSwipe,
    navigateToEditor,
} from '../../test/e2e/editorPage';
import { getButton } from '../../test/e2e/previewPage';
import {
    buildGroup,
    buildPhase,
    buildRoutine,
    LARGEST_ROUTINE,
    LONGEST_TEXTS_ROUTINE,
} from '../../test/fixtures/routines';
import { captureState } from './captureState';

const JUNIORS = buildRoutine('Tuesday juniors', [
    buildPhase('warmup', 300, { label: 'Joints and light jog' }),
    buildGroup(3, [
        buildPhase('kicks', 60, { label: 'Dollyo chagi' }),
        buildPhase('rest', 20),
    ]),
    buildPhase('poomsae', 180, { label: 'Taegeuk Sam Jang' }),
    buildPhase('rest', 60),
]);

const pressButtons = async (
    page: Page,
    names: (string | RegExp)[],
): Promise<void> => {
    for (const name of names) {
        await getButton(page, name).click();
    }
};

const captureNew = (
    name: string,
    reachState: (page: Page) => Promise<void>,
): void =>
    captureState(`editor-${name}`, {}, async (page) => {
        await getButton(page, 'New routine').click();
        await reachState(page);
    });

const captureEdit = (
    name: string,
    routine: Routine,
    reachState?: (page: Page) => Promise<void>,
): void =>
    captureState(
        `editor-${name}`,
        { storedValues: { 'routines.v1': [routine] } },
        async (page) => {
            await navigateToEditor(page, routine);
            await reachState?.(page);
        },
    );

captureNew('empty', (page) => getButton(page, 'Save').waitFor());
captureNew('empty-errors', (page) => pressButtons(page, ['Save']));
captureNew('one-phase', (page) => pressButtons(page, ['Add phase', 'Done']));
captureNew('new-group', (page) => pressButtons(page, ['Add group']));
captureNew('partner-drill', (page) => pressButtons(page, ['Partner drill']));
captureNew('partner-drill-errors', async (page) => {
    await pressButtons(page, ['Partner drill']);
    await getField(page, 'Rest seconds').fill('3');
    await getField(page, 'Rounds').fill('99');
});
captureNew('dialog-discard', async (page) => {
    await pressButtons(page, ['Partner drill', 'Increase rounds']);
    await page.getByRole('dialog').waitFor();
    await page.keyboard.press('Escape');
});

captureEdit('filled', JUNIORS);
captureEdit('longest-texts', LONGEST_TEXTS_ROUTINE);
captureEdit('size-error', LARGEST_ROUTINE, (page) =>
    getField(page, 'Repeat').first().fill('999'),
);
captureEdit('scrolled', LARGEST_ROUTINE, (page) =>
    pressButtons(page, ['Add phase', 'Done']),
);
captureEdit('duration-error', JUNIORS, async (page) => {
    await pressButtons(page, [/^Edit Rest 0:20/]);
    await getField(page, 'Seconds').fill('3');
    await pressButtons(page, ['Done']);
});
captureEdit('empty-group', JUNIORS, (page) =>
    pressButtons(page, [
        /^Edit Kicks/,
        'Delete phase',
        /^Edit Rest 0:20/,
        'Delete phase',
    ]),
);
captureEdit('swipe', JUNIORS, (page) => holdSwipe(page, /^Edit Poomsae/, 90));
captureEdit('drag', JUNIORS, (page) => holdDrag(page, 1, 250));
captureEdit('discard', JUNIORS, (page) =>
    pressButtons(page, ['Increase repeat', 'Cancel']),
);
captureEdit('phase', JUNIORS, (page) => pressButtons(page, [/^Edit Kicks/]));
captureEdit('phase-options', JUNIORS, async (page) => {
    await pressButtons(page, [/^Edit Kicks/, 'More options']);
    await page.getByRole('switch', { name: 'Reaction calls' }).click();
    await getField(page, 'Your own technique').fill('Cut kick');
    await pressButtons(page, ['Add technique']);
});
