import type { AccessibilityProps } from 'react-native';

import type { Item } from '@src/core/routine/schema';

import type { ItemActions } from '../hooks/useItemActions';

/** Returns the screen reader's equivalents of the drag and the swipe. */
export const buildRowActionProps = (
    item: Item,
    actions: ItemActions,
): AccessibilityProps => ({
    accessibilityActions: [
        { name: 'moveUp', label: 'Move up' },
        { name: 'moveDown', label: 'Move down' },
        { name: 'delete', label: 'Delete' },
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
        if (actionName === 'moveUp') {
            actions.shiftItem(item.id, -1);
        } else if (actionName === 'moveDown') {
            actions.shiftItem(item.id, 1);
        } else if (actionName === 'delete') {
            actions.deleteItem(item);
        }
    },
});
