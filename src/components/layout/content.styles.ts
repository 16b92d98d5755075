import { StyleSheet } from 'react-native';

import { CARD_GAP, SCREEN_PADDING } from '@src/theme/metrics';

export const contentStyles = StyleSheet.create({
    /** The `contentContainerStyle` of a screen's scroll view or list. */
    scrollContent: {
        gap: CARD_GAP,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: SCREEN_PADDING,
    },
});
