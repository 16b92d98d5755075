import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    layout: { flex: 1, gap: 6, paddingVertical: 8 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 16,
    },
    detail: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
    portraitDetail: {
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
    },
    middle: { flex: 1, gap: 16, paddingBottom: 6 },
    wideMiddle: { flexDirection: 'row' },
    portraitFooter: { flexDirection: 'column', gap: 2 },
});
