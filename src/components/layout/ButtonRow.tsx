import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './ButtonRow.styles';

interface ButtonRowProps {
    children: ReactNode;
}

/** Gives each child an equal share of the row. */
export const ButtonRow = ({ children }: ButtonRowProps): ReactNode => (
    <View style={styles.row}>
        {Children.map(
            children,
            (child) => child && <View style={styles.cell}>{child}</View>,
        )}
    </View>
);
