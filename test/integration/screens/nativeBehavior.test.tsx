import { render, screen } from '@testing-library/react-native';
import {
    AccessibilityInfo,
    DeviceEventEmitter,
    Modal,
    ScrollView,
    TextInput,
} from 'react-native';

import { App } from '@src/App';
import { createRuntime } from '@src/controllers/createRuntime';
import { buildMessage } from '@src/core/sharing/buildMessage';

import { KICKS } from '../../fixtures/routines';
import { performAction, pressButton, waitForSeconds } from '../../helpers/app';
import { openEmptyEditor } from '../../helpers/editor';
import { createPhone } from '../../helpers/runtime';

test('a form error is announced to screen readers', async () => {
    await openEmptyEditor();

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Enter a name',
    );
});

test('a dialog keeps the orientation of its screen', async () => {
    await openEmptyEditor();

    await pressButton('Add phase');

    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual([
        'portrait',
    ]);
});

test('the keyboard scrolls the focused field of a dialog into view', async () => {
    await openEmptyEditor();
    await pressButton('Add phase');
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
        measureLayout: (
            _: unknown,
            onSuccess: (x: number, y: number) => void,
        ) => onSuccess(0, 400),
    } as never);

    await performAction(() =>
        DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }),
    );

    const scrollView = screen
        .UNSAFE_getByType(Modal)
        .findByType(ScrollView).instance;
    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 368 });
});

test('a new Android activity in a running process opens its launch link', async () => {
    const phone = createPhone();
    const runtime = createRuntime(phone.startProcess());
    render(<App runtime={runtime} />);
    await waitForSeconds(1);
    screen.unmount();

    phone.initialUrl = buildMessage(KICKS).split('\n').at(-1)!;
    render(<App runtime={runtime} />);
    await waitForSeconds(1);

    expect(screen.getByLabelText('Save routine')).toBeVisible();
});
