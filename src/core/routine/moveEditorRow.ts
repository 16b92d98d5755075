import { findRowIndex, listEditorRows, type EditorRow } from './editorRows';
import type { Group, Item } from './schema';

/** Inverts `listEditorRows`: a phase joins the group whose rows enclose it. */
const buildItems = (rows: EditorRow[]): Item[] => {
    const items: Item[] = [];
    let openGroup: Group | null = null;
    for (const row of rows) {
        if (row.kind === 'phase') {
            (openGroup?.children ?? items).push(row.item);
        } else if (row.kind === 'groupStart') {
            openGroup = { ...row.item, children: [] };
            items.push(openGroup);
        } else {
            openGroup = null;
        }
    }
    return items;
};

const moveElement = <T>(list: T[], fromIndex: number, toIndex: number): T[] => {
    const result = [...list];
    result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
    return result;
};

const findTopLevelIndex = (items: Item[], row: EditorRow): number => {
    const groupId = row.kind === 'phase' ? row.groupId : null;
    return items.findIndex(({ id }) => id === (groupId ?? row.item.id));
};

/**
 * Moves the row at `fromIndex` of `listEditorRows(items)` to `toIndex`. A group
 * moves with its children, past the whole item that has the row at `toIndex`.
 * Returns `items` itself if nothing moves.
 */
export const moveEditorRow = (
    items: Item[],
    fromIndex: number,
    toIndex: number,
): Item[] => {
    const rows = listEditorRows(items);
    const source = rows[fromIndex];
    const target = rows[toIndex];
    if (!source || !target || source === target) {
        return items;
    }
    if (source.kind === 'phase') {
        return buildItems(moveElement(rows, fromIndex, toIndex));
    }
    const sourceIndex = findTopLevelIndex(items, source);
    const targetIndex = findTopLevelIndex(items, target);
    return sourceIndex === targetIndex
        ? items
        : moveElement(items, sourceIndex, targetIndex);
};

/** Moves the item `id` by the least distance: up for -1, down for 1. */
export const shiftItem = (
    items: Item[],
    id: string,
    direction: -1 | 1,
): Item[] => {
    const rows = listEditorRows(items);
    const firstIndex = findRowIndex(rows, id);
    const lastIndex = rows.map((row) => row.item.id).lastIndexOf(id);
    const toIndex = direction === -1 ? firstIndex - 1 : lastIndex + 1;
    return moveEditorRow(items, firstIndex, toIndex);
};
