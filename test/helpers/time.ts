import { setImmediate } from 'node:timers';

/** Wednesday, 13 January 2027, 18:30 in the time zone of the tests. */
export const START_TIME = Date.parse('2027-01-13T18:30:00-05:00');

// Fake timers replace the global `setImmediate`, but not the module's.
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Advances the fake clock, and settles the promises after each timer. */
export const advanceTime = async (durationMs: number) => {
    let hasElapsed = false;
    await flushPromises();
    setTimeout(() => (hasElapsed = true), durationMs);
    while (!hasElapsed) {
        jest.advanceTimersToNextTimer();
        await flushPromises();
    }
};
