import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    input: {
        // Fixed, so that the error below a long paste stays above the keyboard.
        height: 100,
        // Scrolled lines would otherwise run over the label.
        marginTop: 2,
        paddingTop: 0,
        textAlignVertical: 'top',
    },
});
