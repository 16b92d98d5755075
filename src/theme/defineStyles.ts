import { StyleSheet } from 'react-native';

import { THEMES, useTheme, type Theme } from './theme';

/** Builds a style sheet once per theme, and returns the hook that selects it. */
export const defineStyles = <T extends StyleSheet.NamedStyles<T>>(
    buildStyles: (theme: Theme) => T,
): (() => T) => {
    const sheets = {
        light: StyleSheet.create(buildStyles(THEMES.light)),
        dark: StyleSheet.create(buildStyles(THEMES.dark)),
    };
    const useStyles = (): T => sheets[useTheme().name];
    return useStyles;
};
