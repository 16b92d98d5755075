import { defineStyles } from '@src/theme/defineStyles';
import { PILL_RADIUS } from '@src/theme/metrics';

export const useStyles = defineStyles(({ colors }) => ({
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: PILL_RADIUS,
        backgroundColor: colors.control,
    },
    value: { minWidth: 36, alignItems: 'center' },
}));
