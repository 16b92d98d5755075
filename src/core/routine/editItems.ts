import type { Item, Phase } from './schema';

/** Replaces the item `id`, at either depth, with the items of `getItems`. */
const spliceItem = (
    items: Item[],
    id: string,
    getItems: (item: Item) => Item[],
): Item[] =>
    items.flatMap((item) => {
        if (item.id === id) {
            return getItems(item);
        }
        if (item.kind === 'phase') {
            return item;
        }
        const children = spliceItem(item.children, id, getItems).filter(
            (child) => child.kind === 'phase',
        );
        return { ...item, children };
    });

/** Replaces the item that has `item.id`. */
export const replaceItem = (items: Item[], item: Item): Item[] =>
    spliceItem(items, item.id, () => [item]);

export const removeItem = (items: Item[], id: string): Item[] =>
    spliceItem(items, id, () => []);

export const insertItemAfter = (
    items: Item[],
    id: string,
    newItem: Item,
): Item[] => spliceItem(items, id, (item) => [item, newItem]);

export const appendToGroup = (
    items: Item[],
    groupId: string,
    phase: Phase,
): Item[] =>
    items.map((item) =>
        item.kind === 'group' && item.id === groupId
            ? { ...item, children: [...item.children, phase] }
            : item,
    );
