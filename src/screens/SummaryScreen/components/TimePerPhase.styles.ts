import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    card: { gap: 8, paddingTop: 10, paddingBottom: 18 },
    texts: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingBottom: 2,
    },
});
