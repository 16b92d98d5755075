import type { ReactNode } from 'react';

import { useStyles } from './Button.styles';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    variant?: 'primary' | 'secondary' | 'danger';
    icon?: IconName;
    isCompact?: boolean;
}

export const Button = ({
    label,
    variant = 'secondary',
    icon,
    isCompact = false,
    style,
    ...touchableProps
}: ButtonProps): ReactNode => {
    const styles = useStyles();
    const labelStyle = styles[`${variant}Label`];
    return (
        <Touchable
            aria-label={label}
            style={[
                styles.button,
                styles[variant],
                isCompact && styles.compact,
                style,
            ]}
            {...touchableProps}
        >
            {icon && <Icon name={icon} size={20} color={labelStyle.color} />}
            <ThemedText
                variant={isCompact ? 'label' : 'strong'}
                maxFontSizeMultiplier={1.4}
                style={[styles.label, labelStyle]}
            >
                {label}
            </ThemedText>
        </Touchable>
    );
};
