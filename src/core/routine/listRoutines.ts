import type { Routine } from './schema';

const MAX_RECENT_COUNT = 10;

// `numeric` puts "Class 2" before "Class 10".
const nameCollator = new Intl.Collator(undefined, { numeric: true });

export const sortByName = (routines: Routine[]): Routine[] =>
    [...routines].sort((a, b) => nameCollator.compare(a.name, b.name));

export const listFavorites = (routines: Routine[]): Routine[] =>
    sortByName(routines.filter(({ isFavorite }) => isFavorite));

/** Returns the `MAX_RECENT_COUNT` routines last started, newest first. */
export const listRecent = (routines: Routine[]): Routine[] =>
    routines
        .flatMap((routine) =>
            routine.lastUsedAt === null
                ? []
                : [{ routine, usedAt: Date.parse(routine.lastUsedAt) }],
        )
        .sort((a, b) => b.usedAt - a.usedAt)
        .slice(0, MAX_RECENT_COUNT)
        .map(({ routine }) => routine);
