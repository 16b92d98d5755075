import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    badge: { maxWidth: '100%', paddingVertical: 3 },
    text: { maxWidth: '100%' },
});
