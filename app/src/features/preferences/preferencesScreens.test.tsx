import { AppError } from '@lapel/domain/core/errors';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import {
    buildGarment,
    buildOutfit,
    buildProfile,
} from '../../../../dev/testing/factories/coreFactories';
import { buildUploadedGarment } from '../../../../dev/testing/factories/wardrobeFactories';
import { pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { downloadImage } from '../photos/transferThunks';
import { selectProfile } from '../sync/syncSelectors';

describe('preferences', () => {
    it('switches the language at once', async () => {
        const { openScreen } = await renderApp();
        await openScreen('Preferences');

        await pressLastControl(/Language/);
        await userEvent.press(screen.getByRole('checkbox', { name: 'Italiano' }));

        expect(screen.getByRole('heading', { name: 'Preferenze' })).toBeOnTheScreen();
    });

    it('withdraws one consent and keeps the other', async () => {
        const profiles = [buildProfile({ aiConsent: true, photoConsent: true })];
        const { store, openScreen } = await renderApp({ profiles });
        await openScreen('Preferences');

        await act(async () =>
            fireEvent(screen.getByLabelText('Photo services'), 'valueChange', false),
        );

        expect(selectProfile(store.getState())).toMatchObject({
            aiConsent: true,
            photoConsent: false,
        });
    });
});

describe('consent explanation', () => {
    it('allows only the consent that was asked for, then returns', async () => {
        const { store, navigation, openScreen } = await renderApp();
        await openScreen('Consent', { consents: ['aiConsent'] });

        await pressLastControl('Allow');

        expect(navigation.getCurrentRoute()?.name).toBe('Home');
        expect(selectProfile(store.getState())).toMatchObject({
            aiConsent: true,
            photoConsent: false,
        });
    });
});

describe('export', () => {
    /** A garment whose photo is on the server only. */
    async function renderWithServerPhoto() {
        const services = createTestServices();
        const { garment, photo } = buildUploadedGarment(services, { coverPhotoId: null });
        const app = await renderApp({ services, garments: [garment], garmentPhotos: [photo] });
        await app.openScreen('Preferences');
        const { base64 } = services.mediaStore.mediaByKey.get(photo.id)!;
        return { ...app, photo, photoBytes: new Uint8Array(Buffer.from(base64, 'base64')) };
    }

    async function readSharedArchive({ services }: RenderedApp) {
        const { sharedFiles } = services.fileSharer;
        await waitFor(() => expect(sharedFiles.size).toBe(1));
        const { 'data.json': json, ...photos } = unzipSync(
            sharedFiles.get('lapel-2027-01-12.zip')!,
        );
        return { data: JSON.parse(strFromU8(json!)), photos };
    }

    it('shares the user’s records as JSON', async () => {
        const garment = buildGarment({ name: 'Écru "linen" shirt' });
        const app = await renderApp({ garments: [garment] });
        await app.openScreen('Preferences');

        await pressLastControl(/Export my data/);

        expect((await readSharedArchive(app)).data).toMatchObject({
            account: { email: 'owner@example.com', plan: 'free' },
            garments: [garment],
        });
    });

    it('includes styling notes that this phone has never shown', async () => {
        const outfit = buildOutfit([]);
        const app = await renderApp({ outfits: [outfit] });
        app.services.accountReader.setStylingNote(outfit.id, 'Roll the sleeves.');
        await app.openScreen('Preferences');

        await pressLastControl(/Export my data/);

        const { data } = await readSharedArchive(app);
        expect(data.stylingNotes).toEqual({ [outfit.id]: 'Roll the sleeves.' });
    });

    it('downloads a photo that is only on the server', async () => {
        const { photo, photoBytes, ...app } = await renderWithServerPhoto();

        await pressLastControl(/Export my data/);

        const { photos } = await readSharedArchive(app);
        expect(photos).toEqual({ [`photos/${photo.id}.jpeg`]: photoBytes });
    });

    it('includes the photos on this phone while it is offline', async () => {
        const { photo, photoBytes, ...app } = await renderWithServerPhoto();
        await act(() => app.store.dispatch(downloadImage(photo.id, photo.id)));
        await act(async () => app.services.connectivity.setIsOnline(false));

        await pressLastControl(/Export my data/);

        const { photos } = await readSharedArchive(app);
        expect(photos).toEqual({ [`photos/${photo.id}.jpeg`]: photoBytes });
    });

    it('says how many photos are missing before it shares, and lists them', async () => {
        const { photo, ...app } = await renderWithServerPhoto();
        app.services.mediaStore.setIsFailing(true);
        await pressLastControl(/Export my data/);
        await screen.findByText(/^1 photo is missing/);
        expect(app.services.fileSharer.sharedFiles.size).toBe(0);

        await pressLastControl('Save or share');

        expect((await readSharedArchive(app)).data.missingImageKeys).toEqual([photo.id]);
    });

    it('says that the storage is full, and succeeds on a retry', async () => {
        const app = await renderWithServerPhoto();
        jest.spyOn(app.services.fileSharer, 'createZipFile').mockReturnValueOnce({
            append() {
                throw new AppError('storageFailed', 'No space left');
            },
            share: jest.fn(),
        });
        await pressLastControl(/Export my data/);
        await screen.findByText(/Free up some storage/);

        await pressLastControl('Try again');

        expect((await readSharedArchive(app)).data.missingImageKeys).toEqual([]);
    });

    it('shares nothing once the sheet is closed', async () => {
        const { services } = await renderWithServerPhoto();
        let finishDownload = (_url: string): void => undefined;
        jest.spyOn(services.mediaStore, 'get').mockReturnValue(
            new Promise((resolve) => (finishDownload = resolve)),
        );
        await pressLastControl(/Export my data/);

        await pressLastControl('Close');
        await act(async () => finishDownload('data:image/jpeg;base64,AAAA'));

        expect(services.fileSharer.sharedFiles.size).toBe(0);
    });
});
