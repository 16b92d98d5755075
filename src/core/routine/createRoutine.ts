import { truncateCodePoints } from '@src/core/text/codePoints';

import { MAX_NAME_LENGTH } from './limits';
import type { Item, Routine, RoutineDraft } from './schema';

const COPY_SUFFIX = ' (copy)';

export const assignNewIds = (item: Item, createId: () => string): Item =>
    item.kind === 'phase'
        ? { ...item, id: createId() }
        : {
              ...item,
              id: createId(),
              children: item.children.map((phase) => ({
                  ...phase,
                  id: createId(),
              })),
          };

/** Creates a user's routine from `draft`, with new ids throughout. */
export const createRoutine = (
    draft: RoutineDraft,
    createId: () => string,
    now: number,
): Routine => {
    const createdAt = new Date(now).toISOString();
    return {
        id: createId(),
        name: draft.name,
        isPreset: false,
        isFavorite: false,
        items: draft.items.map((item) => assignNewIds(item, createId)),
        createdAt,
        updatedAt: createdAt,
        lastUsedAt: null,
    };
};

/** Returns the draft of a copy, its name shortened so that the suffix fits. */
export const duplicateRoutine = ({ name, items }: Routine): RoutineDraft => {
    const maxLength = MAX_NAME_LENGTH - COPY_SUFFIX.length;
    return {
        name: truncateCodePoints(name, maxLength).trimEnd() + COPY_SUFFIX,
        items,
    };
};
