import type { FakePhone } from '../../fakes/FakePhone';
import { KICKS } from '../../fixtures/routines';
import { launchRuntime } from '../../helpers/runtime';
import { START_TIME } from '../../helpers/time';
import { advanceSeconds, startTraining } from '../../helpers/training';

const relaunchRuntime = (phone: FakePhone) => {
    phone.killProcess();
    return launchRuntime(phone);
};

/** Finishes a run while the writes to `failingWrites` are rejected. */
const finishRun = async (failingWrites: RegExp) => {
    const training = await startTraining(KICKS);
    training.phone.storage.failingWrites = failingWrites;
    await advanceSeconds(200);
    return training;
};

test('a session write that hangs does not block the snapshot of the next run', async () => {
    const { phone, controls } = await startTraining(KICKS);
    phone.storage.hangingWrites = /^sessions/;
    await advanceSeconds(200);

    controls.start(KICKS, 0);
    await advanceSeconds(50);

    expect(phone.storage.getJson('activeRun.v1')).toMatchObject({
        state: 'running',
        currentIndex: 1,
    });
});

test('a stopped run is not resumed after the removal of its snapshot failed once', async () => {
    const { phone, controls } = await startTraining(KICKS);
    await advanceSeconds(30);
    phone.storage.failingWrites = /^activeRun/;
    controls.stop();
    await advanceSeconds(1);
    phone.storage.failingWrites = null;

    phone.lock();
    await advanceSeconds(300);
    await relaunchRuntime(phone);

    expect(phone.storage.listSessions()).toMatchObject([
        { outcome: 'stopped', elapsedSec: 30 },
    ]);
});

test('a deleted session is not recorded again from a stale snapshot', async () => {
    const { phone, stores } = await finishRun(/^activeRun/);
    phone.storage.failingWrites = null;
    const [session] = phone.storage.listSessions();

    await stores.sessions.getState().deleteSession(session);
    await advanceSeconds(1);
    await relaunchRuntime(phone);

    expect(phone.storage.listSessions()).toEqual([]);
});

test('a deleted session is not recorded again by a pending retry', async () => {
    const { phone } = await finishRun(/^activeRun/);
    phone.storage.failingWrites = /^sessions/;
    const stores = await relaunchRuntime(phone);
    phone.storage.failingWrites = null;
    const [session] = phone.storage.listSessions();

    await stores.sessions.getState().deleteSession(session);
    await advanceSeconds(1);
    await relaunchRuntime(phone);

    expect(phone.storage.listSessions()).toEqual([]);
});

describe('while an older session is unsaved', () => {
    const finishRunInNextMonth = async () => {
        const training = await finishRun(/^sessions\.v1\.2027-01/);
        jest.setSystemTime(new Date('2027-02-10T18:00:00-05:00'));
        training.controls.start(KICKS, 0);
        await advanceSeconds(200);
        return training;
    };

    test('a deleted newer session is not recorded again at launch', async () => {
        const { phone, stores } = await finishRunInNextMonth();
        const [session] = phone.storage.listSessions();

        await stores.sessions.getState().deleteSession(session);
        await relaunchRuntime(phone);

        expect(phone.storage.listSessions()).toEqual([]);
    });

    test('it is kept through launches that also fail to save it', async () => {
        const { phone } = await finishRunInNextMonth();
        await relaunchRuntime(phone);
        await relaunchRuntime(phone);
        phone.storage.failingWrites = null;

        await relaunchRuntime(phone);

        expect(phone.storage.listSessions()).toHaveLength(2);
    });
});

test('a restored run does not hold the unsaved sessions of its snapshot', async () => {
    const { phone } = await finishRun(/^sessions/);

    const stores = await relaunchRuntime(phone);

    expect(stores.run.getState().run).not.toHaveProperty('unsavedSessions');
});

test('a finished run that is restored after the clock was set back repeats no tone', async () => {
    const { phone } = await finishRun(/^sessions/);
    phone.killProcess();
    phone.tones = [];
    jest.setSystemTime(START_TIME);

    await launchRuntime(phone);
    await advanceSeconds(200);

    expect(phone.tones).toEqual([]);
});

test('a run continues from its latest transition if the clock was set back while the app was killed', async () => {
    const { phone } = await startTraining(KICKS);
    await advanceSeconds(45);
    phone.killProcess();
    const launchTime = START_TIME - 3_600_000;
    jest.setSystemTime(launchTime);

    const stores = await launchRuntime(phone);

    expect(stores.run.getState().run).toMatchObject({
        currentIndex: 1,
        phaseEndsAt: launchTime + 20_000,
    });
});
