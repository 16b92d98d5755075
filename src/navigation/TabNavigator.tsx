import {
    BottomTabBar,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@src/components/ui/Icon';
import { HistoryScreen } from '@src/screens/HistoryScreen/HistoryScreen';
import { RoutinesScreen } from '@src/screens/RoutinesScreen/RoutinesScreen';
import { SettingsScreen } from '@src/screens/SettingsScreen/SettingsScreen';
import { useTheme } from '@src/theme/theme';
import { TEXT_STYLES } from '@src/theme/typography';

import type { TabParams } from './routes';
import { RunBar } from './RunBar';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<
    keyof TabParams,
    Record<'active' | 'inactive', IconName>
> = {
    Routines: { active: 'timer', inactive: 'timer-outline' },
    History: { active: 'stats-chart', inactive: 'stats-chart-outline' },
    Settings: { active: 'settings', inactive: 'settings-outline' },
};

export const TabNavigator = (): ReactNode => {
    const { colors } = useTheme();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tabs.Navigator
            tabBar={(tabBarProps) => (
                <>
                    <RunBar />
                    <BottomTabBar {...tabBarProps} />
                </>
            )}
            screenOptions={({ route }) => ({
                headerShown: false,
                tabBarAccessibilityLabel: route.name,
                tabBarAllowFontScaling: false,
                tabBarInactiveTintColor: colors.secondaryText,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: TEXT_STYLES.small,
                tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
                tabBarIcon: ({ focused, color }) => (
                    <Icon
                        name={
                            TAB_ICONS[route.name][
                                focused ? 'active' : 'inactive'
                            ]
                        }
                        size={24}
                        color={color}
                    />
                ),
            })}
        >
            <Tabs.Screen name="Routines" component={RoutinesScreen} />
            <Tabs.Screen name="History" component={HistoryScreen} />
            <Tabs.Screen name="Settings" component={SettingsScreen} />
        </Tabs.Navigator>
    );
};
