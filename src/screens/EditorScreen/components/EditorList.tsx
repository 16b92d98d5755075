import {
    useMemo,
    useState,
    type ReactElement,
    type ReactNode,
    type Ref,
} from 'react';
import { View, type FlatListProps } from 'react-native';
import DraggableFlatList, {
    type DragEndParams,
    type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { FadeInRow } from '@src/components/layout/FadeInRow';
import { ThemedText } from '@src/components/ui/ThemedText';
import { listEditorRows, type EditorRow } from '@src/core/routine/editorRows';
import { moveEditorRow } from '@src/core/routine/moveEditorRow';
import type { Item } from '@src/core/routine/schema';

import type { OpenDialog } from '../hooks/useDialogRequest';
import type { ItemActions } from '../hooks/useItemActions';
import { styles } from './EditorList.styles';
import { EmptyGuide } from './EmptyGuide';
import { GroupEndRow } from './GroupEndRow';
import { GroupStartRow } from './GroupStartRow';
import { PhaseRow } from './PhaseRow';

// Above the distance at which a scroll or a swipe begins, so both can.
const DRAG_ACTIVATION_DISTANCE = 12;
const DROP_ANIMATION = {
    damping: 30,
    mass: 0.5,
    stiffness: 500,
    energyThreshold: 1e-4,
};

interface EditorListProps {
    listRef: Ref<FlatList<EditorRow>>;
    header: ReactElement;
    items: Item[];
    actions: ItemActions;
    openDialog: OpenDialog;
    onScrollOffsetChange: (offset: number) => void;
    onScrollToIndexFailed: FlatListProps<EditorRow>['onScrollToIndexFailed'];
}

export const EditorList = ({
    listRef,
    header,
    items,
    actions,
    openDialog,
    ...scrollProps
}: EditorListProps): ReactNode => {
    const rows = useMemo(() => listEditorRows(items), [items]);
    const [initialIds] = useState(
        () => new Set(rows.map(({ item }) => item.id)),
    );
    const [draggedId, setDraggedId] = useState<string>();
    // A cell keeps its drag offset until its layout changes. After a drop that
    // moves nothing, new keys remount the cells to clear it.
    const [keyVersion, setKeyVersion] = useState(0);

    const dropRow = ({ from, to }: DragEndParams<EditorRow>): void => {
        setDraggedId(undefined);
        const movedItems = moveEditorRow(items, from, to);
        if (movedItems !== items) {
            actions.setItems(movedItems);
        } else if (from !== to) {
            setKeyVersion(keyVersion + 1);
        }
    };

    const renderRow = ({
        item: row,
        drag,
        isActive,
    }: RenderItemParams<EditorRow>): ReactNode => {
        const dragProps = { actions, isDragged: isActive, onDrag: drag };
        if (row.kind === 'groupStart') {
            return <GroupStartRow row={row} {...dragProps} />;
        }
        const groupId = row.kind === 'phase' ? row.groupId : row.item.id;
        return (
            <View style={groupId === draggedId && styles.dimmed}>
                {row.kind === 'phase' ? (
                    <PhaseRow
                        row={row}
                        openDialog={openDialog}
                        {...dragProps}
                    />
                ) : (
                    <GroupEndRow
                        row={row}
                        actions={actions}
                        openDialog={openDialog}
                    />
                )}
            </View>
        );
    };

    return (
        <DraggableFlatList
            ref={listRef}
            data={rows}
            keyExtractor={({ kind, item }) =>
                `${kind}:${item.id}:${keyVersion}`
            }
            renderItem={(params) => (
                <FadeInRow isNew={!initialIds.has(params.item.item.id)}>
                    {renderRow(params)}
                </FadeInRow>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={EmptyGuide}
            ListFooterComponent={
                rows.length === 0 ? null : (
                    <ThemedText
                        variant="caption"
                        tone="secondaryText"
                        style={styles.hint}
                    >
                        Drag to reorder. Swipe left to delete.
                    </ThemedText>
                )
            }
            activationDistance={DRAG_ACTIVATION_DISTANCE}
            animationConfig={DROP_ANIMATION}
            onDragBegin={(index) => setDraggedId(rows[index]?.item.id)}
            onDragEnd={dropRow}
            initialNumToRender={14}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            containerStyle={styles.container}
            style={styles.list}
            contentContainerStyle={styles.content}
            {...scrollProps}
        />
    );
};
