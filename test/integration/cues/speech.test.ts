import type { FakePhone } from '../../fakes/FakePhone';
import {
    buildGroup,
    buildPhase,
    buildRoutine,
    KICKS,
} from '../../fixtures/routines';
import { launchRuntime } from '../../helpers/runtime';
import { START_TIME } from '../../helpers/time';
import { advanceSeconds, startTraining } from '../../helpers/training';

const DRILL = buildRoutine('Drill', [
    buildGroup(2, [
        buildPhase('attack', 5, { label: 'Cut kick' }),
        buildPhase('defense', 5),
        buildPhase('rest', 5),
    ]),
]);
const REACTION = buildRoutine('Reflexes', [
    buildPhase('kicks', 60, {
        reaction: { techniques: ['Ap chagi', 'Jab', '몸통'], pace: 'fast' },
    }),
]);

const listTexts = (phone: FakePhone) =>
    phone.utterances.map(({ text }) => text);

test('nothing is spoken by default', async () => {
    const { phone } = await startTraining(DRILL);

    await advanceSeconds(40);

    expect(phone.utterances).toEqual([]);
});

test('English speaks the label or type, the round and the last round', async () => {
    const { phone } = await startTraining(DRILL, {
        settings: { spokenCalls: 'english', getReadySec: 5 },
    });

    await advanceSeconds(40);

    expect(listTexts(phone)).toEqual([
        'Get ready',
        'Cut kick, round 1',
        'Defense',
        'Rest',
        'Cut kick, last round',
        'Defense',
        'Rest',
        'Finished',
    ]);
});

test('dojang commands are spoken on a locked phone, with their Korean text', async () => {
    const { phone } = await startTraining(DRILL, {
        settings: { spokenCalls: 'dojang', getReadySec: 5 },
    });

    phone.lock();
    await advanceSeconds(40);

    expect(
        phone.utterances.map(({ text, koreanText }) => `${text} ${koreanText}`),
    ).toEqual([
        'junbi 준비',
        'sijak 시작',
        'gyodae 교대',
        'swieo 쉬어',
        'sijak 시작',
        'gyodae 교대',
        'swieo 쉬어',
        'geuman 그만',
    ]);
});

test('speech follows the tone', async () => {
    const { phone } = await startTraining(KICKS, {
        settings: { spokenCalls: 'english' },
    });

    await advanceSeconds(2);

    expect(phone.utterances[0]?.spokenAt).toBe(START_TIME + 600);
});

test('after rapid skips only the step that was reached is spoken', async () => {
    const { phone, controls } = await startTraining(KICKS, {
        settings: { spokenCalls: 'english' },
    });

    for (let skipCount = 0; skipCount < 4; skipCount += 1) {
        await advanceSeconds(0.3);
        controls.skip();
    }
    await advanceSeconds(5);

    expect(listTexts(phone)).toEqual(['Kicks, last round']);
});

test.each([
    ['pause', 1],
    ['skip', 1],
    ['rewind', 1],
    ['stop', 1],
    ['extend', 0],
] as const)(
    '%s during a spoken call interrupts it %i times',
    async (control, expectedStopCount) => {
        const { phone, controls } = await startTraining(KICKS, {
            settings: { spokenCalls: 'english' },
        });
        await advanceSeconds(1);
        phone.speechStopCount = 0;

        controls[control]();

        expect(phone.speechStopCount).toBe(expectedStopCount);
    },
);

test('sounds off silences speech too', async () => {
    const { phone } = await startTraining(REACTION, {
        settings: { spokenCalls: 'english', sound: false },
    });

    await advanceSeconds(30);

    expect(phone.utterances).toEqual([]);
});

test('English speaks "Switch sides"', async () => {
    const routine = buildRoutine('Legs', [
        buildPhase('kicks', 20, { switchSides: true }),
    ]);
    const { phone } = await startTraining(routine, {
        settings: { spokenCalls: 'english' },
    });

    await advanceSeconds(12);

    expect(listTexts(phone)).toEqual(['Kicks', 'Switch sides']);
});

test('reaction calls are spoken with spoken calls off, in Korean where it applies', async () => {
    const { phone } = await startTraining(REACTION);

    await advanceSeconds(60);

    expect(
        new Set(
            phone.utterances.map(
                ({ text, koreanText }) => `${text} ${koreanText}`,
            ),
        ),
    ).toEqual(new Set(['Ap chagi 앞차기', 'Jab undefined', '몸통 몸통']));
});

test('a relaunch continues the same reaction calls', async () => {
    const { phone: uninterruptedPhone } = await startTraining(REACTION);
    await advanceSeconds(60);
    jest.setSystemTime(START_TIME);
    const { phone } = await startTraining(REACTION);

    await advanceSeconds(20);
    phone.killProcess();
    await launchRuntime(phone);
    await advanceSeconds(40);

    expect(phone.utterances).toEqual(uninterruptedPhone.utterances);
});
