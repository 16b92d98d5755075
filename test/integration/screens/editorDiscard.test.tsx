import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { KICKS } from '../../fixtures/routines';
import { performAction, pressButton, typeText } from '../../helpers/app';
import { pressSystemBackInDialog } from '../../helpers/dialog';
import { listPhaseRows, openInEditor } from '../../helpers/editor';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

const pressSystemBack = () =>
    performAction(() => addBackListener.mock.lastCall![1]());

/** The native stack reports a back gesture that it has blocked with this event. */
const performBackGesture = () =>
    performAction(() =>
        fireEvent(screen.getByLabelText('Name'), 'nativeDismissCancelled', {
            nativeEvent: { dismissCount: 1 },
        }),
    );

test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['system Back', pressSystemBack],
    ['the back gesture', performBackGesture],
])('%s asks before it discards a change', async (_name, leaveEditor) => {
    await openInEditor(KICKS);
    await typeText('Name', 'Renamed');

    await leaveEditor();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
});

test('Discard closes the Editor and stores nothing', async () => {
    const phone = await openInEditor(KICKS);
    await pressButton('Increase repeat');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(phone.storage.getJson('routines.v1')).toEqual([KICKS]);
});

test('Cancel does not ask after a dialog that changed nothing', async () => {
    await openInEditor(KICKS);
    await pressButton(/^Edit Kicks/);
    await pressButton('Done');

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Name')).toBeNull();
});

test('system Back closes an unchanged dialog', async () => {
    await openInEditor(KICKS);
    await pressButton(/^Edit Kicks/);

    await pressSystemBackInDialog();

    expect(screen.queryByText('Edit phase')).toBeNull();
});

test('system Back in a changed dialog asks, and keeps the typed text', async () => {
    await openInEditor(KICKS);
    await pressButton(/^Edit Kicks/);
    await typeText('Label (optional)', 'Left leg');

    await pressSystemBackInDialog();
    await pressButton('Keep editing');
    await pressButton('Done');

    expect(listPhaseRows()[0]).toBe('Kicks 0:40 · Left leg · In group');
});
