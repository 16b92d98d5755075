import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@src/theme/metrics';

/** For number fields between the buttons of a `Stepper`. */
export const styles = StyleSheet.create({
    parts: { flexDirection: 'row', alignItems: 'center' },
    input: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        textAlign: 'center',
    },
    // Fits `50×` at the largest font scale.
    repeat: { width: 52 },
    minutes: { paddingRight: 2, textAlign: 'right' },
    seconds: { paddingLeft: 2, textAlign: 'left' },
});
