import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    stat: { flexGrow: 1 },
    centered: { minWidth: '28%', maxWidth: '38%', alignItems: 'center' },
    centeredLabel: { textAlign: 'center' },
});
