import { StyleSheet } from 'react-native';

import { CARD_GAP, SCREEN_PADDING } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    footer: {
        gap: CARD_GAP,
        paddingHorizontal: SCREEN_PADDING,
        paddingTop: CARD_GAP,
    },
});
