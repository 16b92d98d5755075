import { StyleSheet } from 'react-native';

import {
    CARD_PADDING,
    CARD_RADIUS,
    MAX_CONTENT_WIDTH,
} from '@src/theme/metrics';

export const styles = StyleSheet.create({
    container: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        padding: 8,
    },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: 12,
        borderRadius: CARD_RADIUS,
    },
    link: {
        flex: 1,
        minHeight: 62,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: CARD_PADDING,
    },
    texts: { flex: 1 },
});
