import type { ReactNode } from 'react';

import { Button } from './Button';
import { Card } from './Card';
import { styles } from './EmptyState.styles';
import type { IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
    message: string;
    action?: { label: string; icon?: IconName; onPress: () => void };
}

export const EmptyState = ({ message, action }: EmptyStateProps): ReactNode => (
    <Card style={styles.card}>
        <ThemedText tone="secondaryText" style={styles.message}>
            {message}
        </ThemedText>
        {action && (
            <Button
                isCompact
                variant="primary"
                style={styles.action}
                {...action}
            />
        )}
    </Card>
);
