import type { ComponentProps, ReactNode } from 'react';

import { ThemedText } from '@src/components/ui/ThemedText';

interface SizedTextProps extends ComponentProps<typeof ThemedText> {
    fontSize: number;
}

/** One line of display text whose size follows the layout, not the font scale. */
export const SizedText = ({
    fontSize,
    style,
    ...textProps
}: SizedTextProps): ReactNode => (
    <ThemedText
        variant="number"
        allowFontScaling={false}
        numberOfLines={1}
        style={[{ fontSize }, style]}
        {...textProps}
    />
);
