import { StyleSheet } from 'react-native';

import { CARD_GAP, SCREEN_PADDING } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    container: { flex: 1 },
    // No gap: the rows of a group join into one card.
    content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: CARD_GAP },
    dimmed: { opacity: 0.35 },
    hint: { paddingTop: CARD_GAP, textAlign: 'center' },
});
