import { KICKS } from '../../fixtures/routines';
import { buildStoredSession } from '../../fixtures/sessions';
import { createPhone, launchRuntime } from '../../helpers/runtime';
import { advanceSeconds, startTraining } from '../../helpers/training';

test('storage is written on a transition and on a control, never on a tick', async () => {
    const { phone, controls } = await startTraining(KICKS);
    phone.storage.writtenKeys = [];

    await advanceSeconds(50);
    controls.extend();
    await advanceSeconds(15);

    expect(phone.storage.writtenKeys).toEqual(['activeRun.v1', 'activeRun.v1']);
});

test('nothing ticks while paused', async () => {
    const { controls } = await startTraining(KICKS);

    controls.pause();
    await advanceSeconds(1);

    expect(jest.getTimerCount()).toBe(0);
});

test('a finished run is saved under its UTC month, and its snapshot is removed', async () => {
    jest.setSystemTime(new Date('2027-01-31T22:00:00-05:00'));
    const { phone } = await startTraining(KICKS);

    await advanceSeconds(180);

    expect([...phone.storage.values.keys()]).toEqual(['sessions.v1.2027-02']);
});

test('a run stopped in its first 10 s writes no session', async () => {
    const { phone, controls } = await startTraining(KICKS);
    await advanceSeconds(9);

    controls.stop();
    await advanceSeconds(1);

    expect(phone.storage.values.size).toBe(0);
});

test('starting another routine saves the run that it stops', async () => {
    const { phone, controls } = await startTraining(KICKS);
    await advanceSeconds(30);

    controls.start(KICKS, 0);
    await advanceSeconds(1);

    expect(phone.storage.listSessions()).toMatchObject([
        { outcome: 'stopped', elapsedSec: 30 },
    ]);
});

test('a session is recorded once if the process dies before the snapshot is removed', async () => {
    const { phone } = await startTraining(KICKS);
    phone.storage.failingWrites = /activeRun/;
    await advanceSeconds(200);
    phone.killProcess();
    phone.storage.failingWrites = null;

    await launchRuntime(phone);

    expect(phone.storage.listSessions()).toHaveLength(1);
    expect(phone.storage.values.has('activeRun.v1')).toBe(false);
});

test('a session that failed to save persists through the next run and is saved at launch', async () => {
    const { phone, controls } = await startTraining(KICKS);
    phone.storage.failingWrites = /sessions/;
    await advanceSeconds(200);
    controls.start(KICKS, 0);
    await advanceSeconds(50);
    phone.killProcess();
    phone.storage.failingWrites = null;

    await launchRuntime(phone);

    expect(phone.storage.listSessions()).toMatchObject([
        { outcome: 'finished', elapsedSec: 180 },
    ]);
});

test('a failing snapshot shows one toast, not one per transition', async () => {
    const { phone, stores } = await startTraining(KICKS);
    const onFeedback = jest.fn();
    stores.feedback.subscribe(onFeedback);

    phone.storage.failingWrites = /./;
    await advanceSeconds(130);

    expect(onFeedback).toHaveBeenCalledTimes(1);
    expect(stores.feedback.getState().toast?.message).toBe(
        "Couldn't save — try again",
    );
});

test('a paused run is restored as paused', async () => {
    const { phone, controls } = await startTraining(KICKS);
    await advanceSeconds(15);
    controls.pause();
    await advanceSeconds(3600);
    phone.killProcess();

    const stores = await launchRuntime(phone);

    expect(stores.run.getState().run).toMatchObject({
        state: 'paused',
        remainingMsWhenPaused: 25_000,
    });
});

test('the launch reads no sessions', async () => {
    const phone = createPhone({
        sessions: [buildStoredSession(new Date(2027, 0, 5))],
    });

    await launchRuntime(phone);

    expect(
        phone.storage.readKeys.filter((key) => key.startsWith('sessions')),
    ).toEqual([]);
});
