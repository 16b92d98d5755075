import { routineDraftSchema, type Item } from '@src/core/routine/schema';

import { buildGroup, buildPhase } from '../../fixtures/routines';

const PHASE = buildPhase('kicks', 5);
const HOUR = buildPhase('kicks', 3600);
const STEPS_500 = buildGroup(50, Array(10).fill(PHASE));

const listMessages = (name: string, items: Item[]) =>
    routineDraftSchema
        .safeParse({ name, items })
        .error?.issues.map(({ message }) => message) ?? [];

test.each([
    ['a name of 40 code points', '🥋'.repeat(40), [PHASE]],
    ['the shortest and the longest duration', 'A', [PHASE, HOUR]],
    [
        'the least and the most repeats',
        'A',
        [buildGroup(1, [PHASE]), buildGroup(50, [PHASE])],
    ],
    ['500 steps', 'A', [STEPS_500]],
    ['a total of 4 hours', 'A', [buildGroup(4, [HOUR])]],
])('%s is valid', (_, name, items) => {
    expect(listMessages(name, items)).toEqual([]);
});

test.each([
    ['Enter a name', '   ', [PHASE]],
    ['Name can have at most 40 characters', 'a'.repeat(41), [PHASE]],
    [
        'Label can have at most 40 characters',
        'A',
        [{ ...PHASE, label: 'a'.repeat(41) }],
    ],
    ['Add at least one phase', 'A', []],
    ['Add a phase to this group', 'A', [PHASE, buildGroup(2, [])]],
    ['Duration must be 0:05 to 60:00', 'A', [buildPhase('kicks', 4)]],
    ['Duration must be 0:05 to 60:00', 'A', [buildPhase('kicks', 3601)]],
    ['Repeat must be 1 to 50', 'A', [PHASE, buildGroup(0, [PHASE])]],
    ['Repeat must be 1 to 50', 'A', [buildGroup(51, [PHASE])]],
    ['This routine has 501 steps; the limit is 500', 'A', [STEPS_500, PHASE]],
    [
        'This routine lasts 4:00:05; the limit is 4:00:00',
        'A',
        [buildGroup(4, [HOUR]), PHASE],
    ],
])('a value just past a limit gets "%s"', (message, name, items) => {
    expect(listMessages(name, items)).toEqual([message]);
});
