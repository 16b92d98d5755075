import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ErrorText } from '@src/components/ui/ErrorText';
import { Icon } from '@src/components/ui/Icon';
import { ThemedText } from '@src/components/ui/ThemedText';
import { findRowError, type EditorRow } from '@src/core/routine/editorRows';
import { formatCount } from '@src/core/text/formatCount';

import type { ItemActions } from '../hooks/useItemActions';
import { buildRowActionProps } from './buildRowActionProps';
import { styles } from './GroupStartRow.styles';
import { MovableRow } from './MovableRow';
import { RepeatStepper } from './RepeatStepper';

interface GroupStartRowProps {
    row: Extract<EditorRow, { kind: 'groupStart' }>;
    actions: ItemActions;
    isDragged: boolean;
    onDrag: () => void;
}

export const GroupStartRow = ({
    row,
    actions,
    isDragged,
    onDrag,
}: GroupStartRowProps): ReactNode => {
    const group = row.item;
    const phaseCount = formatCount(group.children.length, 'phase');
    const [isFocused, setIsFocused] = useState(false);

    useEffect(() => {
        if (!isFocused) {
            return;
        }
        // The list shrinks for the keyboard, which can push this row out of it.
        const subscription = Keyboard.addListener('keyboardDidShow', () =>
            actions.scrollToItem(group.id),
        );
        return () => subscription.remove();
    }, [isFocused, actions, group.id]);

    return (
        <MovableRow
            shape="groupStart"
            isDragged={isDragged}
            onDrag={onDrag}
            onDelete={() => actions.deleteItem(group)}
        >
            <View style={styles.content}>
                <View style={styles.controls}>
                    <View
                        accessible
                        role="heading"
                        aria-label={`Group of ${phaseCount}, ${formatCount(group.repeat, 'round')}`}
                        {...buildRowActionProps(group, actions)}
                        style={styles.title}
                    >
                        <Icon name="repeat" size={20} />
                        <ThemedText variant="label">
                            {isDragged ? 'Group' : 'Repeat'}
                        </ThemedText>
                    </View>
                    <RepeatStepper
                        label="Repeat"
                        value={group.repeat}
                        onChange={(repeat) =>
                            actions.replaceItem({ ...group, repeat })
                        }
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                    />
                </View>
                <ErrorText message={findRowError(row)} />
            </View>
        </MovableRow>
    );
};
