import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@src/components/ui/Icon';
import { TOUCH_TARGET_SIZE } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';

import { useStyles } from './MovableRow.styles';

const DELETE_DISTANCE = 96;
// A touch on the handle starts a drag, so it must not start a swipe too.
const SWIPE_HIT_SLOP = { right: -TOUCH_TARGET_SIZE };

interface MovableRowProps {
    /** The part of a card that the row is. */
    shape: 'single' | 'groupStart' | 'child';
    isDragged: boolean;
    onDrag: () => void;
    onDelete: () => void;
    children: ReactNode;
}

/** Adds a drag handle and swipe to delete. Screen readers use row actions. */
export const MovableRow = ({
    shape,
    isDragged,
    onDrag,
    onDelete,
    children,
}: MovableRowProps): ReactNode => {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <View style={shape !== 'child' && styles.spaced}>
            <Swipeable
                enabled={!isDragged}
                hitSlop={SWIPE_HIT_SLOP}
                rightThreshold={DELETE_DISTANCE}
                overshootRight={false}
                onSwipeableWillOpen={onDelete}
                renderRightActions={() => (
                    <View style={styles.deletePanel}>
                        <Icon name="trash" color={colors.onDanger} />
                    </View>
                )}
                containerStyle={[styles[shape], isDragged && styles.dragged]}
                childrenContainerStyle={[styles.content, styles[shape]]}
            >
                <View style={styles.body}>{children}</View>
                <Pressable
                    aria-hidden
                    accessible={false}
                    tabIndex={-1}
                    testID="drag-handle"
                    onPressIn={onDrag}
                    style={styles.handle}
                >
                    <Icon name="reorder-two" color={colors.secondaryText} />
                </Pressable>
            </Swipeable>
        </View>
    );
};
