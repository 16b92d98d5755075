import { defineStyles } from '@src/theme/defineStyles';
import { PILL_RADIUS } from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 14,
        padding: 28,
    },
    badge: {
        width: 88,
        height: 88,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: PILL_RADIUS,
        backgroundColor: colors.control,
    },
    text: { maxWidth: 300, textAlign: 'center' },
}));
