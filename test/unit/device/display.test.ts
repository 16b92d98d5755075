import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

import { deviceDisplay } from '@src/services/device/display';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));

/** Returns the list that receives the calls to expo-keep-awake, in order. */
const recordKeepAwakeCalls = () => {
    const calls: string[] = [];
    jest.mocked(activateKeepAwakeAsync).mockImplementation(
        async (tag) => void calls.push(`activate ${tag}`),
    );
    jest.mocked(deactivateKeepAwake).mockImplementation(
        async (tag) => void calls.push(`deactivate ${tag}`),
    );
    return calls;
};

test('enabling keep-awake first releases a tag left by a destroyed activity', async () => {
    const calls = recordKeepAwakeCalls();

    await deviceDisplay.setKeepAwake(true);

    expect(calls).toEqual(['deactivate timer', 'activate timer']);
});

test('disabling keep-awake right after enabling it leaves it off', async () => {
    const calls = recordKeepAwakeCalls();

    await Promise.all([
        deviceDisplay.setKeepAwake(true),
        deviceDisplay.setKeepAwake(false),
    ]);

    expect(calls.at(-1)).toBe('deactivate timer');
});

test.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['system', 'unspecified'],
] as const)(
    'the %s theme sets the color scheme %s',
    (theme, expectedScheme) => {
        const setColorScheme = jest
            .spyOn(Appearance, 'setColorScheme')
            .mockImplementation();

        deviceDisplay.setColorScheme(theme);

        expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
    },
);
