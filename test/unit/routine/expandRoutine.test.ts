import { buildTimeline } from '@src/core/routine/buildTimeline';
import { sumBy } from '@src/core/collections/sumBy';
import { expandRoutine } from '@src/core/routine/expandRoutine';
import { measureItems } from '@src/core/routine/measureItems';
import type { Item } from '@src/core/routine/schema';

import {
    buildGroup,
    buildPhase,
    LARGEST_ROUTINE,
} from '../../fixtures/routines';

const listTypes = (items: Item[]) =>
    expandRoutine({ items }).map(({ type }) => type);

test('a group repeats its children in order', () => {
    const items = [
        buildGroup(2, [buildPhase('kicks', 10), buildPhase('rest', 5)]),
    ];

    expect(listTypes(items)).toEqual(['kicks', 'rest', 'kicks', 'rest']);
});

test('the round counts within a group, and the set counts only groups', () => {
    const steps = expandRoutine({
        items: [
            buildPhase('warmup', 60),
            buildGroup(2, [buildPhase('kicks', 10)]),
            buildPhase('rest', 30),
            buildGroup(1, [buildPhase('sparring', 10)]),
        ],
    });

    expect(
        steps.map(
            (step) =>
                `${step.round}/${step.roundTotal} ${step.set}/${step.setTotal}`,
        ),
    ).toEqual(['0/0 0/0', '1/2 1/2', '2/2 1/2', '0/0 0/0', '1/1 2/2']);
});

describe('skipping the last rest', () => {
    const match = buildGroup(
        3,
        [buildPhase('sparring', 120), buildPhase('rest', 60)],
        { skipLastRest: true },
    );

    test('it drops the rest of the last round only', () => {
        expect(listTypes([match])).toEqual([
            'sparring',
            'rest',
            'sparring',
            'rest',
            'sparring',
        ]);
    });

    test('the totals follow it', () => {
        expect(measureItems([match])).toEqual({ stepCount: 5, totalSec: 480 });
    });

    test('it never drops a phase of another type', () => {
        const group = {
            ...match,
            repeat: 1,
            children: [buildPhase('rest', 10), buildPhase('kicks', 10)],
        };

        expect(listTypes([group])).toEqual(['rest', 'kicks']);
    });
});

describe('the timeline of 500 steps', () => {
    const segments = buildTimeline(expandRoutine(LARGEST_ROUTINE));

    test('it has few enough segments to be legible', () => {
        expect(segments.length).toBeLessThanOrEqual(42);
    });

    test('it keeps the share of each type', () => {
        const restSegments = segments.filter(({ type }) => type === 'rest');

        expect(sumBy(restSegments, ({ durationSec }) => durationSec)).toBe(
            250 * 20,
        );
    });
});
