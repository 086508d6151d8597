import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Deferred } from '../components/Deferred/Deferred';
import { ExactAlarmPrompt } from '../components/ExactAlarmPrompt/ExactAlarmPrompt';
import { BrowserProvider } from '../providers/BrowserProvider';
import { EnvironmentSync } from '../providers/EnvironmentSync';
import { SheetProvider } from '../providers/SheetProvider';
import { ToastProvider } from '../providers/ToastProvider';
import { useAppSelector } from '../store/hooks';
import { selectDirection } from '../store/locale.selectors';
import { useAppTheme } from '../theme/theme';
import { renderDayScreens } from './dayRoutes';
import { renderParkScreens } from './parkRoutes';
import { renderPassportScreens } from './passportRoutes';
import { ReminderTapHandler } from './ReminderTapHandler';
import { renderSettingsScreens } from './settingsRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { renderTripScreens } from './tripRoutes';

export function RootNavigator(): ReactNode {
    const theme = useAppTheme();
    const direction = useAppSelector(selectDirection);

    return (
        <NavigationContainer theme={theme} direction={direction}>
            <ToastProvider>
                <SheetProvider>
                    <BrowserProvider>
                        <Stack.Navigator screenOptions={{ headerShown: false }}>
                            <Stack.Screen name="Tabs" component={TabNavigator} />
                            {renderParkScreens()}
                            {renderTripScreens()}
                            {renderDayScreens()}
                            {renderPassportScreens()}
                            {renderSettingsScreens()}
                        </Stack.Navigator>
                        <ReminderTapHandler />
                        <Deferred>
                            <EnvironmentSync />
                            <ExactAlarmPrompt />
                        </Deferred>
                    </BrowserProvider>
                </SheetProvider>
            </ToastProvider>
        </NavigationContainer>
    );
}
