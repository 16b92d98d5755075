import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from './Pill';
import { styles } from './PillGroup.styles';

// Shared equally between the pills; the rest of the row is for the gaps.
const PILLS_WIDTH_PERCENT = 90;

interface PillGroupProps<T> {
    /** The accessibility label of the group. */
    label: string;
    options: readonly { value: T; label: string }[];
    value: T;
    onChange: (value: T) => void;
}

/** A single choice whose pills fill the row, and wrap when they must. */
export const PillGroup = <T extends string | number>({
    label,
    options,
    value,
    onChange,
}: PillGroupProps<T>): ReactNode => (
    <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
            <Pill
                key={option.value}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
                style={[
                    styles.pill,
                    { minWidth: `${PILLS_WIDTH_PERCENT / options.length}%` },
                ]}
            />
        ))}
    </View>
);
