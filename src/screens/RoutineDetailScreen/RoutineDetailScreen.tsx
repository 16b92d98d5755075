import type { ReactNode } from 'react';

import { ButtonRow } from '@src/components/layout/ButtonRow';
import { Footer } from '@src/components/layout/Footer';
import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';
import { Button } from '@src/components/ui/Button';
import { FavoriteButton } from '@src/components/ui/FavoriteButton';
import { IconButton } from '@src/components/ui/IconButton';
import { RoutineOverview } from '@src/components/ui/RoutineOverview';
import { measureItems } from '@src/core/routine/measureItems';
import type { ScreenProps } from '@src/navigation/routes';
import { useRoutineActions } from '@src/navigation/useRoutineActions';
import { useRoutinesStore } from '@src/state/hooks';
import { findRoutine } from '@src/state/routinesStore';

import { useEndTime } from './hooks/useEndTime';
import { useShareRoutine } from './hooks/useShareRoutine';

// A longer name takes smaller type, or it would fill a small screen.
const MAX_TITLE_LENGTH = 20;

export const RoutineDetailScreen = ({
    navigation,
    route,
}: ScreenProps<'RoutineDetail'>): ReactNode => {
    const routine = useRoutinesStore((state) =>
        findRoutine(state, route.params.routineId),
    );
    const actions = useRoutineActions();
    const shareRoutine = useShareRoutine();
    const endTime = useEndTime(measureItems(routine?.items ?? []).totalSec);
    const goBack = (): void => {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };

    // After Delete, the screen stays mounted during its exit transition.
    if (!routine) {
        return (
            <Screen>
                <Header onBack={goBack} />
            </Screen>
        );
    }
    return (
        <Screen>
            <Header onBack={goBack}>
                {!routine.isPreset && (
                    <IconButton
                        icon="trash-outline"
                        iconSize={24}
                        label="Delete routine"
                        onPress={() => actions.delete(routine, goBack)}
                    />
                )}
                <IconButton
                    icon="share-outline"
                    iconSize={24}
                    label="Share"
                    onPress={() => void shareRoutine(routine)}
                />
                <FavoriteButton
                    routine={routine}
                    onPress={() => actions.toggleFavorite(routine)}
                />
            </Header>
            <RoutineOverview
                routine={routine}
                titleVariant={
                    routine.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'
                }
                description={
                    'description' in routine ? routine.description : undefined
                }
                endTime={endTime}
            />
            <Footer>
                <ButtonRow>
                    {!routine.isPreset && (
                        <Button
                            isCompact
                            icon="create-outline"
                            label="Edit"
                            onPress={() => actions.edit(routine)}
                        />
                    )}
                    <Button
                        isCompact
                        icon="copy-outline"
                        label="Duplicate"
                        onPress={() => actions.duplicate(routine)}
                    />
                </ButtonRow>
                <Button
                    variant="primary"
                    icon="play"
                    label="Start"
                    onPress={() => actions.start(routine)}
                />
            </Footer>
        </Screen>
    );
};
