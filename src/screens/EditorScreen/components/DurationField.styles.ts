import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    // Without padding, all five fit one row of the narrowest phone.
    pill: { flex: 1, paddingHorizontal: 0 },
});
