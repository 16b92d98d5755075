import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
    name: 'light' | 'dark';
    colors: Colors;
}

export const THEMES: Record<Theme['name'], Theme> = {
    light: { name: 'light', colors: LIGHT_COLORS },
    dark: { name: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);
