import {
    useCallback,
    useEffect,
    useRef,
    useState,
    type RefObject,
} from 'react';
import type { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { findRowIndex, type EditorRow } from '@src/core/routine/editorRows';

// The time that the list gets to render and measure its next batch of rows.
const LAYOUT_DELAY_MS = 80;
const MAX_ATTEMPT_COUNT = 60;

export type ListRow = EditorRow & { key: string };

interface ListScroll {
    listRef: RefObject<FlatList<ListRow> | null>;
    scrollToItem: (id: string) => void;
    scrollToTop: () => void;
    /** The list's `onScrollToIndexFailed`: the row is not measured yet. */
    retryScroll: (failure: {
        index: number;
        averageItemLength: number;
    }) => void;
}

export const useListScroll = (): ListScroll => {
    const animated = !useReducedMotion();
    const listRef = useRef<FlatList<ListRow>>(null);
    const [target, setTarget] = useState<{
        id: string;
        attemptCount: number;
    } | null>(null);

    useEffect(() => {
        if (!target || target.attemptCount >= MAX_ATTEMPT_COUNT) {
            return;
        }
        const timeoutId = setTimeout(() => {
            const list = listRef.current;
            const rows = Array.from(list?.props.data ?? []);
            const index = findRowIndex(rows, target.id);
            if (index >= 0) {
                list?.scrollToIndex({ index, viewPosition: 0.3, animated });
            }
        }, LAYOUT_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, [target, animated]);

    return {
        listRef,
        scrollToItem: useCallback(
            (id) => setTarget({ id, attemptCount: 0 }),
            [],
        ),
        scrollToTop: () => {
            setTarget(null);
            listRef.current?.scrollToOffset({ offset: 0, animated });
        },
        retryScroll: ({ index, averageItemLength }) => {
            listRef.current?.scrollToOffset({
                offset: index * averageItemLength,
                animated: false,
            });
            setTarget(
                (last) =>
                    last && { ...last, attemptCount: last.attemptCount + 1 },
            );
        },
    };
};
