import { screen } from '@testing-library/react-native';

import {
    buildGroup,
    buildPhase,
    buildRoutine,
    KICKS,
} from '../../fixtures/routines';
import {
    killApp,
    launchApp,
    performAction,
    pressButton,
    renderApp,
    waitForSeconds,
} from '../../helpers/app';
import { expectCountdown, startOnTimer } from '../../helpers/timer';

test('one tap from launch starts the timer', async () => {
    await launchApp();

    await pressButton('Start Basic class');

    expectCountdown('Warmup', '5:00');
});

test('a step advances by itself and shows the round and the next phase', async () => {
    const phone = await startOnTimer(KICKS);

    await waitForSeconds(40);

    expectCountdown('Rest', '0:20');
    expect(phone.listTones().at(-1)).toBe('rest');
    expect(screen.getByText('Round 1/3')).toBeVisible();
    expect(screen.getByText('Next: Kicks 0:40')).toBeVisible();
});

test('the time is right after 90 s locked, and the notification showed the phase', async () => {
    const phone = await startOnTimer(
        buildRoutine('One round', [buildPhase('sparring', 120)]),
    );

    await performAction(() => phone.lock());
    await waitForSeconds(90);
    const ongoingWhileLocked = phone.notifications.getVisibleOngoing();
    await performAction(() => phone.unlock());

    expectCountdown('Sparring', '0:30');
    expect(ongoingWhileLocked).toMatchObject({ phase: 'Sparring' });
});

test('+10s while paused adds to the stored time', async () => {
    await startOnTimer(KICKS);
    await waitForSeconds(15);

    await pressButton('Pause');
    await waitForSeconds(10);
    await pressButton('Add 10 seconds');
    await pressButton('Resume');

    expectCountdown('Kicks', '0:35');
    await waitForSeconds(1);
    expectCountdown('Kicks', '0:34');
});

test('Previous 10 s into a step restarts that step', async () => {
    await startOnTimer(KICKS);
    await waitForSeconds(70);

    await pressButton('Previous');

    expectCountdown('Kicks', '0:40');
    expect(screen.getByText('Round 2/3')).toBeVisible();
});

test('the totals show the elapsed and the remaining time', async () => {
    await startOnTimer(KICKS);

    await waitForSeconds(52);

    expect(screen.getByLabelText('0:52 elapsed')).toBeVisible();
    expect(screen.getByLabelText('2:08 remaining')).toBeVisible();
});

test('a pause in the second of three groups keeps the Round and Set labels', async () => {
    const buildSet = () => buildGroup(2, [buildPhase('kicks', 10)]);
    await startOnTimer(
        buildRoutine('Sets', [buildSet(), buildSet(), buildSet()]),
    );
    await waitForSeconds(35);

    await pressButton('Pause');
    await waitForSeconds(60);

    expect(screen.getByText('Round 2/2')).toBeVisible();
    expect(screen.getByText('Set 2/3')).toBeVisible();
});

test('a phase outside any group shows no round or set', async () => {
    await launchApp();

    await pressButton('Start Basic class');

    expect(screen.queryByText(/Round|Set/)).toBeNull();
    expect(screen.getByText('Step 1/9')).toBeVisible();
});

test('the last step previews the finish', async () => {
    await startOnTimer(KICKS);

    await waitForSeconds(165);

    expect(screen.getByText('Next: Finish')).toBeVisible();
});

test('a killed and reopened app is back in the run at the right second', async () => {
    const phone = await startOnTimer(KICKS);
    await waitForSeconds(5);

    killApp(phone);
    await waitForSeconds(68);
    await renderApp(phone);

    expectCountdown('Kicks', '0:27');
    expect(screen.getByText('Round 2/3')).toBeVisible();
});
