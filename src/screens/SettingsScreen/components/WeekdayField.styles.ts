import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    field: { gap: 6 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    // Four to a row: seven 44-point targets do not fit a small phone.
    pill: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 0 },
});
