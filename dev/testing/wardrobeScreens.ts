import { selectDocuments } from '@lapel/app/src/features/sync/syncSelectors';
import type { Garment } from '@lapel/domain/garments/garment';
import type { GarmentPhoto } from '@lapel/domain/photos/garmentPhoto';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from './renderApp';
import type { TestStoreOptions } from './testStore';

/** Of several matches, presses the last, which is a sheet's where one is open. */
export async function pressTopControl(name: string | RegExp, role = 'button'): Promise<void> {
    const control = (await screen.findAllByRole(role, { name })).at(-1);
    if (control === undefined) {
        throw new Error(`No ${role} has the name ${name}`);
    }
    await act(async () => fireEvent.press(control));
}

export async function enterText(label: string, text: string): Promise<void> {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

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
