import { StyleSheet } from 'react-native';

import { CARD_GAP, SCREEN_PADDING } from '@src/theme/metrics';

export const contentStyles = StyleSheet.create({
    /** The `contentContainerStyle` of a screen's scroll view. */
    scrollContent: {
        gap: CARD_GAP,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: SCREEN_PADDING,
    },
    /** A virtualized list does not measure `gap`, so its items are padded. */
    listContent: {
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: SCREEN_PADDING,
    },
    listItem: { paddingTop: CARD_GAP },
});
