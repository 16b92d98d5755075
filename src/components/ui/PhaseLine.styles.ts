import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: {
        minHeight: 58,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingVertical: 8,
    },
    marker: { width: 5, height: 32, borderRadius: 3 },
    texts: { flex: 1 },
});
