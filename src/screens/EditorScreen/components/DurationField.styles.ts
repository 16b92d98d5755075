import { defineStyles } from '@src/theme/defineStyles';
import { CARD_RADIUS } from '@src/theme/metrics';
import { getDisplaySize } from '@src/theme/typography';

export const useStyles = defineStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 6,
    },
    box: {
        flex: 1,
        maxWidth: 104,
        alignItems: 'center',
        paddingBottom: 6,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.control,
    },
    // Without padding, all five fit one row of the narrowest phone.
    pill: { flex: 1, paddingHorizontal: 0 },
    input: { ...getDisplaySize(52), width: '100%', textAlign: 'center' },
}));
