import { Platform } from 'react-native';

import { MAX_REMINDERS } from '../../fixtures/reminders';
import {
    buildGroup,
    buildPhase,
    buildRoutine,
    KICKS,
    LARGEST_ROUTINE,
} from '../../fixtures/routines';
import {
    advanceSeconds,
    expectEveryToneOnce,
    listTimedTones,
    startTraining,
} from '../../helpers/training';

test('500 steps with a 10 s lead and 42 reminders deliver every cue once', async () => {
    const { phone } = await startTraining(LARGEST_ROUTINE, {
        settings: { warningLeadSec: 10 },
        reminders: MAX_REMINDERS,
    });
    phone.process.timerLatencyMs = 16;
    phone.notifierBehavior.getLatencyMs = () => 40;

    phone.lock();
    await advanceSeconds(4 * 3600);

    expectEveryToneOnce(phone, LARGEST_ROUTINE, 10);
    expect(phone.notifications.maxPendingCount).toBeLessThan(64);
    expect(phone.notifications.listPending('reminder')).toHaveLength(42);
}, 180_000);

test.each([
    ['4 × 0:30', [buildGroup(4, [buildPhase('kicks', 30)])]],
    [
        '2:00 of work and 2:30 of rest',
        [buildPhase('sparring', 120), buildPhase('rest', 150)],
    ],
])('%s, locked from the start, sounds every cue once', async (_, items) => {
    const routine = buildRoutine('Locked', items);
    const { phone } = await startTraining(routine);

    phone.lock();
    await advanceSeconds(300);

    expectEveryToneOnce(phone, routine);
});

test('cues are played live, so the silent switch does not mute them', async () => {
    const { phone } = await startTraining(KICKS);

    phone.lock();
    await advanceSeconds(200);

    expect(new Set(phone.tones.map(({ source }) => source))).toEqual(
        new Set(['live']),
    );
});

test.each([
    [39.6, 0.8],
    [39.9, 0.1],
    [40, 0.5],
])(
    'going to the background at %s s for %s s gives one transition tone',
    async (startSec, durationSec) => {
        const { phone } = await startTraining(KICKS, {
            settings: { warningLeadSec: 0 },
        });

        await advanceSeconds(startSec);
        phone.lock();
        await advanceSeconds(durationSec);
        phone.unlock();
        await advanceSeconds(5);

        expect(listTimedTones(phone)).toEqual(['work@0', 'rest@40']);
    },
);

test('the loop plays without a gap through three transitions', async () => {
    const { phone } = await startTraining(KICKS);
    const { stopLoop } = phone.audio;
    phone.audio.stopLoop = jest.fn(stopLoop);

    phone.lock();
    await advanceSeconds(110);

    expect(phone.audio.stopLoop).not.toHaveBeenCalled();
    expect(phone.process.isLoopPlaying).toBe(true);
});

test('a pause cancels every cue notification and stops the loop', async () => {
    const { phone } = await startTraining(KICKS);
    phone.notifierBehavior.getLatencyMs = () => 1500;
    phone.lock();
    await advanceSeconds(10);

    phone.notifier.emit({ type: 'action', action: 'pause' });
    await advanceSeconds(300);

    expect(listTimedTones(phone)).toEqual(['work@0']);
    expect(phone.notifications.listPending('cue')).toEqual([]);
    expect(phone.process.isLoopPlaying).toBe(false);
    expect(phone.process.isServiceRunning).toBe(Platform.OS === 'android');
});

test.each(['finished', 'stopped'])(
    'nothing is left after a run has %s',
    async (outcome) => {
        const { phone, controls } = await startTraining(KICKS);
        phone.notifierBehavior.getLatencyMs = () => 40;
        phone.lock();
        await advanceSeconds(100);

        if (outcome === 'stopped') {
            controls.stop();
        }
        await advanceSeconds(90);

        expect(phone.process).toMatchObject({
            isLoopPlaying: false,
            isServiceRunning: false,
        });
        expect(phone.notifications).toMatchObject({
            ongoing: null,
            presented: [],
            pending: new Map(),
        });
        expect(phone.storage.listSessions()).toMatchObject([{ outcome }]);
    },
);

test('no timeout is left after a run', async () => {
    await startTraining(KICKS);

    await advanceSeconds(184);

    expect(jest.getTimerCount()).toBe(0);
});

test('a run started during the final tone keeps its loop and notifications', async () => {
    const { phone, controls } = await startTraining(KICKS);
    await advanceSeconds(181);

    controls.start(KICKS, 0);
    phone.lock();
    await advanceSeconds(10);

    expect(phone.process.isLoopPlaying).toBe(true);
    expect(phone.notifications.listPending('cue')).toHaveLength(9);
    expect(phone.notifications.ongoing?.state).toBe('running');
});
