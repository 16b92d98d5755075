import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';
import { findRowError, listEditorRows } from '@src/core/routine/editorRows';
import {
    findSizeError,
    routineDraftSchema,
    type RoutineDraft,
} from '@src/core/routine/schema';
import type { ScreenProps } from '@src/navigation/routes';
import { useRoutinesStore } from '@src/state/hooks';

import { EditorDialog } from './components/EditorDialog';
import { EditorFooter } from './components/EditorFooter';
import { EditorList } from './components/EditorList';
import { ListHeader } from './components/ListHeader';
import { TotalTime } from './components/TotalTime';
import { useDialogRequest } from './hooks/useDialogRequest';
import { useItemActions } from './hooks/useItemActions';
import { useListScroll } from './hooks/useListScroll';
import { useSaveAndLeave } from './hooks/useSaveAndLeave';

// Past this offset, the total in the list header has scrolled out of view.
const TOTAL_HIDDEN_OFFSET = 96;

export const EditorScreen = ({
    navigation,
    route,
}: ScreenProps<'Editor'>): ReactNode => {
    const routine = useRoutinesStore((state) =>
        state.routines.find(({ id }) => id === route.params?.routineId),
    );
    const form = useForm<RoutineDraft>({
        resolver: standardSchemaResolver(routineDraftSchema),
        defaultValues: {
            name: routine?.name ?? '',
            items: routine?.items ?? [],
        },
        mode: 'onChange',
        shouldFocusError: false,
    });
    const { listRef, scrollToItem, scrollToTop, retryScroll } = useListScroll();
    const { items, actions } = useItemActions(form, scrollToItem);
    const { request, openDialog, closeDialog } = useDialogRequest();
    const saveDraft = useSaveAndLeave(routine?.id, form.formState.isDirty);
    const [isTotalHidden, setIsTotalHidden] = useState(false);
    const hiddenSizeError = isTotalHidden ? findSizeError(items) : null;

    const submitForm = form.handleSubmit(saveDraft, (errors) => {
        const invalidRow = listEditorRows(items).find(findRowError);
        if (invalidRow && !errors.name) {
            scrollToItem(invalidRow.item.id);
        } else {
            scrollToTop();
        }
    });

    return (
        <Screen>
            <Header title={routine ? 'Edit routine' : 'New routine'}>
                {isTotalHidden && <TotalTime items={items} />}
            </Header>
            <EditorList
                listRef={listRef}
                header={<ListHeader control={form.control} items={items} />}
                items={items}
                actions={actions}
                openDialog={openDialog}
                onScrollToIndexFailed={retryScroll}
                onScrollOffsetChange={(offset) =>
                    setIsTotalHidden(offset > TOTAL_HIDDEN_OFFSET)
                }
            />
            <EditorFooter
                errorMessage={hiddenSizeError ?? undefined}
                openDialog={openDialog}
                onCancel={() => navigation.goBack()}
                onSave={() => {
                    // The keyboard would cover an error or the toast.
                    Keyboard.dismiss();
                    void submitForm();
                }}
            />
            {request && (
                <EditorDialog
                    request={request}
                    items={items}
                    actions={actions}
                    onClose={closeDialog}
                />
            )}
        </Screen>
    );
};
