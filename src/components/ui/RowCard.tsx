import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { useStyles } from './RowCard.styles';

interface RowCardProps {
    children: ReactNode;
}

/** A card with a divider between each two of its children. */
export const RowCard = ({ children }: RowCardProps): ReactNode => {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            {Children.map(children, (child, index) => (
                <View style={index > 0 && styles.divided}>{child}</View>
            ))}
        </Card>
    );
};
