import { defineStyles } from '@src/theme/defineStyles';
import {
    CARD_PADDING,
    CARD_RADIUS,
    TOUCH_TARGET_SIZE,
} from '@src/theme/metrics';

const BUTTON_GAP = 6;
const TIMELINE_HEIGHT = 6;
const TIMELINE_GAP = 10;

export const useStyles = defineStyles(({ colors }) => ({
    card: {
        gap: TIMELINE_GAP,
        padding: CARD_PADDING,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.card,
    },
    texts: {
        minHeight: TOUCH_TARGET_SIZE,
        justifyContent: 'center',
        paddingRight: 2 * (TOUCH_TARGET_SIZE + BUTTON_GAP),
    },
    // Siblings of the card, because a screen reader cannot reach nested buttons.
    buttons: {
        position: 'absolute',
        top: CARD_PADDING,
        right: CARD_PADDING,
        bottom: CARD_PADDING + TIMELINE_HEIGHT + TIMELINE_GAP,
        flexDirection: 'row',
        alignItems: 'center',
        gap: BUTTON_GAP,
        pointerEvents: 'box-none',
    },
}));
