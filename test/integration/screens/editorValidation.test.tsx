import { screen } from '@testing-library/react-native';

import type { FakePhone } from '../../fakes/FakePhone';
import {
    buildGroup,
    buildPhase,
    buildRoutine,
    KICKS,
    LARGEST_ROUTINE,
} from '../../fixtures/routines';
import { pressButton, typeText } from '../../helpers/app';
import {
    listPhaseRows,
    openEmptyEditor,
    openInEditor,
    typeDuration,
} from '../../helpers/editor';

const DURATION_MESSAGE = 'Duration must be 0:05 to 60:00';

const expectSaveBlocked = async (phone: FakePhone, message: string) => {
    await pressButton('Save');
    expect(screen.getByText(message)).toBeVisible();
    expect(phone.storage.writtenKeys).not.toContain('routines.v1');
};

const editKicksDuration = async (minutes: string, seconds: string) => {
    await pressButton(/^Edit Kicks/);
    await typeDuration(minutes, seconds);
    await pressButton('Done');
};

test.each([
    ['0', '03'],
    ['60', '01'],
])(
    'a phase of %s:%s shows its error in its row and blocks Save',
    async (minutes, seconds) => {
        const phone = await openInEditor(KICKS);

        await editKicksDuration(minutes, seconds);

        expect(listPhaseRows()[0]).toContain(
            `${minutes}:${seconds} · ${DURATION_MESSAGE}`,
        );
        await expectSaveBlocked(phone, DURATION_MESSAGE);
    },
);

test('Save succeeds once the error is corrected', async () => {
    const phone = await openInEditor(KICKS);
    await editKicksDuration('0', '3');
    await pressButton('Save');

    await editKicksDuration('0', '5');
    await pressButton('Save');

    expect(
        phone.storage.getJson('routines.v1')[0].items[0].children[0]
            .durationSec,
    ).toBe(5);
});

test.each([
    ['Name', '   ', 'Enter a name'],
    ['Name', 'x'.repeat(41), 'Name can have at most 40 characters'],
    ['Repeat', '', 'Repeat must be 1 to 50'],
    ['Repeat', '51', 'Repeat must be 1 to 50'],
])('%s "%s" stays as typed and blocks Save', async (label, text, message) => {
    const phone = await openInEditor(KICKS);

    await typeText(label, text);

    await expectSaveBlocked(phone, message);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('a name of 40 emoji is saved, without the spaces around it', async () => {
    const phone = await openInEditor(KICKS);

    await typeText('Name', ` ${'🥋'.repeat(40)} `);
    await pressButton('Save');

    expect(phone.storage.getJson('routines.v1')[0].name).toBe('🥋'.repeat(40));
});

test('a routine without a phase blocks Save', async () => {
    const phone = await openEmptyEditor();

    await typeText('Name', 'Empty');

    await expectSaveBlocked(phone, 'Add at least one phase');
});

test('an empty group blocks Save', async () => {
    const phone = await openInEditor(
        buildRoutine('Class', [
            buildPhase('warmup', 60),
            buildGroup(2, [buildPhase('kicks', 30)]),
        ]),
    );

    await pressButton(/^Edit Kicks/);
    await pressButton('Delete phase');

    await expectSaveBlocked(phone, 'Add a phase to this group');
});

test('a 501st step blocks Save, with the count and the limit', async () => {
    const phone = await openInEditor(LARGEST_ROUTINE);

    await pressButton('Add phase');
    await pressButton('Done');

    await expectSaveBlocked(
        phone,
        'This routine has 501 steps; the limit is 500',
    );
});

test('more than 4 hours blocks Save, with the total and the limit', async () => {
    const phone = await openInEditor(
        buildRoutine('Camp', [buildGroup(4, [buildPhase('kicks', 3600)])]),
    );

    await pressButton('Increase repeat');

    await expectSaveBlocked(
        phone,
        'This routine lasts 5:00:00; the limit is 4:00:00',
    );
});

test.each([
    [
        'Add phase',
        'Label (optional)',
        'x'.repeat(41),
        'Label can have at most 40 characters',
    ],
    ['Partner drill', 'Rest seconds', '3', DURATION_MESSAGE],
    ['Partner drill', 'Rounds', '51', 'Rounds must be 1 to 50'],
])(
    'in "%s", an invalid %s blocks Done',
    async (button, label, text, message) => {
        await openEmptyEditor();
        await pressButton(button);

        await typeText(label, text);
        await pressButton('Done');

        expect(screen.getByText(message)).toBeVisible();
        expect(listPhaseRows()).toEqual([]);
    },
);
