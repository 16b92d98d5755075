import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices, useSettingsStore } from './state/hooks';
import { ThemeContext, THEMES } from './theme/theme';

interface ThemeRootProps {
    children: ReactNode;
}

/** Provides the theme, and applies it to the views that the OS draws. */
export const ThemeRoot = ({ children }: ThemeRootProps): ReactNode => {
    const { display } = useServices();
    const preference = useSettingsStore(({ settings }) => settings.theme);
    const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
    const theme =
        THEMES[preference === 'system' ? systemThemeName : preference];

    useLayoutEffect(
        () => display.setColorScheme(preference),
        [display, preference],
    );
    useLayoutEffect(() => {
        void setBackgroundColorAsync(theme.colors.background);
    }, [theme]);

    return (
        <ThemeContext value={theme}>
            <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
            {children}
        </ThemeContext>
    );
};
