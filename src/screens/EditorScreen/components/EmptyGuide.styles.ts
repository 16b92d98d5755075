import { StyleSheet } from 'react-native';

import { CARD_GAP } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    card: { marginTop: CARD_GAP },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1 },
});
