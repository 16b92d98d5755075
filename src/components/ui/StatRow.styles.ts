import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 8 },
    // A unit can make the line of its value taller; the labels stay aligned.
    stat: { flexGrow: 1, justifyContent: 'space-between' },
    unit: { fontSize: 18 },
    centeredRow: { justifyContent: 'center', columnGap: 4 },
    centeredStat: {
        flexGrow: 1,
        minWidth: '22%',
        maxWidth: '42%',
        alignItems: 'center',
    },
    centeredLabel: { textAlign: 'center' },
});
