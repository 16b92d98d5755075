import { suggestPhase } from '@src/core/routine/newItems';
import { addTechnique } from '@src/core/routine/phaseForm';
import { getAdjacentDuration } from '@src/core/routine/getAdjacentDuration';

import { buildGroup, buildPhase } from '../../fixtures/routines';

test.each([
    [30, 1, 35],
    [60, 1, 75],
    [60, -1, 55],
    [300, 1, 360],
    [300, -1, 285],
    [43, 1, 45],
    [43, -1, 40],
    [0, 1, 5],
    [9000, -1, 3600],
] as const)(
    'stepping %i s by %i gives %i s',
    (durationSec, direction, expected) => {
        expect(getAdjacentDuration(durationSec, direction)).toBe(expected);
    },
);

test.each([
    ['warmup', 'in an empty routine', [], false],
    ['kicks', 'in an empty group', [], true],
    ['kicks', 'after a warmup', [buildPhase('warmup', 300)], false],
    ['rest', 'after work', [buildPhase('sparring', 120)], true],
    ['defense', 'after attack', [buildPhase('attack', 45)], true],
    [
        'kicks',
        'after a group that ends with rest',
        [buildGroup(2, [buildPhase('rest', 20)])],
        false,
    ],
])('%s is suggested %s', (expectedType, _name, siblings, isInGroup) => {
    expect(suggestPhase(siblings, isInGroup).type).toBe(expectedType);
});

test.each([
    ['a new name is trimmed', ' Jab ', ['Cut kick', 'Jab']],
    ['a blank name is ignored', '  ', ['Cut kick']],
    ['a listed name is not repeated', 'CUT KICK', ['Cut kick']],
    [
        'a standard kick gets its standard spelling',
        'yop CHAGI',
        ['Cut kick', 'Yop chagi'],
    ],
])('among techniques, %s', (_name, text, expected) => {
    expect(addTechnique(['Cut kick'], text)).toEqual(expected);
});
