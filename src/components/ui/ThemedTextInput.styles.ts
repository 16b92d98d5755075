import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    input: { padding: 0 },
});
