import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    card: { alignItems: 'center', padding: 18 },
    message: { textAlign: 'center' },
    action: { paddingHorizontal: 20 },
});
