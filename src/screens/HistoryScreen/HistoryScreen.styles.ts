import { StyleSheet } from 'react-native';

import { contentStyles } from '@src/components/layout/content.styles';

export const styles = StyleSheet.create({
    // The spacers of a virtualized list omit `gap`, so each row has its own.
    content: { ...contentStyles.scrollContent, gap: 0 },
});
