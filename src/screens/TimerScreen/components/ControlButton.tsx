import type { ReactNode } from 'react';

import { IconButton } from '@src/components/ui/IconButton';
import type { ActiveRun } from '@src/core/run/schema';
import { TOUCH_TARGET_SIZE } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';
import { useRunColors } from '@src/theme/useRunColors';

import type { TimerButton } from '../hooks/useTimerButtons';
import { SizedText } from './SizedText';

interface ControlButtonProps {
    run: ActiveRun;
    button: TimerButton;
    size?: number;
}

export const ControlButton = ({
    run,
    button: { icon, text, isPrimary, ...buttonProps },
    size = TOUCH_TARGET_SIZE,
}: ControlButtonProps): ReactNode => {
    const { colors } = useTheme();
    const { accent } = useRunColors(run);
    return (
        <IconButton
            {...buttonProps}
            icon={icon ?? <SizedText fontSize={size * 0.38}>{text}</SizedText>}
            size={size}
            iconSize={Math.max(22, size * 0.42)}
            color={isPrimary ? colors.inverseText : colors.text}
            backgroundColor={isPrimary ? accent : colors.overlay}
        />
    );
};
