import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { ROW_ENTERING } from '@src/theme/motion';

interface FadeInRowProps extends ViewProps {
    /** True for a row that was added after its list mounted. */
    isNew: boolean;
}

/** A virtualized list mounts rows as it scrolls, so only a new row fades in. */
export const FadeInRow = ({
    isNew,
    ...viewProps
}: FadeInRowProps): ReactNode =>
    isNew ? (
        <Animated.View entering={ROW_ENTERING} {...viewProps} />
    ) : (
        <View {...viewProps} />
    );
