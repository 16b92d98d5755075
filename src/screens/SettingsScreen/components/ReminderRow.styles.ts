import { defineStyles } from '@src/theme/defineStyles';

export const useStyles = defineStyles(({ colors }) => ({
    card: { gap: 6, paddingTop: 6, paddingBottom: 10 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    texts: { flex: 1 },
    inactive: { fontWeight: '600', color: colors.phases.warmup.accent },
}));
