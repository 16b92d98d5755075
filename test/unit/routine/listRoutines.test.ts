import {
    listFavorites,
    listRecent,
    sortByName,
} from '@src/core/routine/listRoutines';
import type { Routine } from '@src/core/routine/schema';

import { buildNumberedRoutines } from '../../fixtures/routineLists';
import { buildRoutine, KICKS } from '../../fixtures/routines';

const buildNamed = (name: string, overrides?: Partial<Routine>) =>
    buildRoutine(name, KICKS.items, overrides);

const listNames = (routines: Routine[]) => routines.map(({ name }) => name);

test('names sort without regard to case or accents, and numbers by value', () => {
    const names = ['adults', 'Class 2', 'Class 10', 'Élite', 'Forms'];

    const routines = names.toReversed().map((name) => buildNamed(name));

    expect(listNames(sortByName(routines))).toEqual(names);
});

test('Favorites lists the starred routines by name', () => {
    const routines = [
        buildNamed('C', { isFavorite: true }),
        buildNamed('B'),
        buildNamed('A', { isFavorite: true }),
    ];

    expect(listNames(listFavorites(routines))).toEqual(['A', 'C']);
});

test('Recent omits a routine that was never started', () => {
    expect(listRecent([KICKS])).toEqual([]);
});

test('Recent keeps the 10 routines last started, newest first', () => {
    const routines = buildNumberedRoutines(12).map((routine, index) => ({
        ...routine,
        lastUsedAt: new Date(2027, 0, index + 1).toISOString(),
    }));

    expect(listRecent(routines)).toEqual(routines.slice(2).reverse());
});

test('Recent compares instants, whatever their UTC offsets', () => {
    const routines = [
        buildNamed('Earlier', { lastUsedAt: '2027-01-02T08:00:00+09:00' }),
        buildNamed('Later', { lastUsedAt: '2027-01-01T23:30:00Z' }),
    ];

    expect(listNames(listRecent(routines))).toEqual(['Later', 'Earlier']);
});
