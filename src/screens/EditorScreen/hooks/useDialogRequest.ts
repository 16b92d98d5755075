import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Group, Phase } from '@src/core/routine/schema';

export type DialogRequest =
    | { kind: 'addPhase' | 'addGroup' | 'addPartnerDrill' }
    | { kind: 'addToGroup'; group: Group }
    | { kind: 'editPhase'; phase: Phase };

export type OpenDialog = (request: DialogRequest) => void;

interface DialogState {
    request: DialogRequest | null;
    openDialog: OpenDialog;
    closeDialog: () => void;
}

export const useDialogRequest = (): DialogState => {
    const [request, setRequest] = useState<DialogRequest | null>(null);
    const openDialog = useCallback((newRequest: DialogRequest) => {
        Keyboard.dismiss();
        setRequest(newRequest);
    }, []);
    return { request, openDialog, closeDialog: () => setRequest(null) };
};
