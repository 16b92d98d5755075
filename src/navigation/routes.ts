import {
    useNavigation,
    type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Session } from '@src/core/history/schema';

export type TabParams = Record<'Routines' | 'History' | 'Settings', undefined>;

interface StackRoutes {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    RoutineDetail: { routineId: string };
    /** Without `routineId`, the Editor creates a routine. */
    Editor: { routineId: string } | undefined;
    Import: { text: string } | undefined;
    Timer: undefined;
    Summary: { session: Session; source: 'run' | 'history' };
}

// React Navigation needs a mapped type: an interface has no index signature.
export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };

export type ScreenProps<Name extends keyof StackParams> =
    NativeStackScreenProps<StackParams, Name>;

export const useStackNavigation = (): NativeStackNavigationProp<StackParams> =>
    useNavigation<NativeStackNavigationProp<StackParams>>();
