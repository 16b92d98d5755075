import { defineStyles } from '@src/theme/defineStyles';

export const useStyles = defineStyles(({ colors }) => ({
    box: {
        flex: 1,
        alignItems: 'center',
        paddingBottom: 6,
        backgroundColor: colors.control,
    },
    input: { fontSize: 46, width: '100%', textAlign: 'center' },
}));
