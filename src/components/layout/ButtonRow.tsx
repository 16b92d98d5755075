import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './ButtonRow.styles';

interface ButtonRowProps {
    children: ReactNode;
}

/** Lays out two buttons in a row, or in a column if a label does not fit. */
export const ButtonRow = ({ children }: ButtonRowProps): ReactNode => (
    <View style={styles.row}>
        {Children.map(
            children,
            (child) => child && <View style={styles.cell}>{child}</View>,
        )}
    </View>
);
