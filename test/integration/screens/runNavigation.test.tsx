import { screen } from '@testing-library/react-native';

import { buildPhase, buildRoutine, KICKS } from '../../fixtures/routines';
import {
    launchApp,
    performAction,
    pressButton,
    waitForSeconds,
} from '../../helpers/app';
import { expectCountdown, startOnTimer } from '../../helpers/timer';

const SHORT = buildRoutine('Short', [buildPhase('kicks', 10)]);

test('the run continues behind the run bar, which leads back to the Timer', async () => {
    await startOnTimer(KICKS);
    await pressButton('Close timer');

    await waitForSeconds(7);
    expect(screen.getByText('0:33')).toBeVisible();
    await pressButton(/^Open timer/);

    expectCountdown('Kicks', '0:33');
});

test('the run bar pauses the run', async () => {
    await startOnTimer(KICKS);
    await pressButton('Close timer');

    await pressButton('Pause');

    expect(screen.getByText('Kicks · Paused')).toBeVisible();
});

test('starting another routine asks before it stops this one', async () => {
    await startOnTimer(KICKS);
    await pressButton('Close timer');

    await pressButton('Start Basic class');
    await pressButton('Keep going');

    expect(screen.getByLabelText(/^Open timer, Kicks/)).toBeVisible();
});

test('switching routines opens the new Timer and no Summary', async () => {
    await startOnTimer(KICKS);
    await pressButton('Close timer');

    await pressButton('Start Basic class');
    await pressButton('Switch');

    expectCountdown('Warmup', '5:00');
    expect(
        screen.queryByText('Stopped', { includeHiddenElements: true }),
    ).toBeNull();
});

test('a run that finishes behind the tabs opens its Summary', async () => {
    await startOnTimer(SHORT);
    await pressButton('Close timer');

    await waitForSeconds(10);

    expect(screen.getByText('Finished')).toBeVisible();
});

test('a run that finishes behind the Editor does not interrupt it', async () => {
    await startOnTimer(SHORT);
    await pressButton('Close timer');
    await pressButton('New routine');

    await waitForSeconds(10);

    expect(screen.getByText('Short finished')).toBeOnTheScreen();
    expect(screen.queryByText('Total time')).toBeNull();
});

test('a press on a notification opens the Timer', async () => {
    const phone = await startOnTimer(KICKS);
    await pressButton('Close timer');

    await performAction(() => phone.notifier.emit({ type: 'open' }));

    expectCountdown('Kicks', '0:40');
});

test('a press on a notification opens the Summary, once, if the run is over', async () => {
    const phone = await startOnTimer(SHORT);
    await performAction(() => {
        phone.lock();
        phone.audio.beginCall();
    });
    await waitForSeconds(60);

    await performAction(() => {
        phone.notifier.emit({ type: 'open' });
        phone.unlock();
    });

    expect(
        screen.getAllByText('Total time', { includeHiddenElements: true }),
    ).toHaveLength(1);
});

test('the permission is requested at the first Start, not at launch', async () => {
    const phone = await launchApp({ permission: 'undetermined' });
    expect(phone.notifications.promptCount).toBe(0);

    await pressButton('Start Basic class');

    expect(phone.notifications.promptCount).toBe(1);
});

test('a run never waits for the answer to the permission prompt', async () => {
    const phone = await launchApp({ permission: 'undetermined' });
    phone.notifierBehavior.getOutcome = (method) =>
        method === 'requestPermission' ? 'hang' : 'resolve';

    await pressButton('Start Basic class');
    await waitForSeconds(2);

    expectCountdown('Warmup', '4:58');
});
