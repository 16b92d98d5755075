import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@src/components/ui/Pill';
import { PARTNER_DRILL_TYPES } from '@src/core/routine/partnerDrill';
import {
    PHASE_NAMES,
    PHASE_TYPES,
    type PhaseType,
} from '@src/core/routine/phaseTypes';
import { useTheme } from '@src/theme/theme';

import { styles } from './dialog.styles';

// The other four types take two rows of two.
const LAST_ROW_TYPES: readonly PhaseType[] = PARTNER_DRILL_TYPES;

interface PhaseTypeFieldProps {
    value: PhaseType;
    onChange: (type: PhaseType) => void;
}

export const PhaseTypeField = ({
    value,
    onChange,
}: PhaseTypeFieldProps): ReactNode => {
    const { colors } = useTheme();
    return (
        <View role="radiogroup" aria-label="Phase type" style={styles.pills}>
            {PHASE_TYPES.map((type) => (
                <Pill
                    key={type}
                    label={PHASE_NAMES[type]}
                    phaseColors={colors.phases[type]}
                    isSelected={type === value}
                    onPress={() => onChange(type)}
                    style={
                        LAST_ROW_TYPES.includes(type)
                            ? styles.narrowPill
                            : styles.widePill
                    }
                />
            ))}
        </View>
    );
};
