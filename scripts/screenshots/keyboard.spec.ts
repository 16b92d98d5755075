import type { Page } from '@playwright/test';

import { getField, navigateToEditor } from '../../test/e2e/editorPage';
import { getButton, openTab } from '../../test/e2e/previewPage';
import { buildNumberedRoutines } from '../../test/fixtures/routineLists';
import { KICKS } from '../../test/fixtures/routines';
import { captureState } from './captureState';

const captureTyping = (
    name: string,
    focusField: (page: Page) => Promise<void>,
): void =>
    captureState(
        `keyboard-${name}`,
        {
            isKeyboardOpen: true,
            storedValues: {
                'routines.v1': [KICKS, ...buildNumberedRoutines(8)],
            },
        },
        focusField,
    );

captureTyping('search', (page) => page.getByRole('searchbox').fill('kick'));

captureTyping('import', async (page) => {
    await getButton(page, 'Import routine').click();
    await getField(page, 'Message or link').fill('See you at 6');
});

captureTyping('reminder', async (page) => {
    await openTab(page, 'Settings');
    await getButton(page, 'Add reminder').click();
    await getField(page, 'Minutes').fill('30');
});

for (const fieldName of ['Name', 'Repeat']) {
    captureTyping(fieldName.toLowerCase(), async (page) => {
        await navigateToEditor(page, KICKS);
        await getField(page, fieldName).focus();
    });
}

for (const [name, fieldName] of Object.entries({
    duration: 'Seconds',
    label: 'Label (optional)',
})) {
    captureTyping(name, async (page) => {
        await navigateToEditor(page, KICKS);
        await getButton(page, /^Edit Kicks/).click();
        await getField(page, fieldName).click();
    });
}
