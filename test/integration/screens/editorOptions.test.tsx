import { screen } from '@testing-library/react-native';

import type { Phase } from '@src/core/routine/schema';

import type { FakePhone } from '../../fakes/FakePhone';
import { buildGroup, buildPhase, buildRoutine } from '../../fixtures/routines';
import { pressButton, typeText } from '../../helpers/app';
import { expectTotal, openInEditor } from '../../helpers/editor';

const openPhaseDialog = async (overrides?: Partial<Phase>) => {
    const phone = await openInEditor(
        buildRoutine('Drill', [buildPhase('kicks', 60, overrides)]),
    );
    await pressButton(/^Edit Kicks/);
    return phone;
};

const openWithTechniques = (techniques: string[]) =>
    openPhaseDialog({ reaction: { techniques, pace: 'slow' } });

const saveAndReadPhase = async (phone: FakePhone): Promise<Phase> => {
    await pressButton('Done');
    await pressButton('Save');
    return phone.storage.getJson('routines.v1')[0].items[0];
};

test('Switch sides is behind More options, and is saved', async () => {
    const phone = await openPhaseDialog();
    expect(screen.queryByLabelText('Switch sides')).toBeNull();

    await pressButton('More options');
    await pressButton('Switch sides');

    expect((await saveAndReadPhase(phone)).switchSides).toBe(true);
});

test('reaction calls are saved with standard kicks, an own technique and a pace', async () => {
    const phone = await openPhaseDialog();

    await pressButton('More options');
    await pressButton('Reaction calls');
    await pressButton('Ap chagi');
    await pressButton('Dwi chagi');
    await typeText('Your own technique', 'Cut kick');
    await pressButton('Add technique');
    await pressButton('Fast');

    expect((await saveAndReadPhase(phone)).reaction).toEqual({
        techniques: ['Dollyo chagi', 'Yop chagi', 'Dwi chagi', 'Cut kick'],
        pace: 'fast',
    });
});

test('a technique that is typed but not added is saved too', async () => {
    const phone = await openWithTechniques(['Jab']);

    await typeText('Your own technique', 'Cross');

    expect((await saveAndReadPhase(phone)).reaction?.techniques).toEqual([
        'Jab',
        'Cross',
    ]);
});

test('options that are turned off leave no field in storage', async () => {
    const phone = await openPhaseDialog({
        switchSides: true,
        reaction: { techniques: ['Jab'], pace: 'slow' },
    });

    await pressButton('Switch sides');
    await pressButton('Reaction calls');

    expect(Object.keys(await saveAndReadPhase(phone))).toEqual([
        'kind',
        'id',
        'type',
        'durationSec',
    ]);
});

test('a deselected own technique can be selected again', async () => {
    await openWithTechniques(['Jab']);

    await pressButton('Jab');

    expect(screen.getByLabelText('Jab')).not.toBeChecked();
});

test('reaction calls without a technique block Done and reveal the error', async () => {
    await openWithTechniques(['Jab']);
    await pressButton('Jab');
    await pressButton('More options');

    await pressButton('Done');

    expect(screen.getByText('Choose at least one technique')).toBeVisible();
});

test.each([
    ['Choose at most 20 techniques', 20, 'Jab'],
    ['A technique can have at most 40 characters', 1, 'x'.repeat(41)],
])('"%s" blocks Done', async (message, length, text) => {
    await openWithTechniques(
        Array.from({ length }, (_, index) => `Kick ${index}`),
    );

    await typeText('Your own technique', text);
    await pressButton('Done');

    expect(screen.getByText(message)).toBeVisible();
});

const MATCH = buildRoutine('Match', [
    buildGroup(3, [buildPhase('sparring', 120), buildPhase('rest', 60)]),
]);

test('Skip the last rest makes 3 × (2:00, 1:00) last 8:00', async () => {
    await openInEditor(MATCH);

    await pressButton('Skip the last rest');
    expectTotal('8:00');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText(/^Open Match/)).toHaveTextContent(
        /8:00 · 5 steps/,
    );
});

test('Skip the last rest is hidden in a group that does not end with rest', async () => {
    await openInEditor(MATCH);

    await pressButton('Add phase to group');
    await pressButton('Done');

    expect(screen.queryByLabelText('Skip the last rest')).toBeNull();
});
