import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import { expandRoutine } from '@src/core/routine/expandRoutine';
import { measureItems } from '@src/core/routine/measureItems';
import type { Item, RoutineDraft } from '@src/core/routine/schema';
import { formatTotal } from '@src/core/text/formatDuration';

import { contentStyles } from '../layout/content.styles';
import { Card } from './Card';
import { GroupCard } from './GroupCard';
import { PhaseLine } from './PhaseLine';
import { styles } from './RoutineOverview.styles';
import { SectionTitle } from './SectionTitle';
import { StatRow } from './StatRow';
import { ThemedText } from './ThemedText';
import { Timeline } from './Timeline';

interface RoutineOverviewProps {
    routine: RoutineDraft;
    titleVariant: 'title' | 'heading';
    description?: string;
    /** The formatted time of day at which a run started now would end. */
    endTime?: string;
}

const renderItem = ({ item }: ListRenderItemInfo<Item>): ReactElement => (
    <View style={contentStyles.listItem}>
        {item.kind === 'group' ? (
            <GroupCard group={item} />
        ) : (
            <Card accessible style={styles.phaseCard}>
                <PhaseLine phase={item} />
            </Card>
        )}
    </View>
);

/** The scrolling, read-only view of a routine: name, totals and phases. */
export const RoutineOverview = ({
    routine,
    titleVariant,
    description,
    endTime,
}: RoutineOverviewProps): ReactNode => {
    const { totalSec, stepCount } = measureItems(routine.items);
    const stats = [
        { label: 'Total time', value: formatTotal(totalSec) },
        { label: 'Steps', value: String(stepCount) },
        ...(endTime ? [{ label: 'Ends at', value: endTime }] : []),
    ];
    return (
        <FlatList
            data={routine.items}
            // The items of an imported draft have no ids.
            keyExtractor={(_, index) => String(index)}
            renderItem={renderItem}
            initialNumToRender={16}
            contentContainerStyle={contentStyles.listContent}
            ListHeaderComponent={
                <View style={styles.header}>
                    <ThemedText role="heading" variant={titleVariant}>
                        {routine.name}
                    </ThemedText>
                    {description !== undefined && (
                        <ThemedText tone="secondaryText">
                            {description}
                        </ThemedText>
                    )}
                    <Card>
                        <StatRow stats={stats} />
                        <Timeline steps={expandRoutine(routine)} height={14} />
                    </Card>
                    <SectionTitle title="Phases" />
                </View>
            }
        />
    );
};
