import { useMemo } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { assignNewIds } from '@src/core/routine/createRoutine';
import {
    appendToGroup,
    insertItemAfter,
    removeItem,
    replaceItem,
} from '@src/core/routine/editItems';
import { shiftItem } from '@src/core/routine/moveEditorRow';
import { PHASE_NAMES } from '@src/core/routine/phaseTypes';
import type { Item, Phase, RoutineDraft } from '@src/core/routine/schema';
import { useServices } from '@src/state/hooks';

import { useUndoToast } from './useUndoToast';

/** Keeps its identity between renders, so memoized rows can take it. */
export interface ItemActions {
    setItems: (items: Item[]) => void;
    appendItem: (item: Item) => void;
    appendToGroup: (groupId: string, phase: Phase) => void;
    replaceItem: (item: Item) => void;
    duplicateItem: (item: Item) => void;
    deleteItem: (item: Item) => void;
    shiftItem: (id: string, direction: -1 | 1) => void;
    scrollToItem: (id: string) => void;
}

/** Binds the `items` field of the form, as one value. */
export const useItemActions = (
    { control, getValues }: UseFormReturn<RoutineDraft>,
    scrollToItem: (id: string) => void,
): { items: Item[]; actions: ItemActions } => {
    const { createId } = useServices();
    const undoToast = useUndoToast();
    const { value, onChange } = useController({ control, name: 'items' }).field;

    const actions = useMemo((): ItemActions => {
        const getItems = (): Item[] => getValues('items');
        const setItems = (items: Item[]): void => {
            // Undo restores the whole list, so it would revert this change too.
            undoToast.hide();
            onChange(items);
        };
        const setItemsAndScroll = (items: Item[], id: string): void => {
            setItems(items);
            scrollToItem(id);
        };
        return {
            setItems,
            scrollToItem,
            appendItem: (item) =>
                setItemsAndScroll([...getItems(), item], item.id),
            appendToGroup: (groupId, phase) =>
                setItemsAndScroll(
                    appendToGroup(getItems(), groupId, phase),
                    phase.id,
                ),
            replaceItem: (item) => setItems(replaceItem(getItems(), item)),
            duplicateItem: (item) => {
                const copy = assignNewIds(item, createId);
                setItemsAndScroll(
                    insertItemAfter(getItems(), item.id, copy),
                    copy.id,
                );
            },
            deleteItem: (item) => {
                const previousItems = getItems();
                const name =
                    item.kind === 'phase' ? PHASE_NAMES[item.type] : 'Group';
                setItems(removeItem(previousItems, item.id));
                undoToast.show(`${name} deleted`, () =>
                    setItems(previousItems),
                );
            },
            shiftItem: (id, direction) =>
                setItemsAndScroll(shiftItem(getItems(), id, direction), id),
        };
    }, [createId, getValues, onChange, scrollToItem, undoToast]);

    return { items: value, actions };
};
