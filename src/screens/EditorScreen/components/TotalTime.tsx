import type { ReactNode } from 'react';

import { ThemedText } from '@src/components/ui/ThemedText';
import { measureItems } from '@src/core/routine/measureItems';
import { findSizeError, type Item } from '@src/core/routine/schema';
import { formatTotal } from '@src/core/text/formatDuration';

interface TotalTimeProps {
    items: Item[];
}

export const TotalTime = ({ items }: TotalTimeProps): ReactNode => {
    const { stepCount, totalSec } = measureItems(items);
    const total = formatTotal(totalSec);
    const isOverLimit = stepCount > 0 && findSizeError(items) !== null;
    return (
        <ThemedText
            aria-label={`Total ${total}`}
            variant="number"
            tone={isOverLimit ? 'error' : 'text'}
        >
            {total}
        </ThemedText>
    );
};
