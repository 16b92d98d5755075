import { StyleSheet } from 'react-native';

import { CARD_PADDING, TOUCH_TARGET_SIZE } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    content: {
        paddingLeft: CARD_PADDING,
        paddingTop: 8,
        paddingBottom: 4,
    },
    controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    title: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
    },
});
