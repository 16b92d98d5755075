import { defineStyles } from '@src/theme/defineStyles';
import { CARD_RADIUS } from '@src/theme/metrics';

const LABEL_OVERLAP = 24;

export const useStyles = defineStyles(({ colors }) => ({
    container: { gap: 6 },
    box: {
        paddingHorizontal: 13,
        paddingTop: 7,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.card,
    },
    onCard: { backgroundColor: colors.control },
    focused: { borderColor: colors.secondaryText },
    invalid: { borderColor: colors.error },
    // The input reaches over its label, so a tap anywhere in the box focuses it.
    input: {
        marginTop: -LABEL_OVERLAP,
        paddingTop: LABEL_OVERLAP,
        paddingBottom: 8,
    },
}));
