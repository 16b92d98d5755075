import { useState } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { useStyles } from './useFieldBox.styles';

interface FieldBox {
    /** The border of the view around the input. */
    boxStyle: StyleProp<ViewStyle>;
    focusProps: Pick<TextInputProps, 'onFocus' | 'onBlur'>;
}

/** Shows the focus and the validity of an input on the box around it. */
export const useFieldBox = (
    isInvalid: boolean,
    onBlur: TextInputProps['onBlur'],
): FieldBox => {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return {
        boxStyle: [
            styles.box,
            isFocused && styles.focused,
            isInvalid && styles.invalid,
        ],
        focusProps: {
            onFocus: () => setIsFocused(true),
            onBlur: (event) => {
                setIsFocused(false);
                onBlur?.(event);
            },
        },
    };
};
