import { ignoreAppError } from '@lapel/domain/core/errors';
import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, type Ref, useEffect } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { ConfirmProvider } from './components/core/ConfirmProvider';
import { ToastHost } from './components/core/ToastHost';
import { ToastInsetProvider } from './components/core/ToastInset';
import { useAuthTasks } from './features/auth/useAuthTasks';
import { i18n } from './i18n/i18n';
import { useLanguage } from './i18n/useLanguage';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootParams } from './navigation/routes';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import type { AppStore } from './store/createStore';
import { useTheme } from './styles/theme';

/** Effects that run in every stage, signed in or not. */
function SessionTasks(): null {
    const language = useLanguage();
    useEffect(() => {
        void i18n.changeLanguage(language);
    }, [language]);
    useAuthTasks();
    return null;
}

interface AppContentProps {
    store: AppStore;
    services: Services;
    navigationRef?: Ref<NavigationContainerRef<RootParams>>;
}

export function AppContent({ store, services, navigationRef }: AppContentProps): ReactElement {
    const theme = useTheme();
    useEffect(() => {
        // redux-persist writes on a timer, which stops in the background, where the app may be ended.
        const subscription = AppState.addEventListener('change', (status) => {
            if (status !== 'active') {
                store.persistState().catch(ignoreAppError);
            }
        });
        return () => subscription.remove();
    }, [store]);
    return (
        <ServicesContext value={services}>
            <Provider store={store}>
                <ConfirmProvider>
                    <ToastInsetProvider>
                        <NavigationContainer
                            ref={navigationRef}
                            theme={theme.navigation}
                            documentTitle={{ enabled: false }}
                        >
                            <SessionTasks />
                            <RootNavigator />
                        </NavigationContainer>
                        <ToastHost />
                    </ToastInsetProvider>
                </ConfirmProvider>
            </Provider>
        </ServicesContext>
    );
}
