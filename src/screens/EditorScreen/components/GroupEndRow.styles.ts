import { defineStyles } from '@src/theme/defineStyles';
import {
    CARD_PADDING,
    CARD_RADIUS,
    TOUCH_TARGET_SIZE,
} from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    row: {
        paddingBottom: 4,
        borderBottomLeftRadius: CARD_RADIUS,
        borderBottomRightRadius: CARD_RADIUS,
        backgroundColor: colors.card,
    },
    buttons: { flexDirection: 'row', alignItems: 'center' },
    addButton: {
        flex: 1,
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: CARD_PADDING,
    },
    addLabel: { flexShrink: 1 },
    inset: { paddingLeft: CARD_PADDING + 16, paddingRight: 10 },
}));
