import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // Fixed, so that the error below a long paste stays above the keyboard.
    input: { height: 120, textAlignVertical: 'top' },
});
