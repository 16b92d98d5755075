import { defineStyles } from '@src/theme/defineStyles';

const LABEL_OVERLAP = 24;

export const useStyles = defineStyles(({ colors }) => ({
    container: { gap: 6 },
    box: {
        paddingHorizontal: 13,
        paddingTop: 7,
        backgroundColor: colors.card,
    },
    onCard: { backgroundColor: colors.control },
    // The input reaches over its label, so a tap anywhere in the box focuses it.
    input: {
        marginTop: -LABEL_OVERLAP,
        paddingTop: LABEL_OVERLAP,
        paddingBottom: 8,
    },
}));
