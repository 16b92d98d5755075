import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhase, buildRoutine, KICKS } from '../../fixtures/routines';
import {
    killApp,
    performAction,
    pressButton,
    renderApp,
    waitForSeconds,
} from '../../helpers/app';
import { expectCountdown, startOnTimer } from '../../helpers/timer';

const SHORT = buildRoutine('Short', [
    buildPhase('kicks', 10),
    buildPhase('rest', 5),
    buildPhase('sparring', 8),
]);

test('a run with one skip shows Finished, the skip and the right total', async () => {
    await startOnTimer(SHORT);
    await waitForSeconds(12);

    await pressButton('Next');
    await waitForSeconds(8);

    for (const text of ['Finished', 'Short', 'Wed, Jan 13 · 6:30 PM', '0:20']) {
        expect(screen.getByText(text)).toBeVisible();
    }
    for (const label of [
        'Phases completed: 2/3',
        'Skips: 1',
        'Extensions: 0',
        'Kicks: 0:10',
        'Rest: 0:02',
        'Sparring: 0:08',
    ]) {
        expect(screen.getByLabelText(label)).toBeVisible();
    }
});

test('Stop after 22 s says Stopped, not Finished', async () => {
    const phone = await startOnTimer(KICKS);
    await waitForSeconds(22);

    await pressButton('Stop');
    await pressButton('Stop now');

    expect(screen.getByText('Stopped')).toBeVisible();
    expect(phone.storage.listSessions()).toMatchObject([
        { outcome: 'stopped', elapsedSec: 22 },
    ]);
});

test('the timer keeps running behind the Stop confirmation', async () => {
    await startOnTimer(KICKS);

    await pressButton('Stop');
    await waitForSeconds(5);
    await pressButton('Keep going');

    expectCountdown('Kicks', '0:35');
});

test('the Stop confirmation closes when the run finishes', async () => {
    await startOnTimer(SHORT);

    await pressButton('Stop');
    await waitForSeconds(23);

    expect(screen.queryByText('Stop training?')).toBeNull();
    expect(screen.getByText('Finished')).toBeVisible();
});

test('a run stopped in its first 10 s says that it was too short to save', async () => {
    await startOnTimer(KICKS);

    await pressButton('Stop');
    await pressButton('Stop now');

    expect(screen.getByText('Too short to save')).toBeVisible();
});

test('a session that failed to save is saved by Retry', async () => {
    const phone = await startOnTimer(SHORT);
    phone.storage.failingWrites = /./;
    await waitForSeconds(23);
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();

    phone.storage.failingWrites = null;
    await pressButton('Retry');

    expect(screen.queryByText('Not saved yet')).toBeNull();
    expect(phone.storage.listSessions()).toHaveLength(1);
});

test('a run that ended while the app was killed opens on its Summary', async () => {
    const phone = await startOnTimer(KICKS);
    killApp(phone);
    await waitForSeconds(3600);

    await renderApp(phone);

    expect(screen.getAllByText('Finished')).toHaveLength(1);
    expect(screen.getByText('3:00')).toBeVisible();
});

test('Done goes to Routines', async () => {
    await startOnTimer(SHORT);
    await waitForSeconds(23);

    await pressButton('Done');

    expect(screen.getByLabelText('New routine')).toBeVisible();
});

test('a double tap on Run again starts one run', async () => {
    const phone = await startOnTimer(SHORT);
    await waitForSeconds(30);
    const button = screen.getByLabelText('Run again');
    phone.tones = [];

    await performAction(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });

    expectCountdown('Kicks', '0:10');
    expect(phone.listTones()).toEqual(['work']);
});
