import type { ReactNode } from 'react';

import { Header } from '@src/components/layout/Header';
import { Screen } from '@src/components/layout/Screen';

export const EditorScreen = (): ReactNode => (
    <Screen>
        <Header title="Editor" />
    </Screen>
);
