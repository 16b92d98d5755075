import type { ReactNode } from 'react';

import { IconButton } from '@src/components/ui/IconButton';
import { useTheme } from '@src/theme/theme';

interface ItemButtonsProps {
    noun: 'phase' | 'group';
    onDuplicate: () => void;
    onDelete: () => void;
}

export const ItemButtons = ({
    noun,
    onDuplicate,
    onDelete,
}: ItemButtonsProps): ReactNode => {
    const { colors } = useTheme();
    return (
        <>
            <IconButton
                icon="copy-outline"
                iconSize={20}
                color={colors.secondaryText}
                label={`Duplicate ${noun}`}
                onPress={onDuplicate}
            />
            <IconButton
                icon="trash-outline"
                iconSize={20}
                color={colors.secondaryText}
                label={`Delete ${noun}`}
                onPress={onDelete}
            />
        </>
    );
};
