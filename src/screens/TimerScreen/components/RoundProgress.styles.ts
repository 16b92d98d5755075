import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    container: { gap: 4 },
    texts: {
        flexDirection: 'row',
        alignItems: 'baseline',
        justifyContent: 'space-between',
    },
    segments: { flexDirection: 'row' },
    segment: { flex: 1 },
});
