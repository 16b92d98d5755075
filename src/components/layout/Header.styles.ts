import { StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: SCREEN_PADDING,
        paddingVertical: 8,
    },
    back: { marginLeft: -14, marginRight: -8 },
    title: { flex: 1 },
});
