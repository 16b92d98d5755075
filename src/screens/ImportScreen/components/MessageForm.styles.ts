import { StyleSheet } from 'react-native';

import { TEXT_STYLES } from '@src/theme/typography';

export const styles = StyleSheet.create({
    input: {
        // Fixed, so that the error below a long paste stays above the keyboard.
        height: 4 * TEXT_STYLES.body.lineHeight,
        // Scrolled lines would otherwise run over the label and the border.
        marginTop: 2,
        marginBottom: 10,
        paddingTop: 0,
        paddingBottom: 0,
        textAlignVertical: 'top',
    },
});
