import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';
import { Button } from '@src/components/ui/Button';
import { EmptyState } from '@src/components/ui/EmptyState';
import { SectionTitle } from '@src/components/ui/SectionTitle';
import { useStackNavigation } from '@src/navigation/routes';
import { useRoutineActions } from '@src/navigation/useRoutineActions';

import type { ListEntry } from '../listEntries';
import { RoutineRow } from './RoutineRow';

// Fills a tablet, and covers every entry of a fresh install.
const INITIAL_ENTRY_COUNT = 20;
const WINDOW_SCREEN_COUNT = 7;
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

    const renderEntry = (entry: ListEntry): ReactNode => {
        switch (entry.kind) {
            case 'title':
                return <SectionTitle title={entry.title} hint={entry.hint} />;
            case 'routine':
                return <RoutineRow routine={entry.routine} actions={actions} />;
            case 'emptyState':
                return (
                    <EmptyState message="No routines yet — start from a preset or create one.">
                        <Button
                            isCompact
                            variant="primary"
                            icon="add"
                            label="Create routine"
                            onPress={() => navigation.navigate('Editor')}
                        />
                    </EmptyState>
                );
        }
    };

    return (
        <FlatList
            data={entries}
            renderItem={({ item }) => (
                <View style={contentStyles.listItem}>{renderEntry(item)}</View>
            )}
            initialNumToRender={INITIAL_ENTRY_COUNT}
            windowSize={WINDOW_SCREEN_COUNT}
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
