import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@src/components/ui/Icon';
import { describeNextStep } from '@src/core/run/describeRun';
import type { ActiveRun } from '@src/core/run/schema';
import { getNextStep } from '@src/core/run/selectors';
import { useTheme } from '@src/theme/theme';

import { styles } from './NextPreview.styles';
import { SizedText } from './SizedText';

interface NextPreviewProps {
    run: ActiveRun;
    fontSize: number;
    /** Puts the label of the next step below its name, not beside it. */
    isStacked?: boolean;
}

export const NextPreview = ({
    run,
    fontSize,
    isStacked = false,
}: NextPreviewProps): ReactNode => {
    const { colors } = useTheme();
    const nextStep = getNextStep(run);
    return (
        <View accessible style={[styles.preview, !isStacked && styles.row]}>
            <View style={styles.row}>
                {nextStep ? (
                    <Icon
                        name="ellipse"
                        size={fontSize * 0.5}
                        color={colors.phases[nextStep.type].fill}
                    />
                ) : (
                    <Icon name="flag" size={fontSize * 0.7} />
                )}
                <SizedText variant="callout" fontSize={fontSize}>
                    {describeNextStep(nextStep)}
                </SizedText>
            </View>
            {nextStep && nextStep.label !== '' && (
                <SizedText
                    variant="callout"
                    fontSize={fontSize * 0.7}
                    style={styles.label}
                >
                    {nextStep.label}
                </SizedText>
            )}
        </View>
    );
};
