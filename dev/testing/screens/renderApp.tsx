import { setTimeout as sleep } from 'node:timers/promises';

import { AppContent } from '@lapel/app/src/AppContent';
import { AppShell } from '@lapel/app/src/AppShell';
import type { RootParams } from '@lapel/app/src/navigation/routes';
import type { AppStore } from '@lapel/app/src/store/createStore';
import {
    createNavigationContainerRef,
    type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { act, renderAsync } from '@testing-library/react-native';

import type { TestServices } from '../testServices';
import { createTestStore, type TestStoreOptions } from '../testStore';

type Navigation = NavigationContainerRefWithCurrent<RootParams>;

export interface RenderedApp {
    store: AppStore;
    services: TestServices;
    navigation: Navigation;
    openScreen<Name extends keyof RootParams>(name: Name, params?: RootParams[Name]): Promise<void>;
}

/** React Navigation's tab view sets state 32 ms after it mounts or changes its tab. */
const TAB_UPDATE_DELAY_MS = 35;

export function waitForTabUpdate(): Promise<void> {
    return act(() => sleep(TAB_UPDATE_DELAY_MS));
}

/** Renders the whole app, with its real store and navigation, on fake services. */
export async function renderApp(options: TestStoreOptions = {}): Promise<RenderedApp> {
    const { store, services } = await createTestStore(options);
    const navigation = createNavigationContainerRef<RootParams>();
    await renderAsync(
        <AppShell>
            <AppContent store={store} services={services} navigationRef={navigation} />
        </AppShell>,
    );
    await waitForTabUpdate();
    return {
        store,
        services,
        navigation,
        async openScreen(name, params) {
            await act(async () =>
                navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
            );
            await waitForTabUpdate();
        },
    };
}
