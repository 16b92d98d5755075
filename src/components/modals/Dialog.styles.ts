import { StyleSheet } from 'react-native';

import { defineStyles } from '@src/theme/defineStyles';
import { DIALOG_RADIUS } from '@src/theme/metrics';

const PADDING = 18;

export const useStyles = defineStyles(({ colors }) => ({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
    container: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 12,
        pointerEvents: 'box-none',
    },
    dialog: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 440,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.control,
        borderRadius: DIALOG_RADIUS,
        backgroundColor: colors.card,
    },
    content: { gap: 10, padding: PADDING, paddingBottom: 4 },
    footer: { gap: 8, padding: PADDING, paddingTop: 12 },
}));
