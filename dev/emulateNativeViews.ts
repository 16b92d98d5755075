// react-native-gesture-handler begins a swipe or a drag after the pointer has moved this far.
const GESTURE_DISTANCE = 10;

const STYLE_SHEET = `
    /* A native text input has no focus ring. */
    input, textarea { outline: none; }

    /* A drag needs cell offsets that ignore the scroll offset. In a browser,
       measureLayout subtracts it if the scroll view is a containing block. */
    [data-testid="editor-list"] {
        position: static !important;
        transform: none !important;
    }

    /* The list sets pointerEvents="none" on its cells until a drop has ended.
       On a phone, that covers every descendant. In a browser, the inline
       "auto" of a Swipeable overrides it. */
    [data-testid="editor-list"] [style*="pointer-events: auto"] {
        pointer-events: inherit !important;
    }
`;

/** On a phone, a gesture cancels the press below it. A mouse still clicks. */
const cancelClicksAfterGestures = (): void => {
    let pointerDown: PointerEvent | undefined;
    const cancelClick = (click: MouseEvent): void => {
        // A click from the keyboard has no pointer, and a `detail` of 0.
        if (!pointerDown || click.detail === 0) {
            return;
        }
        const distance = Math.hypot(
            click.x - pointerDown.x,
            click.y - pointerDown.y,
        );
        if (distance > GESTURE_DISTANCE) {
            click.stopPropagation();
        }
    };
    document.addEventListener('pointerdown', (event) => (pointerDown = event), {
        capture: true,
    });
    document.addEventListener('click', cancelClick, { capture: true });
};

/** Makes the browser's elements behave as the native views that src/ expects. */
export const emulateNativeViews = (): void => {
    const styleElement = document.createElement('style');
    styleElement.textContent = STYLE_SHEET;
    document.head.append(styleElement);
    cancelClicksAfterGestures();
};
