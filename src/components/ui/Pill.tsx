import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PhaseColors } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';

import { Icon } from './Icon';
import { useStyles } from './Pill.styles';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
    label: string;
    isSelected: boolean;
    /** Shows a dot in the phase's color, or a check mark when selected. */
    phaseColors?: PhaseColors;
}

/** One option of a choice. Pass the role `checkbox` for a multiple choice. */
export const Pill = ({
    label,
    isSelected,
    phaseColors,
    style,
    ...touchableProps
}: PillProps): ReactNode => {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[
                styles.pill,
                isSelected && {
                    backgroundColor: phaseColors?.accent ?? colors.text,
                },
                style,
            ]}
            {...touchableProps}
        >
            {phaseColors && (
                <View style={styles.marker}>
                    {isSelected ? (
                        <Icon
                            name="checkmark"
                            size={16}
                            color={colors.inverseText}
                        />
                    ) : (
                        <View
                            style={[
                                styles.dot,
                                { backgroundColor: phaseColors.fill },
                            ]}
                        />
                    )}
                </View>
            )}
            <ThemedText
                variant="label"
                tone={isSelected ? 'inverseText' : 'text'}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
            >
                {label}
            </ThemedText>
        </Touchable>
    );
};
