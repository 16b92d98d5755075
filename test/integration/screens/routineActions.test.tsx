import { screen } from '@testing-library/react-native';

import { buildRoutine, KICKS } from '../../fixtures/routines';
import { buildStoredSession } from '../../fixtures/sessions';
import { launchApp, pressButton } from '../../helpers/app';
import {
    listRowActions,
    listSections,
    openRoutine,
    openRowMenu,
    performRowAction,
    pressButtonTwice,
} from '../../helpers/routineList';
import { startOnTimer } from '../../helpers/timer';

const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

const listOfferedActions = () =>
    screen
        .queryAllByLabelText(/^(Duplicate|Edit|Delete)/)
        .map(({ props }) => props.accessibilityLabel);

const deleteFromMenu = async (name: string) => {
    await openRowMenu(name);
    await pressButton('Delete');
    await pressButton('Delete');
};

test.each([
    ['Kicks', ['Duplicate', 'Edit', 'Delete']],
    ['Basic class', ['Duplicate']],
])(
    'a long press and a screen reader on %s offer %j',
    async (name, expectedActions) => {
        await launchApp({ routines: [KICKS] });

        await openRowMenu(name);

        expect(listOfferedActions()).toEqual(expectedActions);
        expect(listRowActions(name)).toEqual(expectedActions);
    },
);

test.each([
    ['Kicks', ['Delete routine', 'Edit', 'Duplicate']],
    ['Basic class', ['Duplicate']],
])('the detail of %s offers %j', async (name, expectedActions) => {
    await launchApp({ routines: [KICKS] });

    await openRoutine(name);

    expect(listOfferedActions()).toEqual(expectedActions);
});

test('Edit opens the routine in the Editor', async () => {
    await launchApp({ routines: [KICKS] });

    await performRowAction('Kicks', 'Edit');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kicks');
});

describe('Duplicate', () => {
    test('opens an editable copy of a preset, and confirms it', async () => {
        await launchApp();
        await openRowMenu('Basic class');

        await pressButton('Duplicate');

        expect(screen.getByText('Basic class (copy)')).toBeVisible();
        expect(screen.getByText('Copy saved')).toBeVisible();
        expect(screen.getByLabelText('Edit')).toBeVisible();
    });

    test('shares no id, star or use with the original', async () => {
        const original = {
            ...KICKS,
            isFavorite: true,
            lastUsedAt: KICKS.createdAt,
        };
        const phone = await launchApp({ routines: [original] });

        await performRowAction('Kicks', 'Duplicate');

        const [storedOriginal, copy] = phone.storage.getJson('routines.v1');
        expect(storedOriginal).toEqual(original);
        expect(copy).toMatchObject({ isFavorite: false, lastUsedAt: null });
        expect(JSON.stringify(copy)).not.toContain('fixture-');
    });

    test('shortens a name by code points, so that the suffix fits', async () => {
        const name = '🥋'.repeat(40);
        await launchApp({ routines: [buildRoutine(name, KICKS.items)] });

        await performRowAction(name, 'Duplicate');

        expect(screen.getByText(`${'🥋'.repeat(33)} (copy)`)).toBeVisible();
    });

    test('makes one copy on a double tap, with the list one Back away', async () => {
        await launchApp({ routines: [KICKS] });
        await openRoutine('Kicks');

        await pressButtonTwice('Duplicate');
        await pressButton('Back');

        expect(listSections().All).toEqual(['Kicks', 'Kicks (copy)']);
    });

    test('reports a rejected write and stays on the list', async () => {
        const phone = await launchApp({ routines: [KICKS] });
        phone.storage.failingWrites = /^routines/;

        await performRowAction('Kicks', 'Duplicate');

        expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
        expect(listSections().All).toEqual(['Kicks']);
    });
});

describe('Delete', () => {
    test('keeps the routine when the question is cancelled', async () => {
        await launchApp({ routines: [KICKS] });
        await performRowAction('Kicks', 'Delete');

        await pressButton('Cancel');

        expect(listSections().All).toEqual(['Kicks']);
    });

    test('returns from the detail to a list without the routine', async () => {
        await launchApp({ routines: [{ ...KICKS, isFavorite: true }] });
        await openRoutine('Kicks');

        await pressButton('Delete routine');
        await pressButton('Delete');

        expect(listSections()).toMatchObject({ Favorites: [], All: [] });
    });

    test('keeps the sessions in History under the old name', async () => {
        const phone = await launchApp({
            routines: [KICKS],
            sessions: [11, 12].map((day) =>
                buildStoredSession(new Date(2027, 0, day, 18)),
            ),
        });

        await deleteFromMenu('Kicks');
        await pressButton('History');

        expect(phone.storage.getJson('routines.v1')).toEqual([]);
        expect(screen.getAllByLabelText(/^Kicks, /)).toHaveLength(2);
    });

    test("is blocked with an explanation during the routine's run", async () => {
        await startOnTimer(KICKS);
        await pressButton('Pause');
        await pressButton('Close timer');

        await performRowAction('Kicks', 'Delete');

        expect(screen.getByText(/deleted during its run/)).toBeVisible();
        expect(screen.queryByLabelText('Delete')).toBeNull();
    });

    test("is allowed during another routine's run", async () => {
        await launchApp({ routines: [KICKS] });
        await pressButton('Start Basic class');
        await pressButton('Close timer');

        await deleteFromMenu('Kicks');

        expect(listSections().All).toEqual([]);
    });

    test("is allowed after the routine's run was stopped", async () => {
        await startOnTimer(KICKS);
        await pressButton('Stop');
        await pressButton('Stop now');
        await pressButton('Done');

        await deleteFromMenu('Kicks');

        expect(listSections().All).toEqual([]);
    });

    test('reports a rejected write and stays on the detail', async () => {
        const phone = await launchApp({ routines: [KICKS] });
        phone.storage.failingWrites = /^routines/;
        await openRoutine('Kicks');

        await pressButton('Delete routine');
        await pressButton('Delete');

        expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
        expect(screen.getByRole('heading', { name: 'Kicks' })).toBeVisible();
    });
});
