import { fireEvent, screen } from '@testing-library/react-native';

import type { Routine } from '@src/core/routine/schema';

import { launchApp, performAction, pressButton, typeText } from './app';

export const openEmptyEditor = async () => {
    const phone = await launchApp();
    await pressButton('New routine');
    return phone;
};

/** Opens the Editor from the Routines tab, through Routine detail. */
export const navigateToEditor = async (routine: Routine) => {
    await pressButton(new RegExp(`^Open ${routine.name}`));
    await pressButton('Edit');
};

/** Launches the app with `routine` stored, and opens it in the Editor. */
export const openInEditor = async (routine: Routine) => {
    const phone = await launchApp({ routines: [routine] });
    await navigateToEditor(routine);
    return phone;
};

export const blurField = (label: string) =>
    performAction(() => fireEvent(screen.getByLabelText(label), 'blur'));

/** Types into both duration fields of the phase dialog. */
export const typeDuration = async (minutes: string, seconds: string) => {
    await typeText('Minutes', minutes);
    await blurField('Minutes');
    await typeText('Seconds', seconds);
    await blurField('Seconds');
};

/** Lists the accessibility labels of the phase rows, without their verb. */
export const listPhaseRows = (): string[] =>
    screen
        .queryAllByLabelText(/^Edit \w+ \d+:\d\d/)
        .map((row) => row.props.accessibilityLabel.replace('Edit ', ''));

export const expectTotal = (total: string) =>
    expect(screen.getByLabelText(`Total ${total}`)).toBeVisible();
