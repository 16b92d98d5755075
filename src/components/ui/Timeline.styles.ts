import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, borderRadius: 3 },
    segment: { flexBasis: 0, minWidth: 2, borderRadius: 3 },
});
