import { screen } from '@testing-library/react-native';

import * as listRoutinesModule from '@src/core/routine/listRoutines';

import { buildRoutine, KICKS } from '../../fixtures/routines';
import {
    buildLongestPhases,
    SHARED_LINK,
    SHARED_MESSAGE,
    SHARED_ROUTINE,
} from '../../fixtures/sharing';
import {
    launchApp,
    performAction,
    pressButton,
    renderApp,
    typeText,
    waitForSeconds,
} from '../../helpers/app';
import {
    listSections,
    openRoutine,
    openRowMenu,
    pressButtonTwice,
} from '../../helpers/routineList';
import { createPhone } from '../../helpers/runtime';
import { startOnTimer } from '../../helpers/timer';

const pasteMessage = async (text: string) => {
    await pressButton('Import routine');
    await typeText('Message or link', text);
};

const launchFromUrl = async (url: string) => {
    const phone = createPhone();
    phone.initialUrl = url;
    await renderApp(phone);
    return phone;
};

const expectPreview = () => {
    expect(screen.getByText(SHARED_ROUTINE.name)).toBeVisible();
    expect(screen.getByLabelText('Total time: 12:40')).toBeVisible();
    expect(screen.getByLabelText('Save routine')).toBeVisible();
};

afterEach(() => jest.restoreAllMocks());

describe('Share', () => {
    test('sends the outline and the link', async () => {
        const phone = await launchApp({ routines: [SHARED_ROUTINE] });
        await openRoutine(SHARED_ROUTINE.name);

        await pressButton('Share');

        expect(phone.sharedMessages).toEqual([SHARED_MESSAGE]);
    });

    test('reports a share sheet that fails to open', async () => {
        const phone = await launchApp();
        jest.spyOn(phone.sharedMessages, 'push').mockImplementation(() => {
            throw new Error('Share.share rejected');
        });
        await openRoutine('Basic class');

        await pressButton('Share');

        expect(screen.getByText("Couldn't share — try again")).toBeVisible();
    });

    test('never sends a message that Import would reject for its size', async () => {
        const routine = buildRoutine('Oversized', buildLongestPhases(10_000));
        const phone = await launchApp({ routines: [routine] });
        await openRoutine('Oversized');

        await pressButton('Share');

        expect(screen.getByText('Too large to share')).toBeVisible();
        expect(phone.sharedMessages).toEqual([]);
    });
});

describe('Import', () => {
    test('previews a pasted message without saving it', async () => {
        const phone = await launchApp();

        await pasteMessage(SHARED_MESSAGE);

        expectPreview();
        expect(phone.storage.writtenKeys).toEqual([]);
    });

    test('saves a new routine beside one of the same name', async () => {
        const phone = await launchApp({ routines: [SHARED_ROUTINE] });
        await pasteMessage(SHARED_MESSAGE);

        await pressButton('Save routine');

        const [existing, imported] = phone.storage.getJson('routines.v1');
        expect(existing).toEqual(SHARED_ROUTINE);
        expect(imported.name).toBe(SHARED_ROUTINE.name);
        expect(JSON.stringify(imported)).not.toMatch(/"id":"(fixture|")/);
        expect(screen.getByLabelText('Start')).toBeVisible();
    });

    test('saves one routine on a double tap, with the list one Back away', async () => {
        await launchApp();
        await pasteMessage(SHARED_MESSAGE);

        await pressButtonTwice('Save routine');
        await pressButton('Back');

        expect(listSections().All).toEqual([SHARED_ROUTINE.name]);
    });

    test('keeps the preview for a retry after a rejected write', async () => {
        const phone = await launchApp();
        await pasteMessage(SHARED_MESSAGE);
        phone.storage.failingWrites = /^routines/;

        await pressButton('Save routine');
        expect(screen.getByText("Couldn't save — try again")).toBeVisible();
        phone.storage.failingWrites = null;
        await pressButton('Save routine');

        expect(phone.storage.getJson('routines.v1')).toHaveLength(1);
    });

    test('names the cause of an error, and offers no Save', async () => {
        await launchApp();

        await pasteMessage(SHARED_MESSAGE.slice(0, -20));

        expect(screen.getByRole('alert')).toHaveTextContent(/cut off/);
        expect(screen.queryByLabelText('Save routine')).toBeNull();
    });

    test('Paste another returns to an empty field with no error', async () => {
        await launchFromUrl(SHARED_LINK);

        await pressButton('Paste another');

        expect(screen.getByLabelText('Message or link')).toHaveDisplayValue('');
        expect(screen.queryByRole('alert')).toBeNull();
    });
});

describe('an incoming link', () => {
    test('opens the preview from a cold start', async () => {
        await launchFromUrl(SHARED_LINK);

        expectPreview();
    });

    test('opens one Import when it is delivered twice', async () => {
        const phone = await launchFromUrl(SHARED_LINK);

        await performAction(() => phone.openUrl(SHARED_LINK));
        await pressButton('Back');

        expect(screen.getByLabelText('New routine')).toBeVisible();
    });

    test('does not open again after Retry on the error screen', async () => {
        await launchFromUrl(SHARED_LINK);
        await pressButton('Back');
        jest.spyOn(console, 'error').mockImplementation();
        const listSpy = jest
            .spyOn(listRoutinesModule, 'listRecent')
            .mockImplementation(() => {
                throw new Error('listRecent failed during a render');
            });
        await pressButton('Favorite Basic class');
        listSpy.mockRestore();

        await pressButton('Retry');

        expect(screen.getByLabelText('New routine')).toBeVisible();
    });

    test('replaces the error of an earlier link', async () => {
        const phone = await launchFromUrl('sijak://routine/2/abc');
        expect(screen.getByRole('alert')).toHaveTextContent(/newer version/);

        await performAction(() => phone.openUrl(SHARED_LINK));

        expectPreview();
    });

    test('is ignored when it is not a routine link', async () => {
        const phone = await launchFromUrl('sijak://expo-development-client/');

        await performAction(() => phone.openUrl('sijak://'));

        expect(screen.getByLabelText('New routine')).toBeVisible();
    });

    test('closes an open prompt', async () => {
        const phone = await launchApp({ routines: [KICKS] });
        await openRowMenu('Kicks');

        await performAction(() => phone.openUrl(SHARED_LINK));

        expectPreview();
        expect(screen.queryByLabelText('Delete')).toBeNull();
    });

    test("keeps an open Editor's changes", async () => {
        const phone = await launchApp();
        await pressButton('Create routine');
        await typeText('Name', 'Unsaved');

        await performAction(() => phone.openUrl(SHARED_LINK));
        await pressButton('Save routine');
        await pressButton('Back');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved');
    });

    test("hides the Editor's dialog, and keeps its input for the return", async () => {
        const phone = await launchApp();
        await pressButton('New routine');
        await pressButton('Add phase');
        await typeText('Label (optional)', 'Unsaved');

        await performAction(() => phone.openUrl(SHARED_LINK));
        expect(screen.UNSAFE_queryByProps({ visible: true })).toBeNull();
        await pressButton('Back');

        expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue(
            'Unsaved',
        );
    });

    test('lets a run continue', async () => {
        const phone = await startOnTimer(KICKS);

        await performAction(() => phone.openUrl(SHARED_LINK));
        expectPreview();
        await waitForSeconds(40);
        await pressButton('Back');

        expect(screen.getByLabelText(/^Open timer, Kicks, Rest/)).toBeVisible();
    });
});
