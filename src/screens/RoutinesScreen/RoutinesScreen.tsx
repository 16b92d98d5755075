import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';
import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';
import { Button } from '@src/components/ui/Button';
import { IconButton } from '@src/components/ui/IconButton';
import { useStackNavigation } from '@src/navigation/routes';
import { useStartRoutine } from '@src/navigation/useStartRoutine';
import { useRoutinesStore } from '@src/state/hooks';

export const RoutinesScreen = (): ReactNode => {
    const navigation = useStackNavigation();
    const routines = useRoutinesStore((state) => state.routines);
    const presets = useRoutinesStore((state) => state.presets);
    const startRoutine = useStartRoutine();
    return (
        <Screen>
            <Header title="Routines">
                <IconButton
                    icon="add"
                    label="New routine"
                    onPress={() => navigation.navigate('Editor')}
                />
            </Header>
            <ScrollView contentContainerStyle={contentStyles.scrollContent}>
                {[...routines, ...presets].map((routine) => (
                    <Button
                        key={routine.id}
                        label={`Start ${routine.name}`}
                        onPress={() => startRoutine(routine)}
                    />
                ))}
            </ScrollView>
        </Screen>
    );
};
