import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    version: { paddingTop: 14, textAlign: 'center' },
});
