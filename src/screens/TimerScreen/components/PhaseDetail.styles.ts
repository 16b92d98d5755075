import { StyleSheet } from 'react-native';

import { DIALOG_RADIUS } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        paddingHorizontal: 14,
        paddingVertical: 3,
        borderRadius: DIALOG_RADIUS,
    },
    text: { maxWidth: '100%' },
});
