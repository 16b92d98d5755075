import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // The field around an input draws its focus state.
    input: { padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
