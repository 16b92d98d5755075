import { defineStyles } from '@src/theme/defineStyles';
import { PILL_RADIUS } from '@src/theme/metrics';

export const MAX_BAR_HEIGHT = 84;

const BAR_WIDTH = 24;

export const useStyles = defineStyles(({ colors }) => ({
    chart: { minHeight: 60, flexDirection: 'row', alignItems: 'flex-end' },
    day: { flex: 1, alignItems: 'center', gap: 6 },
    bar: {
        width: BAR_WIDTH,
        minHeight: 8,
        flexDirection: 'column-reverse',
        gap: 1,
        overflow: 'hidden',
        borderRadius: 6,
    },
    emptyBar: {
        width: BAR_WIDTH,
        height: 4,
        borderRadius: PILL_RADIUS,
        backgroundColor: colors.control,
    },
    initial: {
        width: BAR_WIDTH,
        height: BAR_WIDTH,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: PILL_RADIUS,
    },
    today: { backgroundColor: colors.text },
}));
