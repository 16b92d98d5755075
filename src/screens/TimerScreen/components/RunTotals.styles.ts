import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
    total: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
});
