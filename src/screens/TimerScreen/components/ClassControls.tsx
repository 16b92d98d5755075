import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CONTROL_SIZE } from '@src/theme/metrics';

import { styles } from './ClassControls.styles';
import { ControlButton } from './ControlButton';
import type { LayoutProps } from './RingLayout';

// A line breaks only between two groups.
const COLUMN_GROUPS = [
    ['previous', 'pause', 'next'],
    ['stop', 'lock', 'extend'],
    ['display'],
] as const;
const ROW_GROUPS = [
    ['stop', 'previous', 'pause', 'next', 'extend'],
    ['display', 'lock'],
] as const;

interface ClassControlsProps extends LayoutProps {
    /** Three buttons a row beside the digits, instead of one row below them. */
    isColumn: boolean;
}

export const ClassControls = ({
    run,
    buttons,
    isColumn,
}: ClassControlsProps): ReactNode => (
    <View style={[styles.controls, isColumn && styles.column]}>
        {(isColumn ? COLUMN_GROUPS : ROW_GROUPS).map((names) => (
            <View key={names[0]} style={styles.group}>
                {names.map((name) => (
                    <ControlButton
                        key={name}
                        run={run}
                        button={buttons[name]}
                        size={CONTROL_SIZE}
                    />
                ))}
            </View>
        ))}
    </View>
);
