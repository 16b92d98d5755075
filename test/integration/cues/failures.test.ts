import { getRemainingSec } from '@src/core/run/selectors';

import { KICKS } from '../../fixtures/routines';
import { createPhone, launchRuntime } from '../../helpers/runtime';
import {
    advanceSeconds,
    expectEveryToneOnce,
    listTimedTones,
    startOnPhone,
    startTraining,
} from '../../helpers/training';

const NO_WARNINGS = { settings: { warningLeadSec: 0 } };

describe('process death', () => {
    test('the scheduled window still fires', async () => {
        const { phone } = await startTraining(KICKS);
        phone.lock();
        await advanceSeconds(50);

        phone.killProcess();
        await advanceSeconds(200);

        expect(listTimedTones(phone).slice(5)).toEqual([
            'warning@57',
            'warning@58',
            'warning@59',
            'work@60',
            'rest@100',
            'work@120',
            'rest@160',
            'finish@180',
        ]);
    });

    test('a relaunch replays nothing and sounds each later cue once', async () => {
        const { phone } = await startTraining(KICKS, NO_WARNINGS);
        phone.killProcess();
        await advanceSeconds(60.5);

        await launchRuntime(phone);
        phone.lock();
        await advanceSeconds(200);

        expectEveryToneOnce(phone, KICKS, 0);
    });

    test('a relaunch leaves no notification of the dead process', async () => {
        const { phone } = await startTraining(KICKS);
        const staleIds = [...phone.notifications.pending.keys()];
        phone.killProcess();
        await advanceSeconds(50);

        await launchRuntime(phone);

        expect(
            staleIds.filter((id) => phone.notifications.pending.has(id)),
        ).toEqual([]);
        expect(phone.notifications.presented).toEqual([]);
        expect(phone.notifications.ongoing?.phase).toBe('Rest · Round 1/3');
    });

    test('a relaunch after the end of the run clears every notification', async () => {
        const { phone } = await startTraining(KICKS, NO_WARNINGS);
        phone.killProcess();
        await advanceSeconds(180.5);

        await launchRuntime(phone);
        await advanceSeconds(3);

        expect(phone.notifications).toMatchObject({
            ongoing: null,
            presented: [],
        });
        expectEveryToneOnce(phone, KICKS, 0);
    });
});

describe('an audio interruption', () => {
    test('during a call the notifications take over, and the loop restarts after it', async () => {
        const { phone } = await startTraining(KICKS, NO_WARNINGS);
        phone.lock();
        await advanceSeconds(20);

        phone.audio.beginCall();
        await advanceSeconds(50);
        phone.audio.endCall();
        await advanceSeconds(120);

        expectEveryToneOnce(phone, KICKS, 0);
        expect(phone.tones.map(({ source }) => source).slice(0, 4)).toEqual([
            'live',
            'notification',
            'notification',
            'live',
        ]);
        expect(phone.loggedErrors).toContain('audio.startLoop failed');
    });

    test('unplugged headphones do not silence the run', async () => {
        const { phone } = await startTraining(KICKS);
        phone.lock();
        await advanceSeconds(38.5);

        phone.audio.unplugHeadphones();
        await advanceSeconds(150);

        expectEveryToneOnce(phone, KICKS);
    });

    test('a cue whose notification sounded is not played again on unlocking', async () => {
        const { phone } = await startTraining(KICKS, NO_WARNINGS);
        phone.lock();
        phone.audio.beginCall();
        await advanceSeconds(40.3);

        phone.audio.endCall();
        phone.unlock();
        await advanceSeconds(2);

        expect(listTimedTones(phone)).toEqual(['work@0', 'rest@40']);
    });

    test('a cue more than 1 s late is dropped', async () => {
        const { phone } = await startTraining(KICKS, {
            ...NO_WARNINGS,
            permission: 'denied',
        });
        phone.lock();
        phone.audio.beginCall();
        await advanceSeconds(41.1);

        phone.audio.endCall();
        await advanceSeconds(5);

        expect(listTimedTones(phone)).toEqual(['work@0']);
    });
});

test('with the permission denied, every cue is played live', async () => {
    const { phone } = await startTraining(KICKS, { permission: 'denied' });

    phone.lock();
    await advanceSeconds(200);

    expectEveryToneOnce(phone, KICKS);
});

describe.each(['throw', 'reject', 'hang'] as const)(
    'a Notifier set to %s',
    (outcome) => {
        const startWithFailingMethods = (pattern: RegExp) => {
            const phone = createPhone();
            phone.notifierBehavior.getOutcome = (method) =>
                pattern.test(method) ? outcome : 'resolve';
            return startOnPhone(phone, KICKS);
        };

        test('the timer stays right and the errors are logged', async () => {
            const { phone, stores } = await startWithFailingMethods(/./);

            await advanceSeconds(73);

            expect(getRemainingSec(stores.run.getState().run!)).toBe(27);
            expect(phone.loggedErrors).toContain('notifier.showOngoing failed');
        });

        test('every cue sounds in the foreground, and the loop stops afterwards', async () => {
            const { phone } = await startWithFailingMethods(
                /schedule|cancel|Ongoing/,
            );

            await advanceSeconds(220);

            expectEveryToneOnce(phone, KICKS);
            expect(phone.process.isLoopPlaying).toBe(false);
        });

        test.each(['schedule', 'cancel'])(
            'every cue sounds once while locked, if only %s fails',
            async (method) => {
                const { phone } = await startWithFailingMethods(
                    new RegExp(`^${method}$`),
                );

                phone.lock();
                await advanceSeconds(220);

                expectEveryToneOnce(phone, KICKS);
                expect(phone.loggedErrors).toContain(
                    `notifier.${method} failed`,
                );
            },
        );
    },
);

test('while the ongoing notification is refused, cues keep their notifications', async () => {
    const phone = createPhone();
    phone.notifierBehavior.getOutcome = (method) =>
        method === 'showOngoing' ? 'reject' : 'resolve';
    await startOnPhone(phone, KICKS);

    await advanceSeconds(36.5);

    expect(phone.notifications.listPending('cue')).toHaveLength(9);
});

test('a cancellation that resolves too late leaves the cue to its notification', async () => {
    const { phone } = await startTraining(KICKS);
    phone.notifierBehavior.getLatencyMs = (method) =>
        method === 'cancel' ? 2400 : 0;

    phone.lock();
    await advanceSeconds(200);

    expectEveryToneOnce(phone, KICKS);
});

test('a schedule call that exceeds its timeout does not double the cue', async () => {
    const phone = createPhone();
    phone.notifierBehavior.getLatencyMs = (method) =>
        method === 'schedule' ? 8000 : 0;
    await startOnPhone(phone, KICKS);

    phone.lock();
    await advanceSeconds(200);

    expectEveryToneOnce(phone, KICKS);
});

test('a cancellation that fails once is retried, so a pause stays silent', async () => {
    const { phone, controls } = await startTraining(KICKS);
    let failureCount = 5;
    phone.notifierBehavior.getOutcome = (method) =>
        method === 'cancel' && failureCount-- > 0 ? 'reject' : 'resolve';

    controls.pause();
    phone.lock();
    await advanceSeconds(200);

    expect(listTimedTones(phone)).toEqual(['work@0']);
});
