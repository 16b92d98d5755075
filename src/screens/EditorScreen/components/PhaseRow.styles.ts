import { StyleSheet } from 'react-native';

import { CARD_PADDING } from '@src/theme/metrics';

export const styles = StyleSheet.create({
    button: { paddingLeft: CARD_PADDING },
    indented: { paddingLeft: CARD_PADDING + 16 },
});
