import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    texts: { position: 'absolute', alignItems: 'center' },
    topSlot: { alignItems: 'center', justifyContent: 'flex-end' },
    middleSlot: { justifyContent: 'center' },
    bottomSlot: { alignItems: 'center' },
});
