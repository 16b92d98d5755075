import { StyleSheet } from 'react-native';

import { defineStyles } from '@src/theme/defineStyles';

export const useStyles = defineStyles(({ colors }) => ({
    ring: { position: 'absolute' },
    track: { ...StyleSheet.absoluteFill, borderColor: colors.overlay },
}));
