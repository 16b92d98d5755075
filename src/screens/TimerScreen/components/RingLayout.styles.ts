import { defineStyles } from '@src/theme/defineStyles';
import {
    CARD_RADIUS,
    CONTROL_SIZE,
    MAX_CONTENT_WIDTH,
    SCREEN_PADDING,
} from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    layout: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
    side: { flex: 1, padding: SCREEN_PADDING },
    column: {
        flex: 1,
        // The five controls must fit beside the ring in landscape.
        minWidth: 5 * CONTROL_SIZE + 2 * SCREEN_PADDING,
        maxWidth: MAX_CONTENT_WIDTH,
        justifyContent: 'center',
        gap: 14,
        paddingHorizontal: SCREEN_PADDING,
        paddingVertical: 12,
    },
    compactColumn: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    name: { flex: 1, paddingLeft: 4 },
    // A fixed height keeps the ring size constant when the next step has a label.
    next: {
        height: 68,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 10,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.overlay,
    },
    compactNext: { height: 50 },
}));
