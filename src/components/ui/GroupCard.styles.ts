import { defineStyles } from '@src/theme/defineStyles';
import { CARD_PADDING, CARD_RADIUS } from '@src/theme/metrics';

const CHILD_INDENT = 18;

export const useStyles = defineStyles(({ colors }) => ({
    card: { gap: 0, padding: 0 },
    tab: {
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 4,
        borderTopLeftRadius: CARD_RADIUS,
        borderBottomRightRadius: CARD_RADIUS,
        backgroundColor: colors.text,
    },
    tabText: { fontSize: 18 },
    children: {
        paddingLeft: CARD_PADDING + CHILD_INDENT,
        paddingRight: CARD_PADDING,
        paddingBottom: 2,
    },
    note: { paddingBottom: 10 },
}));
