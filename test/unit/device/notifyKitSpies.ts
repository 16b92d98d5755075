import { TurboModuleRegistry } from 'react-native';
import notifyKit from 'react-native-notify-kit';

const nativeModule = {
    getConstants: () => ({}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    displayNotification: jest.fn(),
};

/**
 * Replaces the native side of notify-kit. `displayNotification` runs the
 * library's validators, and `displayNatively` receives their output.
 */
export const spyOnNotifyKit = () => {
    const { getEnforcing } = TurboModuleRegistry;
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation(
        (name) =>
            name === 'NotifeeApiModule' ? nativeModule : getEnforcing(name),
    );
    return {
        displayNatively: nativeModule.displayNotification
            .mockReset()
            .mockResolvedValue(undefined),
        registerTask: jest.spyOn(notifyKit, 'registerForegroundService'),
        stopService: jest
            .spyOn(notifyKit, 'stopForegroundService')
            .mockResolvedValue(),
        cancelDisplayed: jest
            .spyOn(notifyKit, 'cancelDisplayedNotification')
            .mockResolvedValue(),
        onBackgroundEvent: jest.spyOn(notifyKit, 'onBackgroundEvent'),
        onForegroundEvent: jest.spyOn(notifyKit, 'onForegroundEvent'),
    };
};
