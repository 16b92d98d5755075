import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useRef, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ICON_FONT_ASSETS } from './components/ui/Icon';
import type { Runtime } from './controllers/createRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen/ErrorScreen';
import { AppContextProvider } from './state/hooks';
import { FONT_ASSETS } from './theme/typography';
import { ThemeRoot } from './ThemeRoot';

interface AppProps {
    runtime: Runtime;
}

export const App = ({
    runtime: { context, launchStore },
}: AppProps): ReactNode => {
    const { status, retry } = useStore(launchStore);
    // After a font error, the app opens in the system font.
    const [areFontsLoaded, fontError] = useFonts({
        ...FONT_ASSETS,
        ...ICON_FONT_ASSETS,
    });
    const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);
    // Each Android activity mounts `App` with its own launch URL. Retry mounts
    // only the navigator, which must not open that URL again.
    const isLaunchUrlReadRef = useRef(false);

    useEffect(() => {
        if (!isLoading) {
            hideSplashScreen();
        }
    }, [isLoading]);

    if (isLoading) {
        return null;
    }
    return (
        <AppContextProvider value={context}>
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <ThemeRoot>
                        {status === 'failed' ? (
                            <ErrorScreen cause="launch" onRetry={retry} />
                        ) : (
                            <ErrorBoundary
                                onError={(error) =>
                                    context.services.logError(
                                        'Rendering failed',
                                        error,
                                    )
                                }
                                fallbackRender={({ resetErrorBoundary }) => (
                                    <ErrorScreen
                                        cause="render"
                                        onRetry={resetErrorBoundary}
                                    />
                                )}
                            >
                                <RootNavigator
                                    isLaunchUrlReadRef={isLaunchUrlReadRef}
                                />
                            </ErrorBoundary>
                        )}
                    </ThemeRoot>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </AppContextProvider>
    );
};
