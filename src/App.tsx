import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RenderErrorBoundary } from './components/Startup/RenderErrorBoundary';
import { Startup } from './components/Startup/Startup';
import { RootNavigator } from './navigation/RootNavigator';
import { AdProvider } from './providers/AdProvider';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { ServicesProvider } from './providers/ServicesProvider';
import type { Services } from './services/services';
import { createAppStore } from './store/store';

export function App({ services }: { services: Services }): ReactNode {
    const [store] = useState(() => createAppStore(services));

    function reportRenderError(error: unknown): void {
        services.logError(error);
        // The splash screen would cover the recovery screen.
        services.system.hideSplashScreen();
    }

    return (
        <ServicesProvider value={services}>
            <StoreProvider store={store}>
                <GestureHandlerRootView>
                    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                        <KeyboardProvider>
                            <AppearanceProvider>
                                <RenderErrorBoundary onError={reportRenderError}>
                                    <AdProvider>
                                        <Startup>
                                            <RootNavigator />
                                        </Startup>
                                    </AdProvider>
                                </RenderErrorBoundary>
                            </AppearanceProvider>
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </StoreProvider>
        </ServicesProvider>
    );
}
