import type { ReactNode } from 'react';

import type { Routine } from '@src/core/routine/schema';
import { useTheme } from '@src/theme/theme';

import { IconButton } from './IconButton';

interface FavoriteButtonProps {
    routine: Routine;
    onPress: () => void;
    /** The color of the outline while `routine` is not a favorite. */
    outlineColor?: string;
}

export const FavoriteButton = ({
    routine: { name, isFavorite },
    onPress,
    outlineColor,
}: FavoriteButtonProps): ReactNode => {
    const { colors } = useTheme();
    return (
        <IconButton
            icon={isFavorite ? 'star' : 'star-outline'}
            iconSize={24}
            label={`Favorite ${name}`}
            aria-selected={isFavorite}
            color={isFavorite ? colors.star : outlineColor}
            onPress={onPress}
        />
    );
};
