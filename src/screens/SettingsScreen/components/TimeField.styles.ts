import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    field: { gap: 4 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    periods: { width: 64, gap: 4 },
});
