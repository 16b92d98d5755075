import type { FakePhone } from '../fakes/FakePhone';
import { buildDailyReminders, buildReminder } from '../fixtures/reminders';
import { createPhone, launchRuntime } from '../helpers/runtime';
import { advanceTime } from '../helpers/time';

const EVENING = buildReminder('18:00');

const countPending = (phone: FakePhone) =>
    phone.notifications.listPending('reminder').length;

const rejectCalls = (phone: FakePhone, rejectedMethod: string) => {
    phone.notifierBehavior.getOutcome = (method) =>
        method === rejectedMethod ? 'reject' : 'resolve';
};

const recoverAndReturnToForeground = async (phone: FakePhone) => {
    phone.notifierBehavior.getOutcome = () => 'resolve';
    phone.lock();
    phone.unlock();
    await advanceTime(0);
};

test('a relaunch leaves one notification per weekday, with no duplicate', async () => {
    const phone = createPhone({ reminders: [EVENING] });
    await launchRuntime(phone);

    phone.killProcess();
    await launchRuntime(phone);

    expect(countPending(phone)).toBe(3);
});

test('a launch that is suspended before it schedules keeps the reminders', async () => {
    const phone = createPhone({ reminders: [EVENING] });
    await launchRuntime(phone);
    phone.killProcess();
    phone.notifierBehavior.getOutcome = (method) =>
        method === 'schedule' ? 'hang' : 'resolve';

    await launchRuntime(phone);

    expect(countPending(phone)).toBe(3);
});

test('a launch restores lost notifications and removes those of no reminder', async () => {
    const phone = createPhone({ reminders: [buildReminder('07:00')] });
    await launchRuntime(phone);
    phone.killProcess();
    phone.storage.setJson('reminders.v1', [
        buildReminder('09:30', { weekdays: [1] }),
    ]);

    await launchRuntime(phone);

    expect(phone.notifications.listPending('reminder')).toMatchObject([
        { trigger: { weekly: { weekday: 1, hour: 9, minute: 30 } } },
    ]);
});

test('a launch never requests the permission', async () => {
    const phone = createPhone({
        reminders: [EVENING],
        permission: 'undetermined',
    });

    await launchRuntime(phone);

    expect(phone.notifier.calls).not.toContain('requestPermission');
});

test('refused notifications are retried on return to the foreground', async () => {
    const phone = createPhone({ reminders: [EVENING] });
    rejectCalls(phone, 'schedule');
    const { reminders } = await launchRuntime(phone);
    expect(reminders.getState().failedNotificationIds).toHaveLength(3);

    await recoverAndReturnToForeground(phone);

    expect(reminders.getState().failedNotificationIds).toEqual([]);
    expect(countPending(phone)).toBe(3);
});

test('a failed cancellation is retried on return to the foreground', async () => {
    const phone = createPhone({ reminders: [EVENING] });
    const { reminders } = await launchRuntime(phone);
    rejectCalls(phone, 'cancelAll');
    await reminders.getState().deleteReminder(EVENING.id);
    await advanceTime(0);

    await recoverAndReturnToForeground(phone);

    expect(countPending(phone)).toBe(0);
});

describe('stored reminders above the limit', () => {
    const storedReminders = buildDailyReminders(8);

    test('schedule only 42 notifications, and the rest count as failed', async () => {
        const phone = createPhone({ reminders: storedReminders });

        const { reminders } = await launchRuntime(phone);

        expect(countPending(phone)).toBe(42);
        expect(reminders.getState().failedNotificationIds).toHaveLength(14);
    });

    test('can still be deleted one at a time', async () => {
        const phone = createPhone({ reminders: storedReminders });
        const { reminders } = await launchRuntime(phone);

        await reminders.getState().deleteReminder(storedReminders[0]!.id);

        expect(phone.storage.getJson('reminders.v1')).toHaveLength(7);
    });
});
