import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import Animated from 'react-native-reanimated';

import { contentStyles } from '@src/components/layout/content.styles';
import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';
import { getMonthTitle } from '@src/core/history/historyLabels';
import type { Session } from '@src/core/history/schema';
import { useStackNavigation } from '@src/navigation/routes';
import { useSessionsStore } from '@src/state/hooks';
import { useCalendar } from '@src/state/useCalendar';
import { useDeleteSession } from '@src/state/useDeleteSession';
import { ROW_TRANSITION } from '@src/theme/motion';

import { HistoryOverview } from './components/HistoryOverview';
import { SessionRow } from './components/SessionRow';

/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 9;

const getSessionKey = ({ id }: Session): string => id;

export const HistoryScreen = (): ReactNode => {
    const sessions = useSessionsStore((state) => state.sessions);
    const loadSessions = useSessionsStore((state) => state.load);
    const calendar = useCalendar();
    const navigation = useStackNavigation();
    const deleteSession = useDeleteSession();
    const listRef = useRef<FlatList<Session>>(null);
    useScrollToTop(listRef);

    // A tab is mounted when it is first opened, so the launch reads no session.
    useEffect(() => void loadSessions(), [loadSessions]);

    const openSession = useCallback(
        (session: Session) =>
            navigation.navigate('Summary', { session, source: 'history' }),
        [navigation],
    );

    return (
        <Screen>
            <Header title="History" />
            <Animated.FlatList
                ref={listRef}
                itemLayoutAnimation={ROW_TRANSITION}
                data={sessions}
                keyExtractor={getSessionKey}
                windowSize={WINDOW_SIZE}
                contentContainerStyle={contentStyles.listContent}
                ListHeaderComponent={<HistoryOverview calendar={calendar} />}
                renderItem={({ item, index }) => (
                    <SessionRow
                        session={item}
                        monthTitle={getMonthTitle(
                            item,
                            sessions[index - 1],
                            calendar.today,
                        )}
                        calendar={calendar}
                        onOpen={openSession}
                        onDelete={deleteSession}
                    />
                )}
            />
        </Screen>
    );
};
