import { StyleSheet } from 'react-native';

import { PILL_RADIUS } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: PILL_RADIUS,
    },
});
