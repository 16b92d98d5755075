import { memo, type ReactNode } from 'react';

import { PhaseLine } from '@src/components/ui/PhaseLine';
import { Touchable } from '@src/components/ui/Touchable';
import { describePhaseOptions } from '@src/core/routine/describePhaseOptions';
import { findRowError, type EditorRow } from '@src/core/routine/editorRows';
import { PHASE_NAMES } from '@src/core/routine/phaseTypes';
import { formatDuration } from '@src/core/text/formatDuration';
import { joinDetails } from '@src/core/text/joinDetails';

import type { OpenDialog } from '../hooks/useDialogRequest';
import type { ItemActions } from '../hooks/useItemActions';
import { buildRowActionProps } from './buildRowActionProps';
import { MovableRow } from './MovableRow';
import { styles } from './PhaseRow.styles';

interface PhaseRowProps {
    row: Extract<EditorRow, { kind: 'phase' }>;
    actions: ItemActions;
    openDialog: OpenDialog;
    isDragged: boolean;
    onDrag: () => void;
}

const PhaseRowContent = ({
    row,
    actions,
    openDialog,
    isDragged,
    onDrag,
}: PhaseRowProps): ReactNode => {
    const phase = row.item;
    const isInGroup = row.groupId !== null;
    const errorMessage = findRowError(row);
    return (
        <MovableRow
            shape={isInGroup ? 'child' : 'single'}
            isDragged={isDragged}
            onDrag={onDrag}
            onDelete={() => actions.deleteItem(phase)}
        >
            <Touchable
                aria-label={joinDetails([
                    `Edit ${PHASE_NAMES[phase.type]} ${formatDuration(phase.durationSec)}`,
                    errorMessage ?? describePhaseOptions(phase),
                    isInGroup ? 'In group' : '',
                ])}
                {...buildRowActionProps(phase, actions)}
                onPress={() => openDialog({ kind: 'editPhase', phase })}
                style={[styles.button, isInGroup && styles.indented]}
            >
                <PhaseLine phase={phase} errorMessage={errorMessage} />
            </Touchable>
        </MovableRow>
    );
};

// The form clones its values on each change, so `row` is compared by value.
const arePropsEqual = (previous: PhaseRowProps, next: PhaseRowProps): boolean =>
    previous.actions === next.actions &&
    previous.openDialog === next.openDialog &&
    previous.isDragged === next.isDragged &&
    previous.onDrag === next.onDrag &&
    JSON.stringify(previous.row) === JSON.stringify(next.row);

export const PhaseRow = memo(PhaseRowContent, arePropsEqual);
