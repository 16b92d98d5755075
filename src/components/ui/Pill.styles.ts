import { defineStyles } from '@src/theme/defineStyles';
import { PILL_RADIUS, TOUCH_TARGET_SIZE } from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    pill: {
        minWidth: TOUCH_TARGET_SIZE,
        maxWidth: '100%',
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 12,
        borderRadius: PILL_RADIUS,
        backgroundColor: colors.control,
    },
    marker: { width: 16, alignItems: 'center' },
    dot: { width: 9, height: 9, borderRadius: PILL_RADIUS },
    label: { flexShrink: 1 },
}));
