import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import { deviceLifecycle } from '@src/services/device/lifecycle';
import { createDeviceVibration } from '@src/services/device/vibration';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
}));

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

const createVibration = (isForeground: boolean) =>
    createDeviceVibration({
        ...deviceLifecycle,
        isForeground: () => isForeground,
    });

beforeEach(() => jest.clearAllMocks());

test('a short vibration in the foreground is a haptic impact', async () => {
    await createVibration(true).vibrate('short');

    expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Heavy);
    expect(vibrate).not.toHaveBeenCalled();
});

test.each([
    ['short', false, 100],
    ['long', false, 600],
    ['long', true, 600],
] as const)(
    'a %s vibration with isForeground %s vibrates for %d ms',
    async (length, isForeground, durationMs) => {
        await createVibration(isForeground).vibrate(length);

        expect(vibrate).toHaveBeenCalledWith(durationMs);
        expect(impactAsync).not.toHaveBeenCalled();
    },
);
