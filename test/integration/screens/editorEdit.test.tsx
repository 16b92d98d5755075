import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
    buildGroup,
    buildPhase,
    buildRoutine,
    KICKS,
} from '../../fixtures/routines';
import {
    performAction,
    pressButton,
    typeText,
    waitForSeconds,
} from '../../helpers/app';
import {
    expectTotal,
    listPhaseRows,
    navigateToEditor,
    openInEditor,
    typeDuration,
} from '../../helpers/editor';
import { expectCountdown, startOnTimer } from '../../helpers/timer';

const CLASS = buildRoutine('Class', [
    buildPhase('warmup', 300),
    buildGroup(3, [buildPhase('kicks', 40)]),
]);
const CLASS_ROWS = ['Warmup 5:00', 'Kicks 0:40 · In group'];

const performRowAction = (label: RegExp, actionName: string) =>
    performAction(() =>
        fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
            nativeEvent: { actionName },
        }),
    );

test('3× edited to 5× shows 5:00 in the detail, the row and the next run', async () => {
    await openInEditor(KICKS);

    await pressButton('Increase repeat');
    await pressButton('Increase repeat');
    await pressButton('Save');

    expect(screen.getByText('5:00')).toBeVisible();
    await pressButton('Back');
    expect(screen.getByText('5:00 · 10 steps')).toBeVisible();
    await pressButton('Start Kicks');
    expect(screen.getByText('5:00')).toBeVisible();
    expect(screen.getByText('Round 1/5')).toBeVisible();
});

test('a repeated 8:30 phase edited to 8:00 lasts 8:00 in every round', async () => {
    const phone = await openInEditor(
        buildRoutine('Long', [buildGroup(3, [buildPhase('sparring', 510)])]),
    );

    await pressButton(/^Edit Sparring/);
    await typeDuration('8', '0');
    await pressButton('Done');
    await pressButton('Save');
    await pressButton('Start');

    expect(phone.storage.getJson('activeRun.v1').steps).toMatchObject(
        Array(3).fill({ durationSec: 480 }),
    );
});

test('editing a routine does not change its active run', async () => {
    const phone = await startOnTimer(KICKS);
    await pressButton('Close timer');
    await navigateToEditor(KICKS);

    await typeText('Repeat', '9');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton(/^Open timer/);

    expect(phone.storage.getJson('routines.v1')[0].items[0].repeat).toBe(9);
    expectCountdown('Kicks', '0:40');
    expect(screen.getByText('Round 1/3')).toBeVisible();
});

test('a rejected write of an edit keeps the form and the stored routine', async () => {
    const phone = await openInEditor(KICKS);
    phone.storage.failingWrites = /routines/;

    await typeText('Repeat', '9');
    await pressButton('Save');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expectTotal('9:00');
    expect(phone.storage.getJson('routines.v1')).toEqual([KICKS]);
});

test('a duplicated phase follows its original and has the changes of the dialog', async () => {
    await openInEditor(CLASS);

    await pressButton(/^Edit Warmup/);
    await pressButton('2:00');
    await pressButton('Duplicate phase');

    expect(listPhaseRows()).toEqual([
        'Warmup 2:00',
        'Warmup 2:00',
        'Kicks 0:40 · In group',
    ]);
});

test('a duplicated group is independent of its original', async () => {
    await openInEditor(CLASS);

    await pressButton('Duplicate group');
    await pressButton(/^Edit Kicks/);
    await pressButton('Sparring');
    await pressButton('Done');

    expect(listPhaseRows()).toEqual([
        ...CLASS_ROWS,
        'Sparring 0:40 · In group',
    ]);
});

test('a new row is scrolled into view', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await openInEditor(CLASS);

    await pressButton('Add phase');
    await pressButton('Done');
    await waitForSeconds(0.1);

    expect(scrollToIndex).toHaveBeenLastCalledWith(
        expect.objectContaining({ index: 4 }),
    );
});

test('the phase dialog deletes its phase', async () => {
    await openInEditor(CLASS);

    await pressButton(/^Edit Warmup/);
    await pressButton('Delete phase');

    expect(listPhaseRows()).toEqual(['Kicks 0:40 · In group']);
});

test('Undo restores a deleted group with its children', async () => {
    await openInEditor(CLASS);
    await pressButton('Delete group');
    expect(listPhaseRows()).toEqual(['Warmup 5:00']);

    await pressButton('Undo');

    expect(listPhaseRows()).toEqual(CLASS_ROWS);
});

test('a later change withdraws Undo, which would revert it', async () => {
    await openInEditor(CLASS);
    await performRowAction(/^Edit Warmup/, 'delete');
    expect(screen.getByLabelText('Undo')).toBeOnTheScreen();

    await pressButton('Increase repeat');

    expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('Undo does not outlive the Editor', async () => {
    await openInEditor(CLASS);
    await pressButton('Delete group');

    await pressButton('Save');

    expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('a screen reader moves a phase into a group', async () => {
    await openInEditor(CLASS);

    await performRowAction(/^Edit Warmup/, 'moveDown');

    expect(listPhaseRows()).toEqual([
        'Warmup 5:00 · In group',
        'Kicks 0:40 · In group',
    ]);
});

test('a screen reader moves a group with its children', async () => {
    await openInEditor(CLASS);

    await performRowAction(/^Group of 1 phase/, 'moveUp');

    expect(listPhaseRows()).toEqual(['Kicks 0:40 · In group', 'Warmup 5:00']);
});

test('Save shows a toast, which Start hides', async () => {
    await openInEditor(KICKS);

    await pressButton('Save');
    expect(screen.getByText('Routine saved')).toBeVisible();
    await pressButton('Start');

    expect(screen.queryByText('Routine saved')).toBeNull();
});
