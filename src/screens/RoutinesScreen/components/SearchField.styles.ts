import { defineStyles } from '@src/theme/defineStyles';
import {
    CARD_PADDING,
    PILL_RADIUS,
    SCREEN_PADDING,
    TOUCH_TARGET_SIZE,
} from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginHorizontal: SCREEN_PADDING,
        marginBottom: 4,
        paddingLeft: CARD_PADDING,
        borderRadius: PILL_RADIUS,
        backgroundColor: colors.card,
    },
    input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE },
}));
