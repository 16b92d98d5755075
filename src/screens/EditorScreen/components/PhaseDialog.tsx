import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormDialog } from '@src/components/modals/FormDialog';
import { Icon } from '@src/components/ui/Icon';
import { TextField } from '@src/components/ui/TextField';
import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';
import {
    buildPhaseFormValues,
    buildPhaseFromForm,
    phaseFormSchema,
} from '@src/core/routine/phaseForm';
import type { Phase } from '@src/core/routine/schema';

import { styles } from './dialog.styles';
import { DurationField } from './DurationField';
import { ItemButtons } from './ItemButtons';
import { PhaseOptions } from './PhaseOptions';
import { PhaseTypeField } from './PhaseTypeField';

interface PhaseDialogProps {
    title: string;
    initialPhase: Phase;
    onSubmit: (phase: Phase) => void;
    onClose: () => void;
    /** Only for a phase that the routine already has. */
    itemHandlers?: {
        onDuplicate: (phase: Phase) => void;
        onDelete: () => void;
    };
}

export const PhaseDialog = ({
    title,
    initialPhase,
    onSubmit,
    onClose,
    itemHandlers,
}: PhaseDialogProps): ReactNode => {
    const form = useForm({
        resolver: standardSchemaResolver(phaseFormSchema),
        defaultValues: buildPhaseFormValues(initialPhase),
        mode: 'onChange',
    });
    const { control, formState } = form;
    const [isExpanded, setIsExpanded] = useState(
        initialPhase.switchSides === true ||
            initialPhase.reaction !== undefined,
    );

    const submitTo = (onValid: (phase: Phase) => void): void =>
        void form.handleSubmit(
            (values) => onValid(buildPhaseFromForm(initialPhase.id, values)),
            (errors) => {
                if (errors.techniques ?? errors.newTechnique) {
                    setIsExpanded(true);
                }
            },
        )();

    return (
        <FormDialog
            title={title}
            isDirty={formState.isDirty}
            onSubmit={() => submitTo(onSubmit)}
            onClose={onClose}
        >
            <Controller
                control={control}
                name="type"
                render={({ field }) => (
                    <PhaseTypeField
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="durationSec"
                render={({ field }) => (
                    <DurationField
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="label"
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        isOnCard
                        label="Label (optional)"
                        placeholder="e.g. Dollyo chagi"
                        returnKeyType="done"
                        value={field.value}
                        onChangeText={field.onChange}
                        errorMessage={fieldState.error?.message}
                    />
                )}
            />
            <View style={styles.row}>
                <Touchable
                    aria-label="More options"
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={styles.disclosure}
                >
                    <ThemedText variant="label" maxFontSizeMultiplier={1.5}>
                        More options
                    </ThemedText>
                    <Icon
                        name={isExpanded ? 'chevron-up' : 'chevron-down'}
                        size={18}
                    />
                </Touchable>
                {itemHandlers && (
                    <ItemButtons
                        noun="phase"
                        onDuplicate={() => submitTo(itemHandlers.onDuplicate)}
                        onDelete={itemHandlers.onDelete}
                    />
                )}
            </View>
            {isExpanded && <PhaseOptions control={control} />}
        </FormDialog>
    );
};
