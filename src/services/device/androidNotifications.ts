import {
    SchedulableTriggerInputTypes,
    setNotificationChannelAsync,
} from 'expo-notifications';
import notifyKit, {
    AndroidCategory,
    AndroidForegroundServiceBehavior,
    AndroidForegroundServiceType,
    AndroidVisibility,
    EventType,
    type Event,
    type Notification,
} from 'react-native-notify-kit';

import { formatDuration } from '@src/core/text/formatDuration';
import { joinDetails } from '@src/core/text/joinDetails';

import type { OngoingContent } from '../Notifier';
import { getChannel, ONGOING_CHANNEL, type Channel } from './androidChannels';
import {
    ACTION_TITLES,
    ACTIONS_BY_STATE,
    createPressEvent,
    ONGOING_ID,
    type PlatformNotifications,
} from './platformNotifications';

// notify-kit parses the title and the body as HTML.
const escapeHtml = (text: string): string =>
    text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;');

const buildOngoingNotification = ({
    state,
    phase,
    next,
    remainingSec,
    endsAt,
}: OngoingContent): Notification => ({
    id: ONGOING_ID,
    title: escapeHtml(phase),
    body: escapeHtml(
        state === 'paused'
            ? joinDetails([
                  'Paused',
                  `${formatDuration(remainingSec)} left`,
                  next,
              ])
            : next,
    ),
    android: {
        channelId: ONGOING_CHANNEL.id,
        asForegroundService: true,
        foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
        ],
        foregroundServiceBehavior: AndroidForegroundServiceBehavior.IMMEDIATE,
        category: AndroidCategory.PROGRESS,
        visibility: AndroidVisibility.PUBLIC,
        // The config plugin of expo-notifications generates this drawable.
        smallIcon: 'notification_icon',
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        pressAction: { id: 'default', launchActivity: 'default' },
        actions: ACTIONS_BY_STATE[state].map((action) => ({
            title: ACTION_TITLES[action],
            pressAction: { id: action },
        })),
        ...(endsAt !== null && {
            timestamp: endsAt,
            showChronometer: true,
            chronometerDirection: 'down',
        }),
    },
});

export const createAndroidNotifications = (): PlatformNotifications => {
    const createdChannelIds = new Set<string>();
    // Tasks start with a delay, so those of two runs can be pending at once.
    const taskResolvers: (() => void)[] = [];
    let isServiceRequested = false;

    const ensureChannel = async ({ id, options }: Channel): Promise<string> => {
        if (!createdChannelIds.has(id)) {
            await setNotificationChannelAsync(id, options);
            createdChannelIds.add(id);
        }
        return id;
    };

    // JavaScript timers fire in the background only while this task is pending.
    notifyKit.registerForegroundService(
        () =>
            new Promise((resolve) => {
                // The task can start after the run has already ended.
                if (isServiceRequested) {
                    taskResolvers.push(resolve);
                } else {
                    resolve();
                }
            }),
    );

    return {
        // An interval trigger is truncated to whole seconds; a date is not.
        createTrigger: (fireAt) => ({
            type: SchedulableTriggerInputTypes.DATE,
            date: fireAt,
        }),
        prepareChannel: (sound) => ensureChannel(getChannel(sound)),
        postOngoing: async (content) => {
            await ensureChannel(ONGOING_CHANNEL);
            const wasServiceRequested = isServiceRequested;
            isServiceRequested = true;
            try {
                await notifyKit.displayNotification(
                    buildOngoingNotification(content),
                );
            } catch (error) {
                // Android 12 and later refuse to start it from the background.
                isServiceRequested &&= wasServiceRequested;
                throw error;
            }
        },
        clearOngoing: async () => {
            // The stop request starts a stopped service, and notify-kit crashes
            // the process if Android then refuses `startForeground`.
            if (isServiceRequested) {
                isServiceRequested = false;
                taskResolvers.splice(0).forEach((resolve) => resolve());
                await notifyKit.stopForegroundService();
            }
            await notifyKit.cancelDisplayedNotification(ONGOING_ID);
        },
        setListener: (listener) => {
            const handleEvent = async ({
                type,
                detail,
            }: Event): Promise<void> => {
                if (
                    type === EventType.PRESS ||
                    type === EventType.ACTION_PRESS
                ) {
                    await listener(createPressEvent(detail.pressAction?.id));
                }
            };
            notifyKit.onBackgroundEvent(handleEvent);
            notifyKit.onForegroundEvent((event) => void handleEvent(event));
        },
    };
};
