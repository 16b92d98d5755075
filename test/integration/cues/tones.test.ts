import { buildPhase, buildRoutine, KICKS } from '../../fixtures/routines';
import { START_TIME } from '../../helpers/time';
import {
    advanceSeconds,
    listTimedTones,
    startTraining,
} from '../../helpers/training';

const SHORT = buildRoutine('Short', [
    buildPhase('kicks', 10),
    buildPhase('rest', 5),
]);

test('a run sounds its start, warnings, transition and finish on time', async () => {
    const { phone } = await startTraining(SHORT, {
        settings: { warningLeadSec: 2 },
    });

    await advanceSeconds(20);

    expect(listTimedTones(phone)).toEqual([
        'work@0',
        'warning@8',
        'warning@9',
        'rest@10',
        'warning@13',
        'warning@14',
        'finish@15',
    ]);
});

test('a warning vibrates briefly, and a transition at length', async () => {
    const { phone } = await startTraining(SHORT, {
        settings: { warningLeadSec: 1 },
    });

    await advanceSeconds(20);

    expect(phone.vibrations).toEqual([
        'long',
        'short',
        'long',
        'short',
        'long',
    ]);
});

test('no warning sounds at or before the start of its step', async () => {
    const routine = buildRoutine('Five', [buildPhase('kicks', 5)]);
    const { phone } = await startTraining(routine, {
        settings: { warningLeadSec: 10 },
    });

    await advanceSeconds(4.5);

    expect(listTimedTones(phone)).toEqual([
        'work@0',
        'warning@1',
        'warning@2',
        'warning@3',
        'warning@4',
    ]);
});

test('with sounds off, cues only vibrate', async () => {
    const { phone } = await startTraining(SHORT, {
        settings: { sound: false },
    });

    await advanceSeconds(20);

    expect(phone.tones).toEqual([]);
    expect(phone.vibrations).toHaveLength(9);
});

test('with vibration off, cues only sound', async () => {
    const { phone } = await startTraining(SHORT, {
        settings: { vibration: false },
    });

    await advanceSeconds(20);

    expect(phone.vibrations).toEqual([]);
    expect(phone.tones).toHaveLength(9);
});

test('a change of the warning lead applies to the active run', async () => {
    const { phone, stores } = await startTraining(SHORT);
    await advanceSeconds(2);

    await stores.settings
        .getState()
        .updateSettings(() => ({ warningLeadSec: 1 }));
    await advanceSeconds(7.5);

    expect(listTimedTones(phone)).toEqual(['work@0', 'warning@9']);
});

test('Next and Previous sound the tone of the step that they enter', async () => {
    const { phone, controls } = await startTraining(KICKS);

    await advanceSeconds(5);
    controls.skip();
    await advanceSeconds(1);
    controls.rewind();

    expect(listTimedTones(phone)).toEqual(['work@0', 'rest@5', 'work@6']);
});

test('Next while paused is silent', async () => {
    const { phone, controls } = await startTraining(KICKS);

    controls.pause();
    controls.skip();
    await advanceSeconds(60);

    expect(listTimedTones(phone)).toEqual(['work@0']);
});

test('Resume and +10s do not repeat the tone of the step', async () => {
    const { phone, controls } = await startTraining(KICKS);

    controls.pause();
    controls.resume();
    controls.extend();
    await advanceSeconds(5);

    expect(listTimedTones(phone)).toEqual(['work@0']);
});

test('Stop has no final tone', async () => {
    const { phone, controls } = await startTraining(KICKS);

    controls.stop();
    await advanceSeconds(200);

    expect(listTimedTones(phone)).toEqual(['work@0']);
});

test('a clock that is set back moves the cues with the run', async () => {
    const { phone } = await startTraining(SHORT, {
        settings: { warningLeadSec: 0 },
    });
    await advanceSeconds(4);

    jest.setSystemTime(START_TIME - 96_000);
    await advanceSeconds(20);

    // The tick that detects the change cannot know the 200 ms since the last one.
    expect(listTimedTones(phone)).toEqual([
        'work@0',
        'rest@-89.8',
        'finish@-84.8',
    ]);
});

test('get ready beeps its last three seconds, even with no warning lead', async () => {
    const { phone } = await startTraining(SHORT, {
        settings: { getReadySec: 5, warningLeadSec: 0 },
    });

    await advanceSeconds(6);

    expect(listTimedTones(phone)).toEqual([
        'warning@2',
        'warning@3',
        'warning@4',
        'work@5',
    ]);
});

test('switch sides sounds at the planned halfway point of an extended step', async () => {
    const routine = buildRoutine('Legs', [
        buildPhase('kicks', 25, { switchSides: true }),
    ]);
    const { phone, controls } = await startTraining(routine);

    controls.extend();
    await advanceSeconds(25);

    expect(listTimedTones(phone)).toEqual(['work@0', 'switchSides@12.5']);
});
