import { useRef, useState, type ReactNode } from 'react';

import { createDefaultGroup, suggestPhase } from '@src/core/routine/newItems';
import { createPartnerDrillGroup } from '@src/core/routine/partnerDrill';
import type { Item, Phase } from '@src/core/routine/schema';
import { useServices } from '@src/state/hooks';

import type { DialogRequest } from '../hooks/useDialogRequest';
import type { ItemActions } from '../hooks/useItemActions';
import { PartnerDrillDialog } from './PartnerDrillDialog';
import { PhaseDialog } from './PhaseDialog';

interface EditorDialogProps {
    request: DialogRequest;
    items: Item[];
    actions: ItemActions;
    onClose: () => void;
}

/** Shows the dialog for `request`, and applies its result to the routine. */
export const EditorDialog = ({
    request,
    items,
    actions,
    onClose,
}: EditorDialogProps): ReactNode => {
    const { createId } = useServices();
    const [newPhaseId] = useState(createId);
    // Validation is asynchronous, so a double tap can submit twice.
    const isAppliedRef = useRef(false);

    const applyAndClose = (applyChange: () => void): void => {
        if (!isAppliedRef.current) {
            isAppliedRef.current = true;
            applyChange();
            onClose();
        }
    };

    const renderNewPhaseDialog = (
        title: string,
        suggestion: Pick<Phase, 'type' | 'durationSec'>,
        addPhase: (phase: Phase) => void,
    ): ReactNode => (
        <PhaseDialog
            title={title}
            initialPhase={{ kind: 'phase', id: newPhaseId, ...suggestion }}
            onSubmit={(phase) => applyAndClose(() => addPhase(phase))}
            onClose={onClose}
        />
    );

    switch (request.kind) {
        case 'addPhase':
            return renderNewPhaseDialog(
                'New phase',
                suggestPhase(items, false),
                actions.appendItem,
            );
        case 'addGroup':
            return renderNewPhaseDialog(
                'First phase in group',
                suggestPhase([], true),
                (phase) =>
                    actions.appendItem(createDefaultGroup(createId(), phase)),
            );
        case 'addToGroup':
            return renderNewPhaseDialog(
                'New phase',
                suggestPhase(request.group.children, true),
                (phase) => actions.appendToGroup(request.group.id, phase),
            );
        case 'addPartnerDrill':
            return (
                <PartnerDrillDialog
                    onSubmit={(drill) =>
                        applyAndClose(() =>
                            actions.appendItem(
                                createPartnerDrillGroup(drill, createId),
                            ),
                        )
                    }
                    onClose={onClose}
                />
            );
        case 'editPhase':
            return (
                <PhaseDialog
                    title="Edit phase"
                    initialPhase={request.phase}
                    onSubmit={(phase) =>
                        applyAndClose(() => actions.replaceItem(phase))
                    }
                    onClose={onClose}
                    itemHandlers={{
                        onDuplicate: (phase) =>
                            applyAndClose(() => {
                                actions.replaceItem(phase);
                                actions.duplicateItem(phase);
                            }),
                        onDelete: () =>
                            applyAndClose(() =>
                                actions.deleteItem(request.phase),
                            ),
                    }}
                />
            );
    }
};
