import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { useStyles } from './Dialog.styles';

const FIELD_MARGIN = 32;

interface DialogContentProps {
    children: ReactNode;
}

/** Scrolls the focused field into view when the keyboard shrinks the dialog. */
export const DialogContent = ({ children }: DialogContentProps): ReactNode => {
    const styles = useStyles();
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            // The declared type omits the null for no focused field.
            const field =
                TextInput.State.currentlyFocusedInput() as TextInput | null;
            if (field && contentRef.current) {
                field.measureLayout(contentRef.current, (_, y) =>
                    scrollRef.current?.scrollTo({
                        y: Math.max(0, y - FIELD_MARGIN),
                    }),
                );
            }
        });
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
        >
            <View ref={contentRef} collapsable={false} style={styles.content}>
                {children}
            </View>
        </ScrollView>
    );
};
