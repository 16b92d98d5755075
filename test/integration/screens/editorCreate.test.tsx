import { fireEvent, screen } from '@testing-library/react-native';

import {
    launchApp,
    performAction,
    pressButton,
    typeText,
} from '../../helpers/app';
import {
    blurField,
    expectTotal,
    listPhaseRows,
    openEmptyEditor,
    typeDuration,
} from '../../helpers/editor';

const addPartnerDrill = async () => {
    await pressButton('Partner drill');
    await pressButton('Done');
};

const pressTwice = (label: string) =>
    performAction(() => {
        const button = screen.getByLabelText(label);
        fireEvent.press(button);
        fireEvent.press(button);
    });

test('an empty Editor explains how to begin and shows no error', async () => {
    await openEmptyEditor();

    expect(screen.getByText('Start with a phase')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
});

test('a group of kicks 0:40 and rest 0:20 repeated 3 times is listed as 3:00 and 6 steps', async () => {
    await openEmptyEditor();

    await typeText('Name', 'Kicks');
    await pressButton('Add group');
    await typeDuration('0', '40');
    await pressButton('Done');
    await pressButton('Add phase to group');
    await typeDuration('0', '20');
    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByText('3:00 · 6 steps')).toBeVisible();
});

test('the default partner drill takes 4 taps from launch, plus the name', async () => {
    const phone = await launchApp();

    await pressButton('New routine');
    await typeText('Name', 'Pairs');
    await pressButton('Partner drill');
    await pressButton('Done');
    await pressButton('Save');

    expect(phone.storage.getJson('routines.v1')[0].items).toMatchObject([
        {
            repeat: 6,
            children: [
                { type: 'attack', durationSec: 30 },
                { type: 'defense', durationSec: 30 },
                { type: 'rest', durationSec: 15 },
            ],
        },
    ]);
});

test('a partner drill takes the chosen durations and round count', async () => {
    await openEmptyEditor();

    await pressButton('Partner drill');
    await typeText('Attack seconds', '45');
    await pressButton('Increase defense');
    await pressButton('Decrease rest');
    await typeText('Rounds', '10');
    await pressButton('Done');

    expect(listPhaseRows()).toEqual([
        'Attack 0:45 · In group',
        'Defense 0:35 · In group',
        'Rest 0:10 · In group',
    ]);
    expectTotal('15:00');
});

test('cancelling the first phase of a new group adds no group', async () => {
    await openEmptyEditor();

    await pressButton('Add group');
    await pressButton('Cancel');

    expect(screen.queryByLabelText('Repeat')).toBeNull();
});

test('a new phase takes the chosen type, common duration and label', async () => {
    await openEmptyEditor();

    await pressButton('Add phase');
    await pressButton('Poomsae');
    await pressButton('2:00');
    await typeText('Label (optional)', ' Koryo ');
    await pressButton('Done');

    expect(listPhaseRows()).toEqual(['Poomsae 2:00 · Koryo']);
});

const expectDurationFields = (minutes: string, seconds: string) => {
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue(minutes);
    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue(seconds);
};

test('45, then 120, in the seconds field gives 0:45, then 2:00 on blur', async () => {
    await openEmptyEditor();
    await pressButton('Add phase');

    await typeDuration('0', '45');
    expectDurationFields('0', '45');
    for (const text of ['1', '12', '120']) {
        await typeText('Seconds', text);
        expectDurationFields('0', text);
    }
    await blurField('Seconds');

    expectDurationFields('2', '00');
});

test('Done takes the digits of a field that still has focus, and an empty field as 0', async () => {
    await openEmptyEditor();
    await pressButton('Add phase');

    await typeText('Minutes', '');
    await typeText('Seconds', '90');
    await pressButton('Done');

    expect(listPhaseRows()).toEqual(['Warmup 1:30']);
});

test('a double tap on Done adds one item', async () => {
    await openEmptyEditor();
    await pressButton('Add phase');

    await pressTwice('Done');

    expect(listPhaseRows()).toHaveLength(1);
});

test('a double tap on Save stores one routine', async () => {
    const phone = await openEmptyEditor();
    await typeText('Name', 'Pairs');
    await addPartnerDrill();

    await pressTwice('Save');

    expect(phone.storage.getJson('routines.v1')).toHaveLength(1);
});

test.each(['태권도 겨루기', 'Kicks 🥋🔥', '<b>Bold</b>', '100%s'])(
    'the name %s is listed as typed',
    async (name) => {
        await openEmptyEditor();

        await typeText('Name', name);
        await addPartnerDrill();
        await pressButton('Save');

        expect(screen.getByText(name)).toBeVisible();
    },
);

test('a rejected write shows the toast and keeps the form for another try', async () => {
    const phone = await openEmptyEditor();
    await typeText('Name', 'Pairs');
    await addPartnerDrill();
    phone.storage.failingWrites = /routines/;

    await pressButton('Save');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pairs');
    expect(listPhaseRows()).toHaveLength(3);

    phone.storage.failingWrites = null;
    await pressButton('Save');
    expect(phone.storage.getJson('routines.v1')).toHaveLength(1);
});
