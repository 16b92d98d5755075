import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@src/theme/metrics';

import { styles } from './Footer.styles';

interface FooterProps {
    children: ReactNode;
}

export const Footer = ({ children }: FooterProps): ReactNode => {
    const { bottom } = useSafeAreaInsets();
    return (
        <View
            style={[
                styles.footer,
                { paddingBottom: Math.max(bottom + 4, SCREEN_PADDING) },
            ]}
        >
            {children}
        </View>
    );
};
