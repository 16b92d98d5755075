import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginTop: -8 },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    widePill: { flexGrow: 1, flexBasis: '45%' },
    narrowPill: { flexGrow: 1, paddingLeft: 4, paddingRight: 6 },
    disclosure: {
        flex: 1,
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
    },
    fieldRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    field: { flex: 1 },
    addButton: { paddingHorizontal: 16 },
});
