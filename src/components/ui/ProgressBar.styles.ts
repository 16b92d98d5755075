import { StyleSheet } from 'react-native';

import { PILL_RADIUS } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    track: { borderRadius: PILL_RADIUS, overflow: 'hidden' },
});
