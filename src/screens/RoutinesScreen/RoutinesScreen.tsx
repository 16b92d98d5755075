import { useMemo, useState, type ReactNode } from 'react';

import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';
import { IconButton } from '@src/components/ui/IconButton';
import { sortByName } from '@src/core/routine/listRoutines';
import { MIN_SEARCHABLE_COUNT } from '@src/core/routine/searchRoutines';
import { useStackNavigation } from '@src/navigation/routes';
import { useRoutinesStore } from '@src/state/hooks';
import { useTheme } from '@src/theme/theme';

import { RoutineList } from './components/RoutineList';
import { SearchField } from './components/SearchField';
import { buildEntries, buildSearchEntries } from './listEntries';

export const RoutinesScreen = (): ReactNode => {
    const { colors } = useTheme();
    const navigation = useStackNavigation();
    const routines = useRoutinesStore((state) => state.routines);
    const presets = useRoutinesStore((state) => state.presets);
    const [query, setQuery] = useState('');

    const isSearching = query.trim() !== '';
    const sortedRoutines = useMemo(() => sortByName(routines), [routines]);
    const entries = isSearching
        ? buildSearchEntries(sortedRoutines, presets, query)
        : buildEntries(sortedRoutines, presets);

    return (
        <Screen>
            <Header title="Routines">
                <IconButton
                    icon="download-outline"
                    label="Import routine"
                    backgroundColor={colors.control}
                    onPress={() => navigation.navigate('Import')}
                />
                <IconButton
                    icon="add"
                    iconSize={26}
                    label="New routine"
                    color={colors.inverseText}
                    backgroundColor={colors.text}
                    onPress={() => navigation.navigate('Editor')}
                />
            </Header>
            {/* A query keeps its field when a deletion lowers the count. */}
            {(routines.length >= MIN_SEARCHABLE_COUNT || isSearching) && (
                <SearchField query={query} onChangeQuery={setQuery} />
            )}
            <RoutineList
                // The results and the full list each start at their first row.
                key={String(isSearching)}
                entries={entries}
                query={query.trim()}
            />
        </Screen>
    );
};
