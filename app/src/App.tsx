import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { AppContent } from './AppContent';
import { AppShell } from './AppShell';
import { FailureView } from './components/core/FailureView';
import { i18n } from './i18n/i18n';
import { selectLanguage, SYSTEM_LANGUAGE } from './i18n/useLanguage';
import type { Services } from './services/Services';
import { type AppStore, createStore } from './store/createStore';
import { FONT_FILES } from './styles/typography';

/** Loads the fonts and the stored state behind the splash screen, then shows the app. */
export function App({ services }: { services: Services }): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...MaterialCommunityIcons.font });
    const [store, setStore] = useState<AppStore | 'loading' | 'failed'>('loading');

    const loadStore = useCallback(async () => {
        setStore('loading');
        try {
            const loadedStore = await createStore(services);
            await i18n.changeLanguage(selectLanguage(loadedStore.getState()));
            setStore(loadedStore);
        } catch (error) {
            console.warn(error);
            await i18n.changeLanguage(SYSTEM_LANGUAGE);
            setStore('failed');
        }
    }, [services]);

    useEffect(() => {
        void loadStore();
    }, [loadStore]);

    useEffect(() => (typeof store === 'string' ? undefined : store.dispose), [store]);

    const isReady = store !== 'loading' && (areFontsLoaded || fontError !== null);
    useEffect(() => {
        if (isReady) {
            hideSplashScreen();
        }
    }, [isReady]);

    if (!isReady) {
        return null;
    }
    return (
        <AppShell>
            {store === 'failed' ? (
                <FailureView kind="loadFailure" onRetry={loadStore} />
            ) : (
                <AppContent store={store} services={services} />
            )}
        </AppShell>
    );
}
