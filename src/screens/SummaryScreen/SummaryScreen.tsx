import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ButtonRow } from '@src/components/layout/ButtonRow';
import { contentStyles } from '@src/components/layout/content.styles';
import { Footer } from '@src/components/layout/Footer';
import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';
import { Button } from '@src/components/ui/Button';
import { Card } from '@src/components/ui/Card';
import { IconButton } from '@src/components/ui/IconButton';
import { StatRow } from '@src/components/ui/StatRow';
import type { ScreenProps } from '@src/navigation/routes';
import { useStartRoutine } from '@src/navigation/useStartRoutine';
import { useRoutinesStore } from '@src/state/hooks';
import { findRoutine } from '@src/state/routinesStore';
import { useDeleteSession } from '@src/state/useDeleteSession';

import { SaveNotice } from './components/SaveNotice';
import { SessionHeadline } from './components/SessionHeadline';
import { TimePerPhase } from './components/TimePerPhase';

export const SummaryScreen = ({
    navigation,
    route,
}: ScreenProps<'Summary'>): ReactNode => {
    const { session, source } = route.params;
    const routine = useRoutinesStore((state) =>
        findRoutine(state, session.routineId),
    );
    const startRoutine = useStartRoutine();
    const deleteSession = useDeleteSession();
    const goBack = (): void => navigation.goBack();

    return (
        <Screen>
            {source === 'history' ? (
                <Header onBack={goBack}>
                    <IconButton
                        icon="trash-outline"
                        iconSize={24}
                        label="Delete session"
                        onPress={() => deleteSession(session, goBack)}
                    />
                </Header>
            ) : (
                <Header />
            )}
            <ScrollView contentContainerStyle={contentStyles.scrollContent}>
                <SaveNotice session={session} />
                <SessionHeadline session={session} />
                <Card>
                    <StatRow
                        isCentered
                        stats={[
                            {
                                label: 'Phases completed',
                                value: `${session.completedSteps}/${session.plannedSteps}`,
                            },
                            { label: 'Skips', value: String(session.skips) },
                            {
                                label: 'Extensions',
                                value: String(session.extensions),
                            },
                        ]}
                    />
                </Card>
                <TimePerPhase secondsByType={session.secondsByType} />
            </ScrollView>
            <Footer>
                <ButtonRow>
                    {routine && (
                        <Button
                            label="Run again"
                            onPress={() => startRoutine(routine)}
                        />
                    )}
                    <Button
                        variant="primary"
                        label="Done"
                        onPress={() =>
                            navigation.popTo('Tabs', { screen: 'Routines' })
                        }
                    />
                </ButtonRow>
            </Footer>
        </Screen>
    );
};
