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
import { listEditorRows } from '@src/core/routine/editorRows';
import { moveEditorRow } from '@src/core/routine/moveEditorRow';
import type { Item } from '@src/core/routine/schema';
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from '@src/theme/metrics';

import type { OpenDialog } from '../hooks/useDialogRequest';
import type { ItemActions } from '../hooks/useItemActions';
import type { ListRow } from '../hooks/useListScroll';
import { styles } from './EditorList.styles';
import { EmptyGuide } from './EmptyGuide';
import { GroupEndRow } from './GroupEndRow';
import { GroupStartRow } from './GroupStartRow';
import { PhaseRow } from './PhaseRow';

// Above the distance at which a scroll or a swipe begins, so both can.
const DRAG_ACTIVATION_DISTANCE = 12;
// A pan outside the column of handles would leave an offset for the next drag.
const DRAG_HIT_SLOP = { right: 0, width: TOUCH_TARGET_SIZE + SCREEN_PADDING };
const DROP_ANIMATION = {
    damping: 30,
    mass: 0.5,
    stiffness: 500,
    energyThreshold: 1e-4,
};

interface EditorListProps {
    listRef: Ref<FlatList<ListRow>>;
    header: ReactElement;
    items: Item[];
    actions: ItemActions;
    openDialog: OpenDialog;
    onScrollOffsetChange: (offset: number) => void;
    onScrollToIndexFailed: FlatListProps<ListRow>['onScrollToIndexFailed'];
}

export const EditorList = ({
    listRef,
    header,
    items,
    actions,
    openDialog,
    ...scrollProps
}: EditorListProps): ReactNode => {
    // The list clears its drag offsets only when the keys in its data change,
    // so a refused drop increases `keyVersion`.
    const [keyVersion, setKeyVersion] = useState(0);
    const rows = useMemo(
        () =>
            listEditorRows(items).map((row) => ({
                ...row,
                key: `${row.kind}:${row.item.id}:${keyVersion}`,
            })),
        [items, keyVersion],
    );
    const [initialIds] = useState(
        () => new Set(rows.map(({ item }) => item.id)),
    );
    const [draggedId, setDraggedId] = useState<string>();

    const dropRow = ({ from, to }: DragEndParams<ListRow>): void => {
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
    }: RenderItemParams<ListRow>): ReactNode => {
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
            keyExtractor={({ key }) => key}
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
            dragHitSlop={DRAG_HIT_SLOP}
            animationConfig={DROP_ANIMATION}
            onDragBegin={(index) => setDraggedId(rows[index]?.item.id)}
            onDragEnd={dropRow}
            initialNumToRender={14}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            containerStyle={styles.container}
            testID="editor-list"
            contentContainerStyle={styles.content}
            {...scrollProps}
        />
    );
};
