import { defineStyles } from '@src/theme/defineStyles';
import { CARD_RADIUS } from '@src/theme/metrics';
import { getDisplaySize } from '@src/theme/typography';

const INPUT_HEIGHT = 72;

export const useStyles = defineStyles(({ colors }) => ({
    field: { gap: 4 },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
    unit: { flex: 1, alignItems: 'center', gap: 2 },
    input: {
        ...getDisplaySize(42),
        width: '100%',
        height: INPUT_HEIGHT,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.control,
        textAlign: 'center',
    },
    focused: { borderColor: colors.secondaryText },
    invalid: { borderColor: colors.error },
    colon: { lineHeight: INPUT_HEIGHT },
    periods: {
        height: INPUT_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        marginLeft: 2,
    },
}));
