import fc from 'fast-check';

import { START_TIME } from './time';

jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// With Reduce Motion the ring does not redraw on each simulated frame.
jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: () => true,
}));

fc.configureGlobal({ seed: 20270113 });

beforeEach(() => {
    jest.useFakeTimers({
        now: START_TIME,
        doNotFake: ['nextTick', 'queueMicrotask'],
    });
});

afterEach(() => {
    jest.clearAllTimers();
});
