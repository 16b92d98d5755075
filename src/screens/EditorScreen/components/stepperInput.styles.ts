import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@src/theme/metrics';

// Two fields and the colon between them.
const WIDE_WIDTH = 2 * TOUCH_TARGET_SIZE + 8;

/** For number fields between the buttons of a `Stepper`. */
export const styles = StyleSheet.create({
    parts: {
        width: WIDE_WIDTH,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
    input: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        textAlign: 'center',
    },
    // Fits `50×` at the largest font scale.
    repeat: { width: 52 },
    wide: { width: WIDE_WIDTH },
    minutes: { paddingRight: 2, textAlign: 'right' },
    seconds: { paddingLeft: 2, textAlign: 'left' },
});
