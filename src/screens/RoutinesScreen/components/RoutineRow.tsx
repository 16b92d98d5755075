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
import type { PromptAction } from '@src/state/feedbackStore';
import { useStores } from '@src/state/hooks';
import { useTheme } from '@src/theme/theme';

import { useStyles } from './RoutineRow.styles';

const CANCEL_ACTION: PromptAction = { label: 'Cancel', variant: 'secondary' };

interface RoutineRowProps {
    routine: Routine;
    actions: RoutineActions;
}

/** The entries of the long-press menu, and the screen reader's actions. */
const listMenuActions = (
    routine: Routine,
    actions: RoutineActions,
): PromptAction[] => {
    const duplicateAction: PromptAction = {
        label: 'Duplicate',
        variant: 'secondary',
        onPress: () => actions.duplicate(routine),
    };
    if (routine.isPreset) {
        return [duplicateAction];
    }
    return [
        duplicateAction,
        {
            label: 'Edit',
            variant: 'secondary',
            onPress: () => actions.edit(routine),
        },
        {
            label: 'Delete',
            variant: 'danger',
            onPress: () => actions.delete(routine),
        },
    ];
};

export const RoutineRow = memo(
    ({ routine, actions }: RoutineRowProps): ReactNode => {
        const styles = useStyles();
        const { colors } = useTheme();
        const { feedback } = useStores();
        const size = describeSize(routine.items);
        const menuActions = listMenuActions(routine, actions);

        const showMenu = (): void =>
            feedback.getState().showPrompt({
                title: routine.name,
                message: routine.isPreset
                    ? 'Presets are read-only. Duplicate this one to make it your own.'
                    : size,
                // Cancel is first in a row of two buttons, and last in a column.
                actions: routine.isPreset
                    ? [CANCEL_ACTION, ...menuActions]
                    : [...menuActions, CANCEL_ACTION],
            });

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
