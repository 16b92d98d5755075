import { getCalendars } from 'expo-localization';

import { createIosNotifications } from '@src/services/device/iosNotifications';
import { createDeviceNotifier } from '@src/services/device/notifier';

import {
    CUE_REQUEST,
    DENIED_PERMISSION,
    ENDED_CONTENT,
    GRANTED_PERMISSION,
    PAUSED_CONTENT,
    RUNNING_CONTENT,
    USER_TEXT,
} from '../../fixtures/notifications';
import * as library from './expoNotificationsMock';

jest.mock('expo-notifications', () =>
    jest.requireActual('./expoNotificationsMock'),
);
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const createNotifier = () => createDeviceNotifier(createIosNotifications());

const getScheduledRequest = () =>
    library.scheduleNotificationAsync.mock.lastCall[0];

const setClockFormat = (uses24hourClock: boolean) =>
    (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);

const buildActions = (
    titlesById: Record<string, string>,
    opensAppToForeground: boolean,
) =>
    Object.entries(titlesById).map(([identifier, buttonTitle]) => ({
        identifier,
        buttonTitle,
        options: { opensAppToForeground },
    }));

beforeEach(() => {
    jest.resetAllMocks();
    library.getPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
    setClockFormat(false);
});

test('a cue has an interval trigger, which keeps fractions of a second', async () => {
    await createNotifier().schedule(CUE_REQUEST);

    expect(getScheduledRequest().trigger).toEqual({
        type: 'timeInterval',
        seconds: 30.25,
    });
});

test('the ongoing notification is immediate, passive and silent', async () => {
    await createNotifier().showOngoing(RUNNING_CONTENT);

    expect(getScheduledRequest()).toEqual({
        identifier: 'ongoing',
        content: {
            title: 'Kicks · Round 1/3',
            subtitle: '0:40 left · ends at 6:30:40 PM',
            body: 'Next: Rest 0:20',
            sound: false,
            interruptionLevel: 'passive',
            categoryIdentifier: 'running',
        },
        trigger: null,
    });
});

test('the end time follows the 24-hour setting', async () => {
    setClockFormat(true);

    await createNotifier().showOngoing(RUNNING_CONTENT);

    expect(getScheduledRequest().content.subtitle).toMatch(/ends at 18:30:40$/);
});

test('a paused run shows its remaining time and no end time', async () => {
    await createNotifier().updateOngoing(PAUSED_CONTENT);

    expect(getScheduledRequest().content).toMatchObject({
        subtitle: 'Paused · 0:40 left',
        categoryIdentifier: 'paused',
    });
});

test('user text is passed unchanged', async () => {
    await createNotifier().showOngoing({
        ...RUNNING_CONTENT,
        phase: USER_TEXT,
    });

    expect(getScheduledRequest().content.title).toBe(USER_TEXT);
});

test('the buttons of a running run act in the background', async () => {
    await createNotifier().showOngoing(RUNNING_CONTENT);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(
        'running',
        buildActions({ pause: 'Pause', next: 'Next', extend: '+10s' }, false),
    );
});

test('the buttons of a paused run open the app, which is suspended', async () => {
    await createNotifier().showOngoing(PAUSED_CONTENT);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(
        'paused',
        buildActions({ resume: 'Resume', next: 'Next', extend: '+10s' }, true),
    );
});

test('nothing is posted without permission', async () => {
    library.getPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);

    await createNotifier().showOngoing(RUNNING_CONTENT);

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('an ended run dismisses the notification and posts none that could outlast it', async () => {
    await createNotifier().updateOngoing(ENDED_CONTENT);

    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('ongoing');
    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('clearOngoing dismisses the notification by its identifier', async () => {
    await createNotifier().clearOngoing();

    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('ongoing');
});
