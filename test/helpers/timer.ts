import { screen } from '@testing-library/react-native';

import type { Routine } from '@src/core/routine/schema';

import { launchApp, pressButton } from './app';
import type { PhoneOptions } from './runtime';

/** Launches the app with `routine` stored, and presses its Start button. */
export const startOnTimer = async (
    routine: Routine,
    options?: PhoneOptions,
) => {
    const phone = await launchApp({ routines: [routine], ...options });
    await pressButton(`Start ${routine.name}`);
    return phone;
};

export const expectCountdown = (phaseName: string, remainingTime: string) => {
    expect(screen.getByTestId('timer-phase-type')).toHaveTextContent(phaseName);
    expect(screen.getByTestId('timer-remaining')).toHaveTextContent(
        remainingTime,
    );
};
