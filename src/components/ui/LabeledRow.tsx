import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { styles } from './LabeledRow.styles';
import { ThemedText } from './ThemedText';

export interface LabeledRowProps {
    label: string;
    hint?: string;
    icon?: IconName;
    /** The control at the trailing edge. */
    children?: ReactNode;
}

export const LabeledRow = ({
    label,
    hint,
    icon,
    children,
}: LabeledRowProps): ReactNode => (
    <View style={styles.row}>
        {icon && <Icon name={icon} size={20} />}
        <View style={styles.texts}>
            <ThemedText>{label}</ThemedText>
            {hint !== undefined && (
                <ThemedText variant="caption" tone="secondaryText">
                    {hint}
                </ThemedText>
            )}
        </View>
        {children}
    </View>
);
