import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@src/components/ui/Banner';
import { EmptyState } from '@src/components/ui/EmptyState';
import { useStackNavigation } from '@src/navigation/routes';
import { useSessionsStore } from '@src/state/hooks';
import type { Calendar } from '@src/state/useCalendar';
import { useTheme } from '@src/theme/theme';

import { styles } from './HistoryOverview.styles';
import { WeekCard } from './WeekCard';

interface HistoryOverviewProps {
    calendar: Calendar;
}

/** What precedes the rows: the week, and the loading, failed or empty state. */
export const HistoryOverview = ({
    calendar,
}: HistoryOverviewProps): ReactNode => {
    const { colors } = useTheme();
    const navigation = useStackNavigation();
    const sessions = useSessionsStore((state) => state.sessions);
    const status = useSessionsStore((state) => state.status);
    const loadSessions = useSessionsStore((state) => state.load);
    const hasSessions = sessions.length > 0;

    if (!hasSessions && (status === 'idle' || status === 'loading')) {
        return (
            <ActivityIndicator
                accessible
                aria-label="Loading history"
                size="large"
                color={colors.secondaryText}
                style={styles.spinner}
            />
        );
    }
    return (
        <View style={styles.overview}>
            {status === 'failed' && (
                <Banner
                    tone="error"
                    icon="alert-circle"
                    title={
                        hasSessions
                            ? "Couldn't load some sessions"
                            : "Couldn't load your history"
                    }
                    message="Nothing has been deleted."
                    action={{
                        label: 'Retry',
                        onPress: () => void loadSessions(),
                    }}
                />
            )}
            {(hasSessions || status === 'ready') && (
                <WeekCard sessions={sessions} calendar={calendar} />
            )}
            {!hasSessions && status === 'ready' && (
                <EmptyState
                    message="No sessions yet."
                    action={{
                        label: 'Choose a routine',
                        onPress: () =>
                            navigation.navigate('Tabs', { screen: 'Routines' }),
                    }}
                />
            )}
        </View>
    );
};
