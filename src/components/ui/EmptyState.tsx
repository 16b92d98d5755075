import type { ReactNode } from 'react';

import { Card } from './Card';
import { styles } from './EmptyState.styles';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
    message: string;
    /** The button that says what to do next. */
    children?: ReactNode;
}

export const EmptyState = ({
    message,
    children,
}: EmptyStateProps): ReactNode => (
    <Card style={styles.card}>
        <ThemedText tone="secondaryText" style={styles.message}>
            {message}
        </ThemedText>
        {children}
    </Card>
);
