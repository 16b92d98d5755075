import { AppState, type AppStateStatus } from 'react-native';

import { deviceLifecycle } from '@src/services/device/lifecycle';

test('the listener is called only on entering and leaving the background', () => {
    AppState.currentState = 'active';
    const listener = jest.fn();
    deviceLifecycle.addForegroundListener(listener);
    const emitChange = jest.mocked(AppState.addEventListener).mock
        .lastCall?.[1];

    const states: AppStateStatus[] = [
        'inactive',
        'active',
        'inactive',
        'background',
        'active',
    ];
    for (const state of states) {
        AppState.currentState = state;
        emitChange?.(state);
    }

    expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a timeout fires after its delay', () => {
    const callback = jest.fn();
    deviceLifecycle.startTimeout(callback, 1000);

    jest.advanceTimersByTime(999);
    expect(callback).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);
    expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timeout never fires', () => {
    const callback = jest.fn();
    const cancelTimeout = deviceLifecycle.startTimeout(callback, 1000);

    cancelTimeout();
    jest.advanceTimersByTime(1000);

    expect(callback).not.toHaveBeenCalled();
});
