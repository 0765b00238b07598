import type { LaundryTab } from '@lapel/app/src/features/laundry/laundrySelectors';
import { selectDocumentsById } from '@lapel/app/src/features/sync/syncSelectors';
import { syncNow } from '@lapel/app/src/features/sync/syncThunks';
import type { Garment } from '@lapel/domain/garments/garment';
import { act, screen } from '@testing-library/react-native';

import type { TestStoreOptions } from '../testStore';
import { pressControl } from './controls';
import { renderApp, type RenderedApp } from './renderApp';

export async function renderLaundry(
    options: TestStoreOptions,
    tab: LaundryTab = 'dirty',
): Promise<RenderedApp> {
    const app = await renderApp(options);
    await app.openScreen('Tabs', { screen: 'Laundry', params: { tab } });
    return app;
}

export function getLaundryStates(
    { store }: Pick<RenderedApp, 'store'>,
    garments: Garment[],
): (string | undefined)[] {
    const garmentsById = selectDocumentsById(store.getState(), 'garments');
    return garments.map(({ id }) => garmentsById[id]?.laundryState);
}

export async function startWashOfLights(): Promise<void> {
    await pressControl('button', 'Select all: Lights');
    await pressControl('button', /^Start wash/);
    await pressControl('button', 'Start timer');
}

/** Ends the app, and opens Laundry in a new launch `elapsedMs` later. */
export async function restartApp(app: RenderedApp, elapsedMs: number): Promise<RenderedApp> {
    await act(() => app.store.dispatch(syncNow()));
    await screen.unmountAsync();
    app.store.dispose();
    app.services.clock.setNow(app.services.clock.now() + elapsedMs);
    return renderLaundry({ services: app.services });
}
