import type { ReactElement, ReactNode } from 'react';

import { TOUCH_TARGET_SIZE } from '@src/theme/metrics';

import { Icon, type IconName } from './Icon';
import { styles } from './IconButton.styles';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    /** The accessibility label. */
    label: string;
    /** An icon, or custom content such as a short text. */
    icon: IconName | ReactElement;
    size?: number;
    iconSize?: number;
    color?: string;
    backgroundColor?: string;
}

export const IconButton = ({
    label,
    icon,
    size = TOUCH_TARGET_SIZE,
    iconSize = size / 2,
    color,
    backgroundColor,
    style,
    ...touchableProps
}: IconButtonProps): ReactNode => (
    <Touchable
        aria-label={label}
        style={[
            styles.button,
            { width: size, height: size, backgroundColor },
            style,
        ]}
        {...touchableProps}
    >
        {typeof icon === 'string' ? (
            <Icon name={icon} size={iconSize} color={color} />
        ) : (
            icon
        )}
    </Touchable>
);
