import { listFavorites, listRecent } from '@src/core/routine/listRoutines';
import type { Routine } from '@src/core/routine/schema';
import { searchRoutines } from '@src/core/routine/searchRoutines';

export type ListEntry = { key: string } & (
    | { kind: 'title'; title: string; hint?: string }
    | { kind: 'routine'; routine: Routine }
    | { kind: 'emptyState' }
);

const buildSection = (
    title: string,
    routines: Routine[],
    emptyHint?: string,
): ListEntry[] => [
    {
        kind: 'title',
        key: title,
        title,
        hint: routines.length === 0 ? emptyHint : undefined,
    },
    // A routine can be in three sections, so its id alone is not a unique key.
    ...routines.map((routine): ListEntry => ({
        kind: 'routine',
        key: `${title}.${routine.id}`,
        routine,
    })),
];

export const buildEntries = (
    routines: Routine[],
    presets: Routine[],
): ListEntry[] => {
    const allRoutines = [...routines, ...presets];
    const emptyState: ListEntry = { kind: 'emptyState', key: 'emptyState' };
    return [
        ...buildSection(
            'Favorites',
            listFavorites(allRoutines),
            'Star a routine to keep it here',
        ),
        ...buildSection('Recent', listRecent(allRoutines), 'Nothing run yet'),
        ...buildSection('All', routines),
        ...(routines.length === 0 ? [emptyState] : []),
        ...buildSection('Presets', presets),
    ];
};

/** Lists each match of `query` once, and omits a section that has none. */
export const buildSearchEntries = (
    routines: Routine[],
    presets: Routine[],
    query: string,
): ListEntry[] =>
    Object.entries({ 'Your routines': routines, Presets: presets }).flatMap(
        ([title, candidates]) => {
            const matches = searchRoutines(candidates, query);
            return matches.length === 0 ? [] : buildSection(title, matches);
        },
    );
