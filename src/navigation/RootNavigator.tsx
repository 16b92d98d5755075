import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
    type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { EditorScreen } from '@src/screens/EditorScreen/EditorScreen';
import { ImportScreen } from '@src/screens/ImportScreen/ImportScreen';
import { RoutineDetailScreen } from '@src/screens/RoutineDetailScreen/RoutineDetailScreen';
import { SummaryScreen } from '@src/screens/SummaryScreen/SummaryScreen';
import { TimerScreen } from '@src/screens/TimerScreen/TimerScreen';
import { useStores } from '@src/state/hooks';
import { useTheme, type Theme } from '@src/theme/theme';

import { PromptHost } from './PromptHost';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { ToastHost } from './ToastHost';
import { useIncomingLinks } from './useIncomingLinks';
import { buildInitialState, useRunNavigation } from './useRunNavigation';

const Stack = createNativeStackNavigator<StackParams>();

const buildNavigationTheme = ({ name, colors }: Theme): NavigationTheme => {
    const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
    return {
        ...baseTheme,
        colors: {
            ...baseTheme.colors,
            primary: colors.text,
            text: colors.text,
            background: colors.background,
            card: colors.background,
            border: colors.control,
        },
    };
};

interface RootNavigatorProps {
    isLaunchUrlReadRef: RefObject<boolean>;
}

export const RootNavigator = ({
    isLaunchUrlReadRef,
}: RootNavigatorProps): ReactNode => {
    const theme = useTheme();
    const stores = useStores();
    const isMotionReduced = useReducedMotion();
    const navigation = useNavigationContainerRef<StackParams>();
    const [initialState] = useState(() =>
        buildInitialState(stores.run.getState()),
    );
    useRunNavigation(navigation);
    useIncomingLinks(navigation, isLaunchUrlReadRef);

    // No screen is a native modal, so a dialog never opens over another modal.
    const overlayAnimation = isMotionReduced ? 'none' : 'slide_from_bottom';
    return (
        <NavigationContainer
            ref={navigation}
            initialState={initialState}
            theme={buildNavigationTheme(theme)}
        >
            <Stack.Navigator
                screenOptions={{
                    headerShown: false,
                    title: 'Sijak',
                    orientation: 'portrait_up',
                    animation: isMotionReduced ? 'none' : 'default',
                }}
            >
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen
                    name="RoutineDetail"
                    component={RoutineDetailScreen}
                />
                <Stack.Screen name="Editor" component={EditorScreen} />
                <Stack.Screen name="Import" component={ImportScreen} />
                <Stack.Screen
                    name="Timer"
                    component={TimerScreen}
                    options={{ animation: overlayAnimation }}
                />
                <Stack.Screen name="Summary" component={SummaryScreen} />
            </Stack.Navigator>
            <ToastHost />
            <PromptHost />
        </NavigationContainer>
    );
};
