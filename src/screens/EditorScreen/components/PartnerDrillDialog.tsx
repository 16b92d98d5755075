import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormDialog } from '@src/components/modals/FormDialog';
import { ErrorText } from '@src/components/ui/ErrorText';
import { ThemedText } from '@src/components/ui/ThemedText';
import {
    createPartnerDrillGroup,
    DEFAULT_PARTNER_DRILL,
    PARTNER_DRILL_TYPES,
    partnerDrillSchema,
    type PartnerDrill,
} from '@src/core/routine/partnerDrill';
import { PHASE_NAMES } from '@src/core/routine/phaseTypes';
import { useTheme } from '@src/theme/theme';

import { DurationStepper } from './DurationStepper';
import { styles } from './PartnerDrillDialog.styles';
import { RepeatStepper } from './RepeatStepper';
import { TotalTime } from './TotalTime';

const FIELD_NAMES = [...PARTNER_DRILL_TYPES, 'repeat'] as const;

interface PartnerDrillDialogProps {
    onSubmit: (drill: PartnerDrill) => void;
    onClose: () => void;
}

export const PartnerDrillDialog = ({
    onSubmit,
    onClose,
}: PartnerDrillDialogProps): ReactNode => {
    const { colors } = useTheme();
    const { control, formState, handleSubmit } = useForm({
        resolver: standardSchemaResolver(partnerDrillSchema),
        defaultValues: DEFAULT_PARTNER_DRILL,
        mode: 'onChange',
    });
    const previewGroup = useWatch({
        control,
        compute: (drill) => createPartnerDrillGroup(drill, () => ''),
    });

    const renderField = (name: keyof PartnerDrill): ReactNode => {
        const isRepeat = name === 'repeat';
        const label = isRepeat ? 'Rounds' : PHASE_NAMES[name];
        const color = isRepeat ? colors.text : colors.phases[name].accent;

        return (
            <Controller
                key={name}
                control={control}
                name={name}
                render={({ field, fieldState }) => (
                    <View>
                        <View style={styles.row}>
                            <ThemedText variant="strong" style={{ color }}>
                                {label}
                            </ThemedText>
                            {isRepeat ? (
                                <RepeatStepper
                                    isWide
                                    label={label}
                                    value={field.value}
                                    onChange={field.onChange}
                                />
                            ) : (
                                <DurationStepper
                                    label={label}
                                    value={field.value}
                                    onChange={field.onChange}
                                />
                            )}
                        </View>
                        <ErrorText message={fieldState.error?.message} />
                    </View>
                )}
            />
        );
    };

    return (
        <FormDialog
            title="Partner drill"
            isDirty={formState.isDirty}
            onSubmit={() => void handleSubmit(onSubmit)()}
            onClose={onClose}
        >
            {FIELD_NAMES.map(renderField)}
            <View style={styles.row}>
                <ThemedText aria-hidden tone="secondaryText">
                    Total
                </ThemedText>
                <TotalTime items={[previewGroup]} />
            </View>
        </FormDialog>
    );
};
