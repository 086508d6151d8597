import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DayRoutes } from './dayRoutes';
import type { ParkRoutes } from './parkRoutes';
import type { PassportRoutes } from './passportRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { TripRoutes } from './tripRoutes';

export type TabRoutes = {
    Parks: undefined;
    Trips: undefined;
    Passport: undefined;
    Settings: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & ParkRoutes &
    TripRoutes &
    DayRoutes &
    PassportRoutes &
    SettingsRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<StackRoutes>>;
