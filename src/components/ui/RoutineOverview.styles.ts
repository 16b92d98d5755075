import { StyleSheet } from 'react-native';

import { CARD_GAP } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    header: { gap: CARD_GAP },
    phaseCard: { paddingVertical: 2 },
});
