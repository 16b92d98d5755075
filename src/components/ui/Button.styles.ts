import { defineStyles } from '@src/theme/defineStyles';
import {
    BUTTON_HEIGHT,
    PILL_RADIUS,
    TOUCH_TARGET_SIZE,
} from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    button: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: PILL_RADIUS,
    },
    compact: { minHeight: TOUCH_TARGET_SIZE, gap: 6 },
    label: { flexShrink: 1, textAlign: 'center' },
    primary: { backgroundColor: colors.text },
    primaryLabel: { color: colors.inverseText },
    secondary: { backgroundColor: colors.control },
    secondaryLabel: { color: colors.text },
    danger: { backgroundColor: colors.danger },
    dangerLabel: { color: colors.onDanger },
}));
