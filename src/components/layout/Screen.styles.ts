import { defineStyles } from '@src/theme/defineStyles';
import { MAX_CONTENT_WIDTH } from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    screen: {
        flex: 1,
        alignItems: 'center',
        backgroundColor: colors.background,
    },
    column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
