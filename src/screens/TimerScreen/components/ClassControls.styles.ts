import { StyleSheet } from 'react-native';

import { CONTROL_SIZE } from '@src/theme/metrics';

const GAP = 6;

export const styles = StyleSheet.create({
    controls: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'center',
        gap: GAP,
        marginHorizontal: -GAP,
    },
    group: { flexDirection: 'row', gap: GAP },
    column: { marginHorizontal: 0, width: 3 * CONTROL_SIZE + 2 * GAP + 1 },
});
