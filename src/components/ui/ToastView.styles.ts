import { defineStyles } from '@src/theme/defineStyles';
import {
    CARD_RADIUS,
    SCREEN_PADDING,
    TOUCH_TARGET_SIZE,
} from '@src/theme/metrics';

// Clears a footer of two rows, and the tab bar with the run bar.
const BOTTOM_OFFSET = 144;

export const useStyles = defineStyles(({ colors }) => ({
    container: {
        position: 'absolute',
        left: SCREEN_PADDING,
        right: SCREEN_PADDING,
        bottom: BOTTOM_OFFSET,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    toast: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 20,
        paddingHorizontal: 18,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.text,
        boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
    },
    message: { flexShrink: 1, paddingVertical: 14 },
    action: {
        minWidth: TOUCH_TARGET_SIZE,
        minHeight: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    actionLabel: { textDecorationLine: 'underline' },
}));
