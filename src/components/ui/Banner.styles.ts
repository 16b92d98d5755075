import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    banner: { flexDirection: 'row', gap: 10 },
    texts: { flex: 1, gap: 2 },
    action: {
        minHeight: TOUCH_TARGET_SIZE,
        justifyContent: 'center',
        paddingVertical: 10,
        marginTop: -4,
        marginBottom: -10,
    },
});
