import { describeSize } from '@src/core/routine/describeItems';
import type { Routine } from '@src/core/routine/schema';
import type { RoutineActions } from '@src/navigation/useRoutineActions';
import type { Prompt, PromptAction } from '@src/state/feedbackStore';

const CANCEL_ACTION: PromptAction = { label: 'Cancel', variant: 'secondary' };

/** The entries of the long-press menu, and the screen reader's actions. */
export const listMenuActions = (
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

export const buildMenuPrompt = (
    routine: Routine,
    menuActions: PromptAction[],
): Prompt => ({
    title: routine.name,
    message: routine.isPreset
        ? 'Presets are read-only. Duplicate this one to make it your own.'
        : describeSize(routine.items),
    // Cancel is first in a row of two buttons, and last in a column.
    actions: routine.isPreset
        ? [CANCEL_ACTION, ...menuActions]
        : [...menuActions, CANCEL_ACTION],
});
