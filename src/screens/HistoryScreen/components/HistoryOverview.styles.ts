import { StyleSheet } from 'react-native';

import { CARD_GAP } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    overview: { gap: CARD_GAP },
    spinner: { paddingVertical: 64 },
});
