import { createIosNotifications } from '@src/services/device/iosNotifications';
import { createDeviceNotifier } from '@src/services/device/notifier';
import { RUN_ACTIONS } from '@src/services/Notifier';

import * as library from './expoNotificationsMock';

jest.mock('expo-notifications', () =>
    jest.requireActual('./expoNotificationsMock'),
);

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

const buildResponse = (
    identifier: string,
    actionIdentifier: string,
    date = 1,
) => ({
    actionIdentifier,
    notification: { date, request: { identifier } },
});

const registerListener = () => {
    const listener = jest.fn();
    createDeviceNotifier(createIosNotifications()).setListener(listener);
    const [{ handleNotification }] =
        library.setNotificationHandler.mock.lastCall;
    return {
        listener,
        emitResponse:
            library.addNotificationResponseReceivedListener.mock.lastCall[0],
        emitNotification: (identifier: string) =>
            handleNotification({ request: { identifier } }),
    };
};

beforeEach(() => jest.resetAllMocks());

describe('in the foreground', () => {
    test.each([
        ['cue:1', { banner: false, list: false, sound: false }],
        ['ongoing', { banner: false, list: true, sound: false }],
        ['reminder:1', { banner: true, list: true, sound: true }],
    ])('%s is presented with %j', async (id, { banner, list, sound }) => {
        expect(await registerListener().emitNotification(id)).toEqual({
            shouldShowBanner: banner,
            shouldShowList: list,
            shouldPlaySound: sound,
            shouldSetBadge: false,
        });
    });

    test('only a cue is reported as suppressed', async () => {
        const { listener, emitNotification } = registerListener();

        await Promise.all(
            ['cue:1', 'ongoing', 'reminder:1'].map(emitNotification),
        );

        expect(listener.mock.calls).toEqual([
            [{ type: 'suppressed', id: 'cue:1' }],
        ]);
    });
});

describe('responses', () => {
    test.each(['cue:1', 'ongoing'])('a press on %s opens the run', (id) => {
        const { listener, emitResponse } = registerListener();

        emitResponse(buildResponse(id, DEFAULT_ACTION));

        expect(listener.mock.calls).toEqual([[{ type: 'open' }]]);
    });

    test('a press on a reminder does not open the run', () => {
        const { listener, emitResponse } = registerListener();

        emitResponse(buildResponse('reminder:1', DEFAULT_ACTION));

        expect(listener).not.toHaveBeenCalled();
    });

    test.each(RUN_ACTIONS)('the %s button reports its action', (action) => {
        const { listener, emitResponse } = registerListener();

        emitResponse(buildResponse('ongoing', action));

        expect(listener.mock.calls).toEqual([[{ type: 'action', action }]]);
    });

    test('the same button of a later notification is reported again', () => {
        const { listener, emitResponse } = registerListener();

        emitResponse(buildResponse('ongoing', 'extend', 1));
        emitResponse(buildResponse('ongoing', 'extend', 2));

        expect(listener).toHaveBeenCalledTimes(2);
    });

    test('the response that launched the app is reported and cleared', () => {
        library.getLastNotificationResponse.mockReturnValue(
            buildResponse('ongoing', 'resume'),
        );

        const { listener } = registerListener();

        expect(listener.mock.calls).toEqual([
            [{ type: 'action', action: 'resume' }],
        ]);
        expect(library.clearLastNotificationResponse).toHaveBeenCalled();
    });

    test('the launch response is reported once if it also arrives as an event', () => {
        const response = buildResponse('ongoing', 'next');
        library.getLastNotificationResponse.mockReturnValue(response);
        const { listener, emitResponse } = registerListener();

        emitResponse(response);

        expect(listener).toHaveBeenCalledTimes(1);
    });
});
