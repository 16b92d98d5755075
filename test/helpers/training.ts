import { expandRoutine } from '@src/core/routine/expandRoutine';
import type { Routine } from '@src/core/routine/schema';

import type { FakePhone } from '../fakes/FakePhone';
import { createPhone, launchRuntime, type PhoneOptions } from './runtime';
import { advanceTime, START_TIME } from './time';

export const advanceSeconds = (seconds: number) =>
    advanceTime(Math.round(seconds * 1000));

/** Starts `routine` on `phone` with no screen mounted. */
export const startOnPhone = async (phone: FakePhone, routine: Routine) => {
    const stores = await launchRuntime(phone);
    const controls = stores.run.getState();
    controls.start(routine, stores.settings.getState().settings.getReadySec);
    await advanceTime(0);
    return { phone, stores, controls };
};

export const startTraining = (routine: Routine, options?: PhoneOptions) =>
    startOnPhone(createPhone(options), routine);

/** Lists each tone that was heard as `<tone>@<seconds since START_TIME>`. */
export const listTimedTones = (phone: FakePhone) =>
    phone.tones.map(
        ({ tone, playedAt }) => `${tone}@${(playedAt - START_TIME) / 1000}`,
    );

/** Lists the expected tones of `steps`, computed without the cue schedule. */
const listExpectedTones = (
    steps: { type: string; durationSec: number }[],
    leadSec = 3,
) => {
    const tones: { tone: string; dueSec: number }[] = [];
    let startSec = 0;
    for (const { type, durationSec } of steps) {
        tones.push({
            tone: type === 'rest' ? 'rest' : 'work',
            dueSec: startSec,
        });
        startSec += durationSec;
        for (let remainingSec = leadSec; remainingSec > 0; remainingSec -= 1) {
            tones.push({ tone: 'warning', dueSec: startSec - remainingSec });
        }
    }
    return [...tones, { tone: 'finish', dueSec: startSec }];
};

/** Asserts that each cue of `routine` was heard once, at most 250 ms late. */
export const expectEveryToneOnce = (
    phone: FakePhone,
    routine: Routine,
    leadSec?: number,
) => {
    const expectedTones = listExpectedTones(expandRoutine(routine), leadSec);
    expect(phone.listTones()).toEqual(expectedTones.map(({ tone }) => tone));
    const delays = phone.tones.map(
        ({ playedAt }, index) =>
            playedAt - START_TIME - expectedTones[index]!.dueSec * 1000,
    );
    expect(Math.min(...delays)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...delays)).toBeLessThanOrEqual(250);
};
