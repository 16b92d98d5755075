import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@src/App';
import { createRuntime } from '@src/controllers/createRuntime';

import type { FakePhone } from '../fakes/FakePhone';
import { createPhone, type PhoneOptions } from './runtime';
import { advanceTime } from './time';

/** Advances the clock and renders the result. */
export const waitForSeconds = (seconds: number) =>
    act(() => advanceTime(seconds * 1000));

/** Runs `action`, then renders what follows from it without advancing time. */
export const performAction = async (action: () => void) => {
    await act(async () => action());
    await waitForSeconds(0);
};

export const renderApp = async (phone: FakePhone) => {
    render(<App runtime={createRuntime(phone.startProcess())} />);
    await waitForSeconds(0);
    await waitForSeconds(0);
};

/** Launches the whole app on a new phone. */
export const launchApp = async (options?: PhoneOptions) => {
    const phone = createPhone(options);
    await renderApp(phone);
    return phone;
};

export const killApp = (phone: FakePhone) => {
    screen.unmount();
    phone.killProcess();
};

export const restartApp = async (phone: FakePhone) => {
    killApp(phone);
    await renderApp(phone);
};

/** Presses the last visible control labelled `label`: a dialog's, if one is open. */
export const pressButton = (label: string | RegExp) =>
    performAction(() =>
        fireEvent.press(screen.getAllByLabelText(label).at(-1)!),
    );

export const typeText = (label: string, text: string) =>
    performAction(() =>
        fireEvent.changeText(screen.getByLabelText(label), text),
    );
