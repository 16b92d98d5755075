import {
    groupSchema,
    phaseSchema,
    type Group,
    type Item,
    type Phase,
} from './schema';

/** A group is its `groupStart` row, one row per child and its `groupEnd` row. */
export type EditorRow =
    | { kind: 'phase'; item: Phase; groupId: string | null }
    | { kind: 'groupStart'; item: Group }
    | { kind: 'groupEnd'; item: Group };

const listItemRows = (item: Item): EditorRow[] =>
    item.kind === 'phase'
        ? [{ kind: 'phase', item, groupId: null }]
        : [
              { kind: 'groupStart', item },
              ...item.children.map((phase): EditorRow => ({
                  kind: 'phase',
                  item: phase,
                  groupId: item.id,
              })),
              { kind: 'groupEnd', item },
          ];

export const listEditorRows = (items: Item[]): EditorRow[] =>
    items.flatMap(listItemRows);

/** Returns the index of the first row of the item `id`, or -1. */
export const findRowIndex = (rows: EditorRow[], id: string): number =>
    rows.findIndex((row) => row.item.id === id);

/** Returns the message of the error whose cause `row` shows, if any. */
export const findRowError = ({ kind, item }: EditorRow): string | undefined => {
    if (kind === 'phase') {
        return phaseSchema.safeParse(item).error?.issues[0]?.message;
    }
    const field = kind === 'groupStart' ? 'repeat' : 'children';
    const issues = groupSchema.shape[field].safeParse(item[field]).error
        ?.issues;
    // An issue with a path belongs to a child, which has a row of its own.
    return issues?.find(({ path }) => path.length === 0)?.message;
};
