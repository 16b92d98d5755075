import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './Screen.styles';

interface ScreenProps {
    children: ReactNode;
}

/**
 * Keeps `children` clear of the keyboard and of the top and side insets. The
 * tab bar or a `Footer` takes the bottom inset.
 */
export const Screen = ({ children }: ScreenProps): ReactNode => {
    const styles = useStyles();
    const { top, left, right } = useSafeAreaInsets();
    return (
        // An edge-to-edge Android window does not resize for the keyboard either.
        <KeyboardAvoidingView
            behavior="padding"
            style={[
                styles.screen,
                { paddingTop: top, paddingLeft: left, paddingRight: right },
            ]}
        >
            <View style={styles.column}>{children}</View>
        </KeyboardAvoidingView>
    );
};
