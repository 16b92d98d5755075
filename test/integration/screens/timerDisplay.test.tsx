import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { TimerScreen } from '@src/screens/TimerScreen/TimerScreen';
import { LIGHT_COLORS } from '@src/theme/colors';

import { buildPhase, buildRoutine, KICKS } from '../../fixtures/routines';
import { performAction, pressButton, waitForSeconds } from '../../helpers/app';
import { expectCountdown, startOnTimer } from '../../helpers/timer';

const getOrientation = () =>
    screen.UNSAFE_root.findAll(
        ({ props }) => props.screenOrientation !== undefined,
    ).at(-1)?.props.screenOrientation;

/** Gives the box of the countdown a size, as the native layout would. */
const layOutCountdown = (width: number, height: number) =>
    performAction(() =>
        fireEvent(screen.getByTestId('timer-remaining'), 'layout', {
            nativeEvent: { layout: { width, height } },
        }),
    );

test('with sounds and vibration off, the warning seconds are still visible', async () => {
    await startOnTimer(buildRoutine('Short', [buildPhase('kicks', 10)]), {
        settings: { sound: false, vibration: false },
    });

    await waitForSeconds(6.9);
    expect(screen.getByTestId('timer-remaining')).toHaveStyle({
        color: LIGHT_COLORS.text,
    });
    await waitForSeconds(0.1);
    expect(screen.getByTestId('timer-remaining')).toHaveStyle({
        color: LIGHT_COLORS.phases.kicks.accent,
    });
});

test('a transition is announced to screen readers', async () => {
    await startOnTimer(KICKS);

    await pressButton('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Rest, Round 1/3',
    );
});

test('the run and its display continue when the device rotates', async () => {
    await startOnTimer(KICKS);
    const window = Dimensions.get('window');

    await performAction(() =>
        Dimensions.set({ window: { ...window, width: 1180, height: 820 } }),
    );
    await waitForSeconds(5);

    expectCountdown('Kicks', '0:35');
    await performAction(() => Dimensions.set({ window }));
});

test('the screen is kept awake only while the Timer is open', async () => {
    const phone = await startOnTimer(KICKS);
    expect(phone.isKeptAwake).toBe(true);

    await pressButton('Close timer');

    expect(phone.isKeptAwake).toBe(false);
});

test('the screen is not kept awake with the setting off', async () => {
    const phone = await startOnTimer(KICKS, {
        settings: { keepScreenOn: false },
    });

    expect(phone.isKeptAwake).toBe(false);
});

test('get ready counts down before the first step and previews it', async () => {
    await startOnTimer(KICKS, { settings: { getReadySec: 5 } });

    expectCountdown('Get ready', '0:05');
    expect(screen.getByText('Next: Kicks 0:40')).toBeVisible();
    expect(screen.getByLabelText('3:00 remaining')).toBeVisible();
    await waitForSeconds(5);
    expectCountdown('Kicks', '0:40');
});

test('"Switch sides" shows for a moment from the halfway point', async () => {
    await startOnTimer(
        buildRoutine('Legs', [buildPhase('kicks', 20, { switchSides: true })]),
    );

    await waitForSeconds(9.8);
    expect(screen.queryByText('Switch sides')).toBeNull();
    await waitForSeconds(0.2);
    expect(screen.getByText('Switch sides')).toBeVisible();
    await waitForSeconds(3);
    expect(screen.queryByText('Switch sides')).toBeNull();
});

test('a reaction call shows the technique that is spoken', async () => {
    const reaction = {
        techniques: ['Ap chagi', 'Yop chagi', 'Jab'],
        pace: 'slow' as const,
    };
    const phone = await startOnTimer(
        buildRoutine('Reflexes', [buildPhase('kicks', 60, { reaction })]),
    );

    await waitForSeconds(9.2);

    expect(screen.getByText(phone.utterances[0]!.text)).toBeVisible();
});

describe('the class display', () => {
    test('it turns the Timer to landscape, and the ring turns it back', async () => {
        await startOnTimer(KICKS);

        await pressButton('Class display');
        expect(getOrientation()).toBe('landscape');
        await pressButton('Ring display');
        expect(getOrientation()).toBe('portrait_up');
    });

    test('its digits fill their box', async () => {
        await startOnTimer(KICKS);
        await pressButton('Class display');

        await layOutCountdown(560, 220);

        expect(screen.getByTestId('timer-remaining')).toHaveStyle({
            fontSize: 289,
        });
    });

    test('its controls drive the same run', async () => {
        await startOnTimer(KICKS);
        await pressButton('Class display');

        await pressButton('Next');
        await pressButton('Add 10 seconds');

        expectCountdown('Rest', '0:30');
    });
});

describe('the lock', () => {
    test('system Back does not leave the locked Timer', async () => {
        await startOnTimer(KICKS);
        await pressButton('Lock controls');

        await performAction(() =>
            screen.UNSAFE_getByType(TimerScreen).props.navigation.goBack(),
        );

        expectCountdown('Kicks', '0:40');
        expect(screen.getByText('Hold the lock to unlock')).toBeOnTheScreen();
    });

    test('a locked Timer still ends on the Summary', async () => {
        await startOnTimer(buildRoutine('Short', [buildPhase('kicks', 5)]));
        await pressButton('Lock controls');

        await waitForSeconds(5);

        expect(screen.getByText('Finished')).toBeVisible();
    });

    test('the controls ignore taps, also after a tap on the lock', async () => {
        await startOnTimer(KICKS);
        await pressButton('Lock controls');

        for (const label of [
            'Unlock controls',
            'Next',
            'Add 10 seconds',
            'Pause',
            'Stop',
            'Close timer',
        ]) {
            await pressButton(label);
        }
        await waitForSeconds(2);

        expectCountdown('Kicks', '0:38');
        expect(screen.queryByText('Stop training?')).toBeNull();
    });

    test.each(['longPress', 'accessibilityAction', 'accessibilityTap'])(
        'a %s on it unlocks the controls',
        async (eventName) => {
            await startOnTimer(KICKS);
            await pressButton('Lock controls');

            await performAction(() =>
                fireEvent(screen.getByLabelText('Unlock controls'), eventName),
            );
            await pressButton('Next');

            expectCountdown('Rest', '0:20');
        },
    );
});
