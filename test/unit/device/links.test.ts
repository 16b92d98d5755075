import { addEventListener, getInitialURL, openSettings } from 'expo-linking';
import { Share } from 'react-native';

import { deviceLinks } from '@src/services/device/links';

import { USER_TEXT } from '../../fixtures/notifications';

jest.mock('expo-linking', () => ({
    addEventListener: jest.fn(),
    getInitialURL: jest.fn(),
    openSettings: jest.fn(),
}));

const URL = 'sijak://routine';

const addUrlEventListener = addEventListener as jest.Mock;

test('the initial URL is the link that launched the app', async () => {
    jest.mocked(getInitialURL).mockResolvedValue(URL);

    expect(await deviceLinks.getInitialUrl()).toBe(URL);
});

test('the listener receives the URL of a link', () => {
    const listener = jest.fn();
    deviceLinks.addUrlListener(listener);
    const [eventName, emitEvent] = addUrlEventListener.mock.lastCall;

    emitEvent({ url: URL });

    expect(eventName).toBe('url');
    expect(listener).toHaveBeenCalledWith(URL);
});

test('removing the listener removes its subscription', () => {
    const remove = jest.fn();
    addUrlEventListener.mockReturnValue({ remove });
    const removeListener = deviceLinks.addUrlListener(jest.fn());

    removeListener();

    expect(remove).toHaveBeenCalled();
});

test('user text is shared unchanged', async () => {
    const share = jest
        .spyOn(Share, 'share')
        .mockResolvedValue({ action: Share.dismissedAction });

    await deviceLinks.shareText(USER_TEXT);

    expect(share).toHaveBeenCalledWith({ message: USER_TEXT });
});

test("openSystemSettings opens the app's settings page", async () => {
    await deviceLinks.openSystemSettings();

    expect(openSettings).toHaveBeenCalled();
});
