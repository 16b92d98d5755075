import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import type { FakePhone } from '../../fakes/FakePhone';
import {
    buildDailyReminders,
    buildReminder,
    EVERY_WEEKDAY,
} from '../../fixtures/reminders';
import {
    launchApp,
    performAction,
    pressButton,
    typeText,
} from '../../helpers/app';
import { pressSystemBackInDialog } from '../../helpers/dialog';
import type { PhoneOptions } from '../../helpers/runtime';

const EVENING = buildReminder('18:00');
const EVENING_SWITCH = 'Reminder 6:00 PM, Mon, Wed, Fri';
const SAVE_FAILED_TEXT = "Couldn't save — try again";

const openSettings = async (options?: PhoneOptions) => {
    const phone = await launchApp(options);
    await pressButton('Settings');
    return phone;
};

const addDefaultReminder = async () => {
    await pressButton('Add reminder');
    await pressButton('Save');
};

/** Presses each control before any write or render has completed. */
const pressRapidly = (labels: (string | RegExp)[]) =>
    performAction(() =>
        labels.forEach((label) =>
            fireEvent.press(screen.getByLabelText(label)),
        ),
    );

const listStored = (phone: FakePhone) => phone.storage.getJson('reminders.v1');

const listTriggers = (phone: FakePhone) =>
    phone.notifications.listPending('reminder').map(({ trigger }) => trigger);

describe('adding and editing', () => {
    test('system Back in a changed dialog needs confirmation, and keeps the input', async () => {
        await openSettings();
        await pressButton('Add reminder');
        await typeText('Minutes', '45');

        await pressSystemBackInDialog();
        await pressButton('Keep editing');
        await pressButton('Save');

        expect(screen.getByText('6:45 PM')).toBeVisible();
    });

    test('a new reminder schedules one weekly notification per weekday', async () => {
        const phone = await openSettings();

        await pressButton('Add reminder');
        await typeText('Hour', '7');
        await typeText('Minutes', '5');
        await pressButton('AM');
        await pressButton('Sunday');
        await pressButton('Save');

        expect(
            screen.getByLabelText('Edit reminder 7:05 AM, Wed, Sun'),
        ).toBeVisible();
        expect(listTriggers(phone)).toEqual([
            { weekly: { weekday: 1, hour: 7, minute: 5 } },
            { weekly: { weekday: 4, hour: 7, minute: 5 } },
        ]);
    });

    test('an edit replaces the reminder and its notifications', async () => {
        const phone = await openSettings({ reminders: [EVENING] });

        await pressButton(/^Edit reminder/);
        await typeText('Hour', '8');
        await pressButton('Monday');
        await pressButton('Friday');
        await pressButton('Save');

        expect(listStored(phone)).toMatchObject([
            { id: EVENING.id, time: '20:00', weekdays: [4] },
        ]);
        expect(listTriggers(phone)).toEqual([
            { weekly: { weekday: 4, hour: 20, minute: 0 } },
        ]);
    });

    test('Daily selects every weekday', async () => {
        const phone = await openSettings();

        await pressButton('Add reminder');
        await pressButton('Daily');
        await pressButton('Save');

        expect(listStored(phone)).toMatchObject([{ weekdays: EVERY_WEEKDAY }]);
    });

    test('Cancel stores nothing', async () => {
        const phone = await openSettings();

        await pressButton('Add reminder');
        await pressButton('Cancel');

        expect(listStored(phone)).toBeNull();
    });

    test('a double tap on Save gives one reminder', async () => {
        const phone = await openSettings();
        await pressButton('Add reminder');

        await pressRapidly(['Save', 'Save']);

        expect(listStored(phone)).toHaveLength(1);
    });

    test('an invalid time is reported and stays as typed', async () => {
        const phone = await openSettings();
        await pressButton('Add reminder');

        await typeText('Hour', '19');
        await typeText('Minutes', '75');
        await pressButton('Save');

        expect(screen.getByText('The hour must be 1 to 12')).toBeVisible();
        expect(screen.getByText('The minutes must be 0 to 59')).toBeVisible();
        expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('75');
        expect(listStored(phone)).toBeNull();
    });

    test('a reminder needs at least one weekday', async () => {
        const phone = await openSettings();
        await pressButton('Add reminder');

        await pressButton('Wednesday');
        await pressButton('Save');

        expect(screen.getByText('Choose at least one day')).toBeVisible();
        expect(listStored(phone)).toBeNull();
    });

    test('the dialog follows a 24-hour clock and the first weekday', async () => {
        const phone = await launchApp();
        phone.calendar = { firstWeekday: 7, uses24HourClock: true };
        await pressButton('Settings');

        await pressButton('Add reminder');

        expect(screen.getByLabelText('Hour')).toHaveDisplayValue('18');
        expect(screen.queryByLabelText('PM')).toBeNull();
        expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(
            'Saturday',
        );
    });
});

describe('toggling and deleting', () => {
    test('turning a reminder off cancels its notifications', async () => {
        const phone = await openSettings({ reminders: [EVENING] });

        await pressButton(EVENING_SWITCH);

        expect(screen.getByLabelText(EVENING_SWITCH)).not.toBeChecked();
        expect(listTriggers(phone)).toEqual([]);
    });

    test('deleting removes the reminder and its notifications', async () => {
        const phone = await openSettings({ reminders: [EVENING] });

        await pressButton(/^Edit reminder/);
        await pressButton('Delete reminder');

        expect(listStored(phone)).toEqual([]);
        expect(listTriggers(phone)).toEqual([]);
    });

    test('Undo restores a deleted reminder', async () => {
        const phone = await openSettings({ reminders: [EVENING] });
        await pressButton(/^Edit reminder/);
        await pressButton('Delete reminder');

        await pressButton('Undo');

        expect(screen.getByLabelText(EVENING_SWITCH)).toBeChecked();
        expect(listTriggers(phone)).toHaveLength(3);
    });
});

describe('a rejected write', () => {
    const openWithFailingWrites = async () => {
        const phone = await openSettings({ reminders: [EVENING] });
        phone.storage.failingWrites = /^reminders/;
        return phone;
    };

    const getDialog = () => screen.UNSAFE_getByType(Modal);

    test('on Save is shown in the dialog, and a retry saves the kept input', async () => {
        const phone = await openWithFailingWrites();
        await pressButton(/^Edit reminder/);
        await typeText('Minutes', '45');

        await pressButton('Save');
        expect(within(getDialog()).getByText(SAVE_FAILED_TEXT)).toBeVisible();
        phone.storage.failingWrites = null;
        await pressButton('Save');

        expect(listStored(phone)).toMatchObject([{ time: '18:45' }]);
    });

    test('on Delete is shown in the dialog, and the reminder stays scheduled', async () => {
        const phone = await openWithFailingWrites();
        await pressButton(/^Edit reminder/);

        await pressButton('Delete reminder');

        expect(within(getDialog()).getByText(SAVE_FAILED_TEXT)).toBeVisible();
        expect(listTriggers(phone)).toHaveLength(3);
    });

    test('on a toggle is shown, and the switch does not move', async () => {
        await openWithFailingWrites();

        await pressButton(EVENING_SWITCH);

        expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
        expect(screen.getByLabelText(EVENING_SWITCH)).toBeChecked();
    });

    test('on Undo offers a retry', async () => {
        const phone = await openSettings({ reminders: [EVENING] });
        await pressButton(/^Edit reminder/);
        await pressButton('Delete reminder');
        phone.storage.failingWrites = /^reminders/;
        await pressButton('Undo');

        phone.storage.failingWrites = null;
        await pressButton('Retry');

        expect(listStored(phone)).toMatchObject([{ id: EVENING.id }]);
    });
});

describe('the limit of 42 notifications', () => {
    test('blocks a new reminder with the reason', async () => {
        const phone = await openSettings({ reminders: buildDailyReminders(6) });

        await addDefaultReminder();

        expect(
            screen.getByText(/makes 43 reminders a week. The limit is 42/),
        ).toBeVisible();
        expect(listStored(phone)).toHaveLength(6);
    });

    test('admits only the rapid toggles that fit, and explains the rest', async () => {
        const disabledReminders = ['07:00', '08:00'].map((time) =>
            buildReminder(time, { enabled: false, weekdays: EVERY_WEEKDAY }),
        );
        const phone = await openSettings({
            reminders: [...buildDailyReminders(5), ...disabledReminders],
        });

        await pressRapidly([/^Reminder 7:00 AM/, /^Reminder 8:00 AM/]);

        expect(screen.getByLabelText(/^Reminder 8:00 AM/)).not.toBeChecked();
        expect(screen.getByText(/makes 49 reminders a week/)).toBeVisible();
        expect(listTriggers(phone)).toHaveLength(42);
    });
});

describe('the permission', () => {
    test('when denied, a reminder is saved, not active, and the banner shows', async () => {
        const phone = await openSettings({ permission: 'denied' });

        await addDefaultReminder();

        expect(listStored(phone)).toMatchObject([
            { time: '18:00', enabled: true },
        ]);
        expect(screen.getByText('not active')).toBeVisible();
        expect(screen.getByText('Notifications are off')).toBeVisible();
    });

    test('the banner opens the system settings', async () => {
        const phone = await openSettings({ permission: 'denied' });

        await pressButton('Open system settings');

        expect(phone.systemSettingsOpenCount).toBe(1);
    });

    test('reminders become active on return, once it is granted', async () => {
        const phone = await openSettings({
            reminders: [EVENING],
            permission: 'denied',
        });

        await performAction(() => phone.lock());
        phone.notifications.permission = 'granted';
        await performAction(() => phone.unlock());

        expect(screen.queryByText('not active')).toBeNull();
        expect(screen.queryByText('Notifications are off')).toBeNull();
        expect(listTriggers(phone)).toHaveLength(3);
    });

    test('is requested at the first reminder, with no prompt or banner before', async () => {
        const phone = await openSettings({ permission: 'undetermined' });
        expect(phone.notifications.promptCount).toBe(0);
        expect(screen.queryByText('Notifications are off')).toBeNull();

        await addDefaultReminder();

        expect(phone.notifications.promptCount).toBe(1);
        expect(listTriggers(phone)).toHaveLength(1);
    });

    test('the banner requests it for a reminder restored from a backup', async () => {
        const phone = await openSettings({
            reminders: [EVENING],
            permission: 'undetermined',
        });

        await pressButton('Allow notifications');

        expect(listTriggers(phone)).toHaveLength(3);
    });

    test('a reminder that the OS refuses is not active although it is granted', async () => {
        const phone = await openSettings();
        phone.notifierBehavior.getOutcome = (method) =>
            method === 'schedule' ? 'reject' : 'resolve';

        await addDefaultReminder();

        expect(screen.getByText('not active')).toBeVisible();
    });
});
