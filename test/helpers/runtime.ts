import { createRuntime } from '@src/controllers/createRuntime';
import type { Session } from '@src/core/history/schema';
import type { Reminder } from '@src/core/reminder/schema';
import type { Routine } from '@src/core/routine/schema';
import { DEFAULT_SETTINGS, type Settings } from '@src/core/settings/schema';
import type { NotificationPermission } from '@src/services/Notifier';

import { FakePhone } from '../fakes/FakePhone';
import { groupSessionsByKey } from '../fixtures/sessions';
import { advanceTime } from './time';

export interface PhoneOptions {
    routines?: Routine[];
    sessions?: Session[];
    reminders?: Reminder[];
    settings?: Partial<Settings>;
    permission?: NotificationPermission;
}

/** Creates a phone that holds the given data; with none, a fresh install. */
export const createPhone = ({
    routines,
    sessions = [],
    reminders,
    settings,
    permission = 'granted',
}: PhoneOptions = {}) => {
    const phone = new FakePhone();
    phone.notifications.permission = permission;
    const valuesByKey = {
        'routines.v1': routines,
        'reminders.v1': reminders,
        'settings.v1': settings && { ...DEFAULT_SETTINGS, ...settings },
        ...groupSessionsByKey(sessions),
    };
    for (const [key, value] of Object.entries(valuesByKey)) {
        if (value) {
            phone.storage.setJson(key, value);
        }
    }
    return phone;
};

/** Launches the stores and controllers with no screen mounted. */
export const launchRuntime = async (phone: FakePhone) => {
    const { context } = createRuntime(phone.startProcess());
    await advanceTime(0);
    return context.stores;
};
