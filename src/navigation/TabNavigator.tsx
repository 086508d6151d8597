import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ParksScreen } from '../components/ParksScreen/ParksScreen';
import { PassportScreen } from '../components/PassportScreen/PassportScreen';
import { SettingsScreen } from '../components/SettingsScreen/SettingsScreen';
import { TabBar } from '../components/TabBar/TabBar';
import { TripsScreen } from '../components/TripsScreen/TripsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

// `getComponent` defers the evaluation of a screen's modules until the screen is opened.
export function TabNavigator(): ReactNode {
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen name="Parks" component={ParksScreen} />
            <Tab.Screen name="Trips" getComponent={() => TripsScreen} />
            <Tab.Screen name="Passport" getComponent={() => PassportScreen} />
            <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
        </Tab.Navigator>
    );
}
