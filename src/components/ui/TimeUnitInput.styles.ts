import { defineStyles } from '@src/theme/defineStyles';
import { CARD_RADIUS } from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    box: {
        flex: 1,
        alignItems: 'center',
        paddingBottom: 6,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.control,
    },
    focused: { borderColor: colors.secondaryText },
    invalid: { borderColor: colors.error },
    input: { fontSize: 46, width: '100%', textAlign: 'center' },
}));
