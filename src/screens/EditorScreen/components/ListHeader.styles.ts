import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    header: { gap: 6 },
    totals: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingTop: 2,
    },
});
