import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
    describeGroup,
    describeSkippedRest,
} from '@src/core/routine/describeItems';
import type { Group } from '@src/core/routine/schema';
import { useTheme } from '@src/theme/theme';

import { Card } from './Card';
import { useStyles } from './GroupCard.styles';
import { Icon } from './Icon';
import { PhaseLine } from './PhaseLine';
import { ThemedText } from './ThemedText';

interface GroupCardProps {
    group: Group;
}

/** Shows the phases of `group`, indented below a tab with its round count. */
export const GroupCard = ({ group }: GroupCardProps): ReactNode => {
    const styles = useStyles();
    const { colors } = useTheme();
    const note = describeSkippedRest(group);
    return (
        <Card style={styles.card}>
            <View style={styles.tab}>
                <Icon name="repeat" size={18} color={colors.inverseText} />
                <ThemedText
                    variant="heading"
                    tone="inverseText"
                    style={styles.tabText}
                >
                    {describeGroup(group)}
                </ThemedText>
            </View>
            <View style={styles.children}>
                {group.children.map((phase, index) => (
                    <View key={index} accessible>
                        <PhaseLine phase={phase} />
                    </View>
                ))}
                {note !== '' && (
                    <ThemedText
                        variant="caption"
                        tone="secondaryText"
                        style={styles.note}
                    >
                        {note}
                    </ThemedText>
                )}
            </View>
        </Card>
    );
};
