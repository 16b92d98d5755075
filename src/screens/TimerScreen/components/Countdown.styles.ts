import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    frame: { alignItems: 'center', pointerEvents: 'none' },
    digits: { textAlign: 'center' },
    paused: { opacity: 0.6 },
});
