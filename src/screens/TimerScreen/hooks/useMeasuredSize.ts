import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

// Small enough for any phone, so the first frame never overflows.
const INITIAL_SIZE: Size = { width: 200, height: 200 };

/** Returns the size of the view that receives the returned `onLayout`. */
export const useMeasuredSize = (): [
    Size,
    (event: LayoutChangeEvent) => void,
] => {
    const [size, setSize] = useState(INITIAL_SIZE);
    return [
        size,
        ({ nativeEvent: { layout } }) => {
            // A hidden screen can report a size of zero.
            if (layout.width > 0 && layout.height > 0) {
                setSize(layout);
            }
        },
    ];
};
