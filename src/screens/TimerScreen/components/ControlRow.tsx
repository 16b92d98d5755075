import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import type { ActiveRun } from '@src/core/run/schema';
import { CONTROL_SIZE } from '@src/theme/metrics';

import type { TimerButtons } from '../hooks/useTimerButtons';
import { ControlButton } from './ControlButton';
import { styles } from './ControlRow.styles';

const BUTTON_NAMES = ['stop', 'previous', 'pause', 'next', 'extend'] as const;

interface ControlRowProps {
    run: ActiveRun;
    buttons: TimerButtons;
    isCompact: boolean;
}

export const ControlRow = ({
    run,
    buttons,
    isCompact,
}: ControlRowProps): ReactNode => {
    const primarySize = isCompact ? CONTROL_SIZE : 80;
    return (
        <View style={styles.row}>
            {BUTTON_NAMES.map((name) => (
                <View key={name} style={styles.control}>
                    <ControlButton
                        run={run}
                        button={buttons[name]}
                        size={name === 'pause' ? primarySize : CONTROL_SIZE}
                    />
                    <ThemedText
                        aria-hidden
                        variant="small"
                        maxFontSizeMultiplier={1.1}
                    >
                        {name === 'extend' ? 'Extend' : buttons[name].label}
                    </ThemedText>
                </View>
            ))}
        </View>
    );
};
