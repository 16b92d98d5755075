import { expandRoutine } from '@src/core/routine/expandRoutine';
import { measureItems } from '@src/core/routine/measureItems';
import { PRESETS } from '@src/core/routine/presets';
import { routineSchema } from '@src/core/routine/schema';
import { formatDuration, formatTotal } from '@src/core/text/formatDuration';

const expandPreset = (name: string) =>
    expandRoutine(PRESETS.find((preset) => preset.name === name)!);

const repeatText = (count: number, text: string, separator?: string) =>
    Array(count)
        .fill(text)
        .join(separator ? `, ${separator}, ` : ', ');

test('the presets have their documented order and totals', () => {
    expect(
        PRESETS.map(({ name, items }) => [
            name,
            formatTotal(measureItems(items).totalSec),
        ]),
    ).toEqual([
        ['Basic class', '13:00'],
        ['Sparring rounds', '9:00'],
        ['Partner drill', '7:30'],
        ['Cadet match', '6:30'],
        ['Senior match', '8:00'],
        ['Kick speed test', '1:30'],
        ['Roundhouse intervals', '8:00'],
        ['Reaction kicks', '7:00'],
        ['Taegeuk 1–8', '7:45'],
    ]);
});

test.each([
    [
        'Basic class',
        `warmup 5:00, ${repeatText(3, 'kicks 1:00, rest 0:20')}, poomsae 3:00, rest 1:00`,
    ],
    ['Sparring rounds', repeatText(3, 'sparring 2:00, rest 1:00')],
    ['Partner drill', repeatText(6, 'attack 0:30, defense 0:30, rest 0:15')],
    ['Cadet match', repeatText(3, 'sparring 1:30', 'rest 1:00')],
    ['Senior match', repeatText(3, 'sparring 2:00', 'rest 1:00')],
    ['Kick speed test', repeatText(5, 'kicks 0:10', 'rest 0:10')],
    [
        'Roundhouse intervals',
        repeatText(3, repeatText(4, 'kicks 0:10, rest 0:20'), 'rest 1:00'),
    ],
    ['Reaction kicks', repeatText(3, 'kicks 2:00', 'rest 0:30')],
    ['Taegeuk 1–8', repeatText(8, 'poomsae 0:45', 'rest 0:15')],
])('%s has its documented steps', (name, expectedSteps) => {
    const steps = expandPreset(name).map(
        ({ type, durationSec }) => `${type} ${formatDuration(durationSec)}`,
    );

    expect(steps.join(', ')).toBe(expectedSteps);
});

test('the Taegeuk forms are labelled in order', () => {
    const labels = expandPreset('Taegeuk 1–8')
        .filter(({ type }) => type === 'poomsae')
        .map(({ label }) => label);

    expect(labels.join(', ')).toBe(
        'Il Jang, Ee Jang, Sam Jang, Sa Jang, Oh Jang, Yook Jang, Chil Jang, Pal Jang',
    );
});

test('Reaction kicks calls techniques in each kicking round only', () => {
    const steps = expandPreset('Reaction kicks');

    expect(steps.map(({ reaction }) => reaction !== undefined)).toEqual(
        steps.map(({ type }) => type === 'kicks'),
    );
});

test('every preset passes the schema of a stored routine', () => {
    expect(
        PRESETS.filter((preset) => !routineSchema.safeParse(preset).success),
    ).toEqual([]);
});

test('the presets after the first three are called common formats', () => {
    expect(PRESETS.slice(3).map(({ description }) => description)).toEqual(
        Array(6).fill(expect.stringContaining('common format')),
    );
});
