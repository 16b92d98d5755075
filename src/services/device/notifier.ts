import * as Notifications from 'expo-notifications';

import type {
    NotificationGroup,
    NotificationPermission,
    Notifier,
    NotifierListener,
} from '../Notifier';
import {
    createPressEvent,
    getSoundFile,
    ONGOING_ID,
    type PlatformNotifications,
} from './platformNotifications';

const isInGroup = (id: string, group: NotificationGroup): boolean =>
    id.startsWith(`${group}:`);

// Android reports the status `denied` before the first prompt too.
const convertPermission = ({
    status,
    canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission => {
    if (status === Notifications.PermissionStatus.GRANTED) {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
};

const getPermission = async (): Promise<NotificationPermission> =>
    convertPermission(await Notifications.getPermissionsAsync());

const cancelGroup: Notifier['cancelAll'] = async (group, keptIds = []) => {
    const shouldRemove = (id: string): boolean =>
        isInGroup(id, group) && !keptIds.includes(id);
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    await Promise.all(
        scheduled
            .map(({ identifier }) => identifier)
            .filter(shouldRemove)
            .map((id) => Notifications.cancelScheduledNotificationAsync(id)),
    );
    const presented = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
        presented
            .map(({ request }) => request.identifier)
            .filter(shouldRemove)
            .map((id) => Notifications.dismissNotificationAsync(id)),
    );
};

const setForegroundHandler = (listener: NotifierListener): void =>
    Notifications.setNotificationHandler({
        handleNotification: async ({ request: { identifier: id } }) => {
            if (isInGroup(id, 'cue')) {
                await listener({ type: 'suppressed', id });
            }
            const isReminder = isInGroup(id, 'reminder');
            return {
                shouldShowBanner: isReminder,
                shouldShowList: isReminder || id === ONGOING_ID,
                shouldPlaySound: isReminder,
                shouldSetBadge: false,
            };
        },
    });

const addResponseListener = (listener: NotifierListener): void => {
    let lastResponseKey: string | undefined;
    const handleResponse = ({
        actionIdentifier,
        notification: { date, request },
    }: Notifications.NotificationResponse): void => {
        // The response that launched the app can arrive by both routes below.
        const responseKey = `${request.identifier}:${date}:${actionIdentifier}`;
        if (responseKey === lastResponseKey) {
            return;
        }
        lastResponseKey = responseKey;
        Notifications.clearLastNotificationResponse();
        if (!isInGroup(request.identifier, 'reminder')) {
            void listener(createPressEvent(actionIdentifier));
        }
    };
    Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
        handleResponse(launchResponse);
    }
};

export const createDeviceNotifier = (
    platform: PlatformNotifications,
): Notifier => ({
    schedule: async ({ id, trigger, title, body, sound }) => {
        if ((await getPermission()) !== 'granted') {
            return { ok: false };
        }
        const channelId = await platform.prepareChannel(sound);
        // Android drops a past date without an error, and iOS throws.
        if ('fireAt' in trigger && trigger.fireAt <= Date.now()) {
            return { ok: false };
        }
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content:
                sound === 'default'
                    ? { title, body, sound: true }
                    : {
                          title,
                          body,
                          sound: getSoundFile(sound),
                          interruptionLevel: 'timeSensitive',
                      },
            trigger: {
                ...('fireAt' in trigger
                    ? platform.createTrigger(trigger.fireAt)
                    : {
                          type: Notifications.SchedulableTriggerInputTypes
                              .WEEKLY,
                          ...trigger.weekly,
                      }),
                channelId,
            },
        });
        return { ok: true };
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: cancelGroup,
    showOngoing: platform.postOngoing,
    updateOngoing: platform.postOngoing,
    clearOngoing: platform.clearOngoing,
    requestPermission: async () => {
        // Android 13 shows the prompt only once a channel exists.
        await platform.prepareChannel('default');
        return convertPermission(
            await Notifications.requestPermissionsAsync({
                ios: { allowAlert: true, allowSound: true },
            }),
        );
    },
    getPermission,
    setListener: (listener) => {
        setForegroundHandler(listener);
        addResponseListener(listener);
        platform.setListener?.(listener);
    },
});
