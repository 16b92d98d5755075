import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { createRuntime } from './controllers/createRuntime';
import type { Services } from './services/Services';

/** Starts the app on `services`. Each entry point calls this once. */
export const registerApp = (services: Services): void => {
    void preventAutoHideAsync();
    const runtime = createRuntime(services);
    registerRootComponent(() => <App runtime={runtime} />);
};
