import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    preview: { flexShrink: 1, maxWidth: '100%', alignItems: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    label: { flexShrink: 1, maxWidth: '100%' },
});
