import { selectDocuments } from '@lapel/app/src/features/sync/syncSelectors';
import type { Garment } from '@lapel/domain/garments/garment';
import type { GarmentPhoto } from '@lapel/domain/photos/garmentPhoto';

import type { TestStoreOptions } from '../testStore';
import { renderApp, type RenderedApp } from './renderApp';

export async function openWardrobe(options: TestStoreOptions = {}): Promise<RenderedApp> {
    const app = await renderApp(options);
    await app.openScreen('Tabs', { screen: 'Wardrobe' });
    return app;
}

export function getGarments({ store }: RenderedApp): readonly Garment[] {
    return selectDocuments(store.getState(), 'garments');
}

export function getPhotos({ store }: RenderedApp): readonly GarmentPhoto[] {
    return selectDocuments(store.getState(), 'garmentPhotos');
}
