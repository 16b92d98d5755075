import { defineStyles } from '@src/theme/defineStyles';

export const useStyles = defineStyles(({ colors }) => ({
    card: { gap: 0, paddingVertical: 2 },
    divided: { borderTopWidth: 1, borderColor: colors.control },
}));
