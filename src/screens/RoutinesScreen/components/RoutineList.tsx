import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';
import { FadeInRow } from '@src/components/layout/FadeInRow';
import { EmptyState } from '@src/components/ui/EmptyState';
import { SectionTitle } from '@src/components/ui/SectionTitle';
import { useStackNavigation } from '@src/navigation/routes';
import { useRoutineActions } from '@src/navigation/useRoutineActions';

import type { ListEntry } from '../listEntries';
import { RoutineRow } from './RoutineRow';

// Fills a tablet, and covers every entry of a fresh install.
const INITIAL_ENTRY_COUNT = 20;
/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 7;
// A row added to Favorites or Recent must not move the rows in view.
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

interface RoutineListProps {
    entries: ListEntry[];
    /** The search that produced `entries`; empty for the full list. */
    query: string;
}

export const RoutineList = ({
    entries,
    query,
}: RoutineListProps): ReactNode => {
    const navigation = useStackNavigation();
    const actions = useRoutineActions();
    const [initialKeys] = useState(
        () => new Set(entries.map(({ key }) => key)),
    );
    const listRef = useRef<FlatList<ListEntry>>(null);
    useScrollToTop(listRef);

    const renderEntry = (entry: ListEntry): ReactNode => {
        switch (entry.kind) {
            case 'title':
                return <SectionTitle title={entry.title} hint={entry.hint} />;
            case 'routine':
                return <RoutineRow routine={entry.routine} actions={actions} />;
            case 'emptyState':
                return (
                    <EmptyState
                        message="No routines yet — start from a preset or create one."
                        action={{
                            label: 'Create routine',
                            icon: 'add',
                            onPress: () => navigation.navigate('Editor'),
                        }}
                    />
                );
        }
    };

    return (
        <FlatList
            ref={listRef}
            data={entries}
            renderItem={({ item }) => (
                <FadeInRow
                    isNew={!initialKeys.has(item.key)}
                    style={contentStyles.listItem}
                >
                    {renderEntry(item)}
                </FadeInRow>
            )}
            initialNumToRender={INITIAL_ENTRY_COUNT}
            windowSize={WINDOW_SIZE}
            maintainVisibleContentPosition={
                query === '' ? SCROLL_ANCHOR : undefined
            }
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyles.listContent}
            ListEmptyComponent={
                <View style={contentStyles.listItem}>
                    <EmptyState
                        message={`No routines match “${query}”.\nTry another name.`}
                    />
                </View>
            }
        />
    );
};
