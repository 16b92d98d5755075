import { defineStyles } from '@src/theme/defineStyles';
import { PILL_RADIUS, TOUCH_TARGET_SIZE } from '@src/theme/metrics';

export const THUMB_TRAVEL = 20;

const THUMB_SIZE = 27;
const TRACK_PADDING = 2;

export const useStyles = defineStyles(({ colors }) => ({
    target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: PILL_RADIUS,
        backgroundColor: colors.switchTrack,
    },
    trackOn: { backgroundColor: colors.phases.rest.fill },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: PILL_RADIUS,
        backgroundColor: colors.switchThumb,
    },
}));
