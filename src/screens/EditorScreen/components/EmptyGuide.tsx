import type { ReactNode } from 'react';
import { View } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';
import { LabeledRow } from '@src/components/ui/LabeledRow';
import { RowCard } from '@src/components/ui/RowCard';

/** Explains the three buttons of the footer while the routine has no items. */
export const EmptyGuide = (): ReactNode => (
    <View style={contentStyles.listItem}>
        <RowCard>
            <LabeledRow
                icon="timer-outline"
                label="Start with a phase"
                hint="One timed block, like a warmup"
            />
            <LabeledRow
                icon="repeat"
                label="Repeat with a group"
                hint="Rounds, like 3 × kicks and rest"
            />
            <LabeledRow
                icon="people-outline"
                label="Pair up in a partner drill"
                hint="Attack, defense and rest"
            />
        </RowCard>
    </View>
);
