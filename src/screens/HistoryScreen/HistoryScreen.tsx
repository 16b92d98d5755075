import type { ReactNode } from 'react';

import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';

export const HistoryScreen = (): ReactNode => (
    <Screen>
        <Header title="History" />
    </Screen>
);
