import { defineStyles } from '@src/theme/defineStyles';
import { CARD_RADIUS } from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    box: {
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: CARD_RADIUS,
    },
    focused: { borderColor: colors.secondaryText },
    invalid: { borderColor: colors.error },
}));
