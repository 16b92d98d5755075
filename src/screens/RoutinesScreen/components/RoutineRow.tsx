import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { FavoriteButton } from '@src/components/ui/FavoriteButton';
import { IconButton } from '@src/components/ui/IconButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Timeline } from '@src/components/ui/Timeline';
import { Touchable } from '@src/components/ui/Touchable';
import { describeSize } from '@src/core/routine/describeItems';
import { expandRoutine } from '@src/core/routine/expandRoutine';
import type { Routine } from '@src/core/routine/schema';
import type { RoutineActions } from '@src/navigation/useRoutineActions';
import { useStores } from '@src/state/hooks';
import { useTheme } from '@src/theme/theme';

import { buildMenuPrompt, listMenuActions } from '../routineMenu';
import { useStyles } from './RoutineRow.styles';

interface RoutineRowProps {
    routine: Routine;
    actions: RoutineActions;
}

export const RoutineRow = memo(
    ({ routine, actions }: RoutineRowProps): ReactNode => {
        const styles = useStyles();
        const { colors } = useTheme();
        const { feedback } = useStores();
        const size = describeSize(routine.items);
        const menuActions = listMenuActions(routine, actions);

        const showMenu = (): void =>
            feedback
                .getState()
                .showPrompt(buildMenuPrompt(routine, menuActions));

        return (
            <View>
                <Touchable
                    aria-label={`Open ${routine.name}, ${size}`}
                    accessibilityActions={menuActions.map(({ label }) => ({
                        name: label,
                        label,
                    }))}
                    onAccessibilityAction={({ nativeEvent }) =>
                        menuActions
                            .find(
                                ({ label }) => label === nativeEvent.actionName,
                            )
                            ?.onPress?.()
                    }
                    onPress={() => actions.open(routine)}
                    onLongPress={showMenu}
                    style={styles.card}
                >
                    <View style={styles.texts}>
                        <ThemedText variant="strong">{routine.name}</ThemedText>
                        <ThemedText variant="caption" tone="secondaryText">
                            {size}
                        </ThemedText>
                    </View>
                    <Timeline steps={expandRoutine(routine)} />
                </Touchable>
                <View style={styles.buttons}>
                    <FavoriteButton
                        routine={routine}
                        outlineColor={colors.secondaryText}
                        onPress={() => actions.toggleFavorite(routine)}
                    />
                    <IconButton
                        icon="play"
                        iconSize={20}
                        label={`Start ${routine.name}`}
                        backgroundColor={colors.control}
                        onPress={() => actions.start(routine)}
                    />
                </View>
            </View>
        );
    },
);
