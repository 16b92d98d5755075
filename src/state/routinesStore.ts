import { createStore, type StoreApi } from 'zustand';

import { removeById, upsertById } from '@src/core/collections/recordsById';
import { createRoutine } from '@src/core/routine/createRoutine';
import { PRESETS, type Preset } from '@src/core/routine/presets';
import type {
    Routine,
    RoutineDraft,
    RoutineUsage,
} from '@src/core/routine/schema';

import type { StoreContext } from './StoreContext';

/** An action resolves with false or null when its write failed. */
export interface RoutinesState {
    /** The user's own routines. */
    routines: Routine[];
    presets: Preset[];
    load: () => Promise<void>;
    addRoutine: (draft: RoutineDraft) => Promise<Routine | null>;
    editRoutine: (id: string, draft: RoutineDraft) => Promise<boolean>;
    deleteRoutine: (id: string) => Promise<boolean>;
    toggleFavorite: (routine: Routine) => Promise<boolean>;
    markUsed: (routine: Routine) => Promise<boolean>;
}

export const findRoutine = (
    { routines, presets }: RoutinesState,
    id: string,
): Routine | Preset | undefined =>
    routines.find((routine) => routine.id === id) ??
    presets.find((preset) => preset.id === id);

const findUsage = (usages: RoutineUsage[], id: string): RoutineUsage =>
    usages.find((usage) => usage.id === id) ?? {
        id,
        isFavorite: false,
        lastUsedAt: null,
    };

const applyUsages = (usages: RoutineUsage[]): Preset[] =>
    PRESETS.map((preset) => ({ ...preset, ...findUsage(usages, preset.id) }));

export const createRoutinesStore = ({
    services,
    repositories,
    attemptSave,
}: StoreContext): StoreApi<RoutinesState> =>
    createStore((set) => {
        const saveRoutines = (
            transform: (routines: Routine[]) => Routine[],
        ): Promise<boolean> =>
            attemptSave(async () =>
                set({
                    routines: await repositories.routines.update(transform),
                }),
            );

        const patchRoutine = (
            id: string,
            getChanges: (routine: Routine) => Partial<Routine>,
        ): Promise<boolean> =>
            saveRoutines((routines) =>
                routines.map((routine) =>
                    routine.id === id
                        ? { ...routine, ...getChanges(routine) }
                        : routine,
                ),
            );

        const patchUsage = (
            { id, isPreset }: Routine,
            getChanges: (usage: RoutineUsage) => Partial<RoutineUsage>,
        ): Promise<boolean> => {
            if (!isPreset) {
                return patchRoutine(id, getChanges);
            }
            return attemptSave(async () => {
                const usages = await repositories.presetUsage.update(
                    (stored) => {
                        const usage = findUsage(stored, id);
                        return upsertById(stored, {
                            ...usage,
                            ...getChanges(usage),
                        });
                    },
                );
                set({ presets: applyUsages(usages) });
            });
        };

        return {
            routines: [],
            presets: PRESETS,
            load: async () => {
                const [routines, usages] = await Promise.all([
                    repositories.routines.load(),
                    repositories.presetUsage.load(),
                ]);
                set({ routines, presets: applyUsages(usages) });
            },
            addRoutine: async (draft) => {
                const routine = createRoutine(
                    draft,
                    services.createId,
                    Date.now(),
                );
                const isSaved = await saveRoutines((stored) => [
                    ...stored,
                    routine,
                ]);
                return isSaved ? routine : null;
            },
            editRoutine: (id, { name, items }) =>
                patchRoutine(id, () => ({
                    name,
                    items,
                    updatedAt: new Date().toISOString(),
                })),
            deleteRoutine: (id) =>
                saveRoutines((stored) => removeById(stored, id)),
            toggleFavorite: (routine) =>
                patchUsage(routine, ({ isFavorite }) => ({
                    isFavorite: !isFavorite,
                })),
            markUsed: (routine) =>
                patchUsage(routine, () => ({
                    lastUsedAt: new Date().toISOString(),
                })),
        };
    });
