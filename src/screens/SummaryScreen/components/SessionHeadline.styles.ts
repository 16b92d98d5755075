import { StyleSheet } from 'react-native';

import { PILL_RADIUS } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    headline: { alignItems: 'center', paddingTop: 4, paddingBottom: 8 },
    outcome: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: PILL_RADIUS,
    },
    name: {
        maxWidth: '100%',
        marginTop: 10,
        textAlign: 'center',
    },
    centered: { textAlign: 'center' },
    total: { fontSize: 90, marginBottom: -6 },
});
