import { format } from 'date-fns/format';
import * as Notifications from 'expo-notifications';

import { formatDuration } from '@src/core/text/formatDuration';
import { joinDetails } from '@src/core/text/joinDetails';

import type { OngoingContent } from '../Notifier';
import { getDeviceCalendarPreferences } from './calendar';
import {
    ACTION_TITLES,
    ACTIONS_BY_STATE,
    ONGOING_ID,
    type PlatformNotifications,
} from './platformNotifications';

// An iOS notification cannot count down, so it also names the end time.
const describeTime = ({
    state,
    remainingSec,
    endsAt,
}: OngoingContent): string => {
    if (state === 'ended') {
        return '';
    }
    const remaining = `${formatDuration(remainingSec)} left`;
    if (endsAt === null) {
        return joinDetails(['Paused', remaining]);
    }
    const { uses24HourClock } = getDeviceCalendarPreferences();
    const endTime = format(endsAt, uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss a');
    return joinDetails([remaining, `ends at ${endTime}`]);
};

export const createIosNotifications = (): PlatformNotifications => {
    const registeredCategoryIds = new Set<string>();

    const prepareCategory = async (
        state: OngoingContent['state'],
    ): Promise<string | undefined> => {
        const actions = ACTIONS_BY_STATE[state];
        if (actions.length === 0) {
            return undefined;
        }
        if (!registeredCategoryIds.has(state)) {
            await Notifications.setNotificationCategoryAsync(
                state,
                actions.map((action) => ({
                    identifier: action,
                    buttonTitle: ACTION_TITLES[action],
                    // A suspended app cannot start background audio again.
                    options: { opensAppToForeground: action === 'resume' },
                })),
            );
            registeredCategoryIds.add(state);
        }
        return state;
    };

    return {
        // A date trigger is truncated to whole seconds; an interval is not.
        createTrigger: (fireAt) => ({
            type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: (fireAt - Date.now()) / 1000,
        }),
        prepareChannel: () => Promise.resolve(undefined),
        postOngoing: async (content) => {
            // iOS rejects a request from an app that has no permission.
            if (!(await Notifications.getPermissionsAsync()).granted) {
                return;
            }
            await Notifications.scheduleNotificationAsync({
                identifier: ONGOING_ID,
                content: {
                    title: content.phase,
                    subtitle: describeTime(content),
                    body: content.next,
                    sound: false,
                    interruptionLevel: 'passive',
                    categoryIdentifier: await prepareCategory(content.state),
                },
                trigger: null,
            });
        },
        clearOngoing: () => Notifications.dismissNotificationAsync(ONGOING_ID),
    };
};
