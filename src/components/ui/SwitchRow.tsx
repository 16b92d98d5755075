import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { styles } from './SwitchRow.styles';
import { ThemedText } from './ThemedText';
import { Toggle } from './Toggle';

interface SwitchRowProps {
    label: string;
    hint?: string;
    icon?: IconName;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export const SwitchRow = ({
    label,
    hint,
    icon,
    isOn,
    onChange,
}: SwitchRowProps): ReactNode => (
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
        <Toggle label={label} isOn={isOn} onChange={onChange} />
    </View>
);
