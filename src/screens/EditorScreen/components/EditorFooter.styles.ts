import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    addRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    addButton: { flexGrow: 1, paddingHorizontal: 4 },
});
