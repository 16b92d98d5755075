import type { Page } from '@playwright/test';

import type { Routine } from '@src/core/routine/schema';
import { buildMessage } from '@src/core/sharing/buildMessage';
import { buildLink } from '@src/core/sharing/link';

import { getButton } from '../../test/e2e/previewPage';
import { buildNumberedRoutines } from '../../test/fixtures/routineLists';
import {
    KICKS,
    LARGEST_ROUTINE,
    LONGEST_TEXTS_ROUTINE,
} from '../../test/fixtures/routines';
import {
    SHARED_LINK,
    SHARED_MESSAGE,
    SHARED_ROUTINE,
} from '../../test/fixtures/sharing';
import { captureState } from './captureState';

const LONG_PRESS_MS = 800;

const captureWithRoutines = (
    name: string,
    routines: Routine[],
    reachState: (page: Page) => Promise<void> = (page) =>
        getButton(page, 'New routine').waitFor(),
): void =>
    captureState(
        name,
        { storedValues: { 'routines.v1': routines } },
        reachState,
    );

const pressRow = (page: Page, name: string, delay = 0): Promise<void> =>
    getButton(page, new RegExp(`^Open ${name},`)).click({ delay });

const runInBackground = async (page: Page, name: string): Promise<void> => {
    await getButton(page, `Start ${name}`).click();
    await getButton(page, 'Close timer').click();
    await page.getByRole('heading', { name: 'Favorites' }).hover();
};

captureWithRoutines('routines-empty', []);
captureWithRoutines('routines-one', [KICKS]);
captureWithRoutines('routines-many', buildNumberedRoutines(500));
captureWithRoutines('routines-longest', [
    LONGEST_TEXTS_ROUTINE,
    LARGEST_ROUTINE,
]);
captureWithRoutines(
    'routines-running',
    [
        { ...KICKS, isFavorite: true, lastUsedAt: KICKS.createdAt },
        SHARED_ROUTINE,
    ],
    (page) => runInBackground(page, 'Partner drill'),
);
captureWithRoutines(
    'routines-search',
    [SHARED_ROUTINE, KICKS, ...buildNumberedRoutines(8)],
    (page) => page.getByRole('searchbox').fill('kick'),
);
captureWithRoutines('routines-no-match', buildNumberedRoutines(9), (page) =>
    page.getByRole('searchbox').fill('품새'),
);
captureWithRoutines('routines-menu', [LONGEST_TEXTS_ROUTINE], (page) =>
    pressRow(page, LONGEST_TEXTS_ROUTINE.name, LONG_PRESS_MS),
);
captureWithRoutines('routines-preset-menu', [], (page) =>
    pressRow(page, 'Basic class', LONG_PRESS_MS),
);
captureWithRoutines('routines-delete-blocked', [KICKS], async (page) => {
    await runInBackground(page, 'Kicks');
    await pressRow(page, 'Kicks', LONG_PRESS_MS);
    await getButton(page, 'Delete').click();
});

for (const [name, routine] of Object.entries({
    'detail-options': SHARED_ROUTINE,
    'detail-longest': LONGEST_TEXTS_ROUTINE,
    'detail-largest': LARGEST_ROUTINE,
})) {
    captureWithRoutines(name, [routine], (page) =>
        pressRow(page, routine.name),
    );
}
captureWithRoutines('detail-preset', [], (page) =>
    pressRow(page, 'Basic class'),
);
captureWithRoutines('detail-copy', [], async (page) => {
    await pressRow(page, 'Senior match');
    await getButton(page, 'Duplicate').click();
});
captureWithRoutines('detail-delete', [KICKS], async (page) => {
    await pressRow(page, 'Kicks');
    await getButton(page, 'Delete routine').click();
});

for (const [name, text] of Object.entries({
    'import-empty': '',
    'import-preview': SHARED_MESSAGE,
    'import-no-link': 'See you at 6',
    'import-truncated': SHARED_MESSAGE.slice(0, -20),
    'import-newer': SHARED_LINK.replace('/1/', '/2/'),
    'import-several': `${SHARED_MESSAGE}\n${buildMessage(KICKS)}`,
    'import-too-large': 'See you at 6. '.repeat(20_000),
    'import-invalid': buildLink(['Kicks', [['kicks', 3]], []]),
})) {
    captureWithRoutines(name, [], async (page) => {
        await getButton(page, 'Import routine').click();
        await page.getByLabel('Message or link').fill(text);
    });
}
