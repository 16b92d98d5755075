import { screen } from '@testing-library/react-native';

import { buildReminder } from '../../fixtures/reminders';
import { KICKS } from '../../fixtures/routines';
import { buildStoredSession } from '../../fixtures/sessions';
import { launchApp, pressButton } from '../../helpers/app';
import { START_TIME } from '../../helpers/time';

/** Lists the role and label of each native view that takes a press or text. */
const listControls = () =>
    screen.UNSAFE_root.findAll(
        ({ type, props }) =>
            typeof type === 'string' &&
            props.accessible !== false &&
            Boolean(props.onClick ?? props.onChangeText),
    ).map(({ props }) => ({
        role: props.onChangeText
            ? 'textbox'
            : (props.role ?? props.accessibilityRole),
        label: props['aria-label'] ?? props.accessibilityLabel,
    }));

test.each([
    ['Routines', []],
    ['Routine detail', [/^Open Kicks/]],
    ['Import', [/^Import/]],
    ['the Editor', [/^Open Kicks/, 'Edit']],
    [
        'the phase dialog',
        ['New routine', 'Add phase', 'More options', 'Reaction calls'],
    ],
    ['the Partner drill dialog', ['New routine', 'Partner drill']],
    ['the Timer', ['Start Kicks']],
    ['the class display', ['Start Kicks', 'Class display']],
    ['a prompt', ['Start Kicks', 'Stop']],
    ['the run bar', ['Start Kicks', 'Close timer']],
    ['History and a Summary', ['History', /^Kicks/]],
    ['Settings and the reminder dialog', ['Settings', 'Add reminder']],
])('every control of %s has a role and a label', async (_, buttonLabels) => {
    await launchApp({
        routines: [KICKS],
        sessions: [buildStoredSession(new Date(START_TIME))],
        reminders: [buildReminder('18:00')],
        permission: 'denied',
    });

    for (const label of buttonLabels) {
        await pressButton(label);
    }

    const controls = listControls();
    expect(controls.length).toBeGreaterThan(3);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
});
