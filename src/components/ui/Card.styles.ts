import { defineStyles } from '@src/theme/defineStyles';
import { CARD_PADDING, CARD_RADIUS } from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    card: {
        gap: 12,
        padding: CARD_PADDING,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.card,
    },
}));
