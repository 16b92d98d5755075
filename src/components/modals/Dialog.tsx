import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
    Keyboard,
    KeyboardAvoidingView,
    Modal,
    Pressable,
    useWindowDimensions,
    View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedText } from '../ui/ThemedText';
import { useStyles } from './Dialog.styles';
import { DialogContent } from './DialogContent';

interface DialogProps {
    title: string;
    /** Called by the system Back button and the screen reader's escape. */
    onClose: () => void;
    /** Off for a form, where a tap outside only hides the keyboard. */
    closesOnBackdrop?: boolean;
    /** The buttons, which stay visible while `children` scroll. */
    footer: ReactNode;
    children?: ReactNode;
}

/**
 * Visible while mounted on the focused screen, so it never covers a screen
 * that a link or the end of a run opens. iOS cannot present two at once.
 */
export const Dialog = ({
    title,
    onClose,
    closesOnBackdrop = false,
    footer,
    children,
}: DialogProps): ReactNode => {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    const isFocused = useIsFocused();
    const { width, height } = useWindowDimensions();
    return (
        <Modal
            visible={isFocused}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={isMotionReduced ? 'none' : 'fade'}
            // On iOS, a modal does not inherit the orientation lock of its screen.
            supportedOrientations={[width > height ? 'landscape' : 'portrait']}
            onRequestClose={onClose}
        >
            <Pressable
                accessible={false}
                tabIndex={-1}
                style={styles.backdrop}
                onPress={closesOnBackdrop ? onClose : () => Keyboard.dismiss()}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.container}>
                <View
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.dialog,
                        { marginTop: top + 12, marginBottom: bottom + 12 },
                    ]}
                >
                    <DialogContent>
                        <ThemedText role="heading" variant="heading">
                            {title}
                        </ThemedText>
                        {children}
                    </DialogContent>
                    <View style={styles.footer}>{footer}</View>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
};
