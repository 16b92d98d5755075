import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    choice: { gap: 4, paddingTop: 4, paddingBottom: 12 },
});
