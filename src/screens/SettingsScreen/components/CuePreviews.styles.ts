import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    button: { flexGrow: 1, flexBasis: '40%' },
});
