import { StyleSheet } from 'react-native';

import { CARD_GAP } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    cell: { gap: CARD_GAP },
    card: { gap: 8, paddingTop: 8 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    name: { flex: 1 },
});
