import { defineStyles } from '@src/theme/defineStyles';

export const useStyles = defineStyles(({ colors }) => ({
    card: { gap: 0, paddingVertical: 2 },
    divider: { height: 1, backgroundColor: colors.control },
    section: { paddingVertical: 10 },
    choice: { gap: 10, paddingVertical: 12 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    texts: { flex: 1 },
}));
