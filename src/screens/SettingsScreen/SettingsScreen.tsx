import type { ReactNode } from 'react';

import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';

export const SettingsScreen = (): ReactNode => (
    <Screen>
        <Header title="Settings" />
    </Screen>
);
