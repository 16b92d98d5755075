import fc from 'fast-check';

import { listEditorRows } from '@src/core/routine/editorRows';
import { moveEditorRow, shiftItem } from '@src/core/routine/moveEditorRow';
import type { Item } from '@src/core/routine/schema';

import { buildGroup, buildPhase } from '../../fixtures/routines';

const buildNamedPhase = (id: string) => buildPhase('kicks', 30, { id });

/** Rows: 0 a, 1 G, 2 b, 3 c, 4 end of G, 5 H, 6 d, 7 end of H, 8 e. */
const ITEMS = [
    buildNamedPhase('a'),
    buildGroup(3, ['b', 'c'].map(buildNamedPhase), { id: 'G' }),
    buildGroup(2, ['d'].map(buildNamedPhase), { id: 'H' }),
    buildNamedPhase('e'),
];

const formatItems = (items: Item[]): string =>
    items
        .map((item) =>
            item.kind === 'phase'
                ? item.id
                : `${item.id}(${formatItems(item.children)})`,
        )
        .join(' ');

test.each([
    ['a phase moves within its group', 2, 3, 'a G(c b) H(d) e'],
    ['a phase moves down into a group', 0, 1, 'G(a b c) H(d) e'],
    ['a phase moves up into a group', 8, 7, 'a G(b c) H(d e)'],
    ['a phase moves up out of its group', 2, 1, 'a b G(c) H(d) e'],
    ['a phase moves down out of its group', 3, 4, 'a G(b) c H(d) e'],
    ['a group stays when its last phase leaves', 6, 2, 'a G(d b c) H() e'],
    ['a group moves with its children', 1, 8, 'a H(d) e G(b c)'],
    ['a group moved down into another lands after it', 1, 5, 'a H(d) G(b c) e'],
    ['a group moved up into another lands before it', 5, 3, 'a H(d) G(b c) e'],
])('%s', (_name, fromIndex, toIndex, expected) => {
    expect(formatItems(moveEditorRow(ITEMS, fromIndex, toIndex))).toBe(
        expected,
    );
});

test.each([
    ['onto itself', 0, 0],
    ['of a group onto its own child', 1, 3],
    ['past the end', 8, 9],
])('a move %s returns the same array', (_name, fromIndex, toIndex) => {
    expect(moveEditorRow(ITEMS, fromIndex, toIndex)).toBe(ITEMS);
});

test.each([
    ['G', 1, 'a H(d) G(b c) e'],
    ['G', -1, 'G(b c) a H(d) e'],
    ['c', 1, 'a G(b) c H(d) e'],
    ['a', -1, 'a G(b c) H(d) e'],
] as const)('shifting %s by %i gives %s', (id, direction, expected) => {
    expect(formatItems(shiftItem(ITEMS, id, direction))).toBe(expected);
});

describe('for any move in any routine', () => {
    // null is a phase; a number is a group with that many children.
    const moveArbitrary = fc
        .array(fc.option(fc.nat(3), { freq: 2 }), {
            minLength: 1,
            maxLength: 8,
        })
        .map((childCounts) =>
            childCounts.map((length) =>
                length === null
                    ? buildPhase('rest', 10)
                    : buildGroup(
                          2,
                          Array.from({ length }, () => buildPhase('kicks', 20)),
                      ),
            ),
        )
        .chain((items) => {
            const index = fc.nat(listEditorRows(items).length - 1);
            return fc.record({
                items: fc.constant(items),
                fromIndex: index,
                toIndex: index,
            });
        });

    const checkMoves = (
        check: (move: {
            before: Item[];
            after: Item[];
            fromIndex: number;
            toIndex: number;
        }) => void,
    ) =>
        fc.assert(
            fc.property(moveArbitrary, ({ items, fromIndex, toIndex }) =>
                check({
                    before: items,
                    after: moveEditorRow(items, fromIndex, toIndex),
                    fromIndex,
                    toIndex,
                }),
            ),
            { numRuns: 300 },
        );

    const listIds = (items: Item[]): string[] =>
        items.flatMap((item) => [
            item.id,
            ...(item.kind === 'group' ? listIds(item.children) : []),
        ]);

    test('no phase or group is lost or duplicated', () => {
        checkMoves(({ before, after }) =>
            expect(listIds(after).sort()).toEqual(listIds(before).sort()),
        );
    });

    test('groups never nest', () => {
        checkMoves(({ after }) =>
            expect(
                after.flatMap((item) =>
                    item.kind === 'group' ? item.children : [],
                ),
            ).not.toContainEqual(expect.objectContaining({ kind: 'group' })),
        );
    });

    test('a phase lands at toIndex', () => {
        checkMoves(({ before, after, fromIndex, toIndex }) => {
            const row = listEditorRows(before)[fromIndex]!;
            fc.pre(row.kind === 'phase');
            expect(listEditorRows(after)[toIndex]!.item).toEqual(row.item);
        });
    });

    test('moving a group changes the children of no group', () => {
        checkMoves(({ before, after, fromIndex }) => {
            fc.pre(listEditorRows(before)[fromIndex]!.kind === 'groupStart');
            expect(new Set(after)).toEqual(new Set(before));
        });
    });
});
