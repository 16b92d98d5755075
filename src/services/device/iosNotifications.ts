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
const describeTime = ({ remainingSec, endsAt }: OngoingContent): string => {
    const remaining = `${formatDuration(remainingSec)} left`;
    if (endsAt === null) {
        return joinDetails(['Paused', remaining]);
    }
    const { uses24HourClock } = getDeviceCalendarPreferences();
    const endTime = format(endsAt, uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss a');
    return joinDetails([remaining, `ends at ${endTime}`]);
};

const dismissOngoing = (): Promise<void> =>
    Notifications.dismissNotificationAsync(ONGOING_ID);

export const createIosNotifications = (): PlatformNotifications => {
    const registeredCategoryIds = new Set<string>();

    const prepareCategory = async (
        state: OngoingContent['state'],
    ): Promise<string> => {
        if (!registeredCategoryIds.has(state)) {
            await Notifications.setNotificationCategoryAsync(
                state,
                ACTIONS_BY_STATE[state].map((action) => ({
                    identifier: action,
                    buttonTitle: ACTION_TITLES[action],
                    // A paused app is suspended, and expo-notifications ends its
                    // background time before JavaScript receives the action.
                    options: { opensAppToForeground: state === 'paused' },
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
            // Presentation is asynchronous, so a post at the end of a run could
            // appear after `clearOngoing` and remain.
            if (content.state === 'ended') {
                return dismissOngoing();
            }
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
        clearOngoing: dismissOngoing,
    };
};
