import { defineStyles } from '@src/theme/defineStyles';
import { CARD_GAP, CARD_RADIUS, TOUCH_TARGET_SIZE } from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    // Padding, because the list measures a cell without margins.
    spaced: { paddingTop: CARD_GAP },
    single: { borderRadius: CARD_RADIUS },
    groupStart: {
        borderTopLeftRadius: CARD_RADIUS,
        borderTopRightRadius: CARD_RADIUS,
    },
    child: {},
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: colors.card,
    },
    body: { flex: 1 },
    dragged: {
        borderRadius: CARD_RADIUS,
        outlineWidth: 1,
        outlineStyle: 'solid',
        outlineColor: colors.secondaryText,
        boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
    },
    handle: {
        width: TOUCH_TARGET_SIZE,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
    },
    deletePanel: {
        flex: 1,
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingRight: 26,
        backgroundColor: colors.danger,
    },
}));
