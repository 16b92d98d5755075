import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { THEMES } from '@src/theme/theme';

import { launchApp } from '../../helpers/app';

test.each([
    ['system', 'dark', 'dark'],
    ['system', 'light', 'light'],
    ['light', 'dark', 'light'],
] as const)(
    'the theme setting %s on a %s device gives the %s theme',
    async (theme, deviceColorScheme, expectedTheme) => {
        jest.mocked(useColorScheme).mockReturnValue(deviceColorScheme);

        await launchApp({ settings: { theme } });

        expect(screen.getByRole('heading', { name: 'Routines' })).toHaveStyle({
            color: THEMES[expectedTheme].colors.text,
        });
    },
);
