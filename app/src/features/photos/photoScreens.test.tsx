import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePhoto, MINIMAL_JPEG } from '../../../../dev/fakes/fakePhotoServices';
import { createDeferred } from '../../../../dev/testing/createDeferred';
import { buildGarment, buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { installVision } from '../../../../dev/testing/factories/wardrobeFactories';
import { fillField, pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp } from '../../../../dev/testing/screens/renderApp';
import {
    getGarments,
    getPhotos,
    openWardrobe,
} from '../../../../dev/testing/screens/wardrobeScreens';
import { createTestServices } from '../../../../dev/testing/testServices';
import { pickTargetChanged } from './photosSlice';

const CONSENTING = [buildProfile({ aiConsent: true, photoConsent: true })];

describe('capture', () => {
    it('suggests the care label after the first photo, and opens the editor with both', async () => {
        await openWardrobe();
        await pressLastControl('Add to wardrobe');
        await pressLastControl('Take photos');

        await pressLastControl(/^Take photo$/);
        expect(screen.getByText(/close-up of the care label/)).toBeOnTheScreen();
        await pressLastControl(/^Take photo$/);
        await pressLastControl('Done');

        expect(await screen.findByRole('radio', { name: 'Photo 2' })).toBeOnTheScreen();
    });

    it('adds an angle to the garment that is being edited', async () => {
        const garment = buildGarment();
        const app = await renderApp({ garments: [garment] });
        await app.openScreen('GarmentEditor', { garmentId: garment.id });

        await pressLastControl('Take photos');
        await pressLastControl(/^Take photo$/);
        await pressLastControl('Done');
        await pressLastControl('Save');

        expect(getPhotos(app)).toMatchObject([{ garmentId: garment.id }]);
    });

    it('explains a denied permission, and offers Settings and the library', async () => {
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
        const { services, openScreen } = await renderApp();
        services.camera.setIsPermitted(false);
        services.photoPicker.setPhotos([createFakePhoto(services.fileStorage)]);
        await openScreen('Camera', { targetScreen: 'GarmentEditor', maxCount: 5 });

        await pressLastControl('Open Settings');
        await pressLastControl('Choose from library');

        expect(openSettings).toHaveBeenCalled();
        expect(await screen.findByRole('radio', { name: 'Photo 1, cover' })).toBeOnTheScreen();
    });

    it('reopens the editor with a pick during which Android ended the app', async () => {
        const { store, services } = await renderApp();
        await act(async () => store.dispatch(pickTargetChanged({ screen: 'GarmentEditor' })));
        await store.persistState();
        await screen.unmountAsync();
        store.dispose();
        jest.spyOn(services.photoPicker, 'getPendingPhotos').mockResolvedValue([
            createFakePhoto(services.fileStorage),
        ]);

        await renderApp({ services });

        expect(await screen.findByRole('radio', { name: 'Photo 1, cover' })).toBeOnTheScreen();
    });
});

describe('bulk import', () => {
    it('names a photo that was left out while the others await review', async () => {
        const app = await renderApp();
        const { fileStorage, photoPicker } = app.services;
        photoPicker.setPhotos([
            createFakePhoto(fileStorage),
            createFakePhoto(fileStorage, MINIMAL_JPEG.slice(0, -2)),
        ]);
        await app.openScreen('Import');
        await pressLastControl('Choose from library');

        await pressLastControl('Import 2 photos');

        expect(await screen.findByText(/^1 photo was left out/)).toBeOnTheScreen();
        expect(screen.getByText('Review one by one')).toBeOnTheScreen();
    });

    it('shows the cost first, keeps the analysed pieces in one tap and queues the rest', async () => {
        const services = createTestServices();
        services.accountReader.setUsage({ lifetimeGarmentPhotosAnalysed: 48 });
        services.photoPicker.setPhotos(
            [1, 2, 3, 4].map(() => createFakePhoto(services.fileStorage)),
        );
        installVision(services);
        const app = await renderApp({ services, profiles: CONSENTING });
        await app.openScreen('Import');
        await pressLastControl('Choose from library');
        expect(screen.getByText(/^Uses 2 of the 2 photo analyses/)).toBeOnTheScreen();

        await pressLastControl('Import 4 photos');
        await screen.findByText(/^Tap a piece to change it/);
        await pressLastControl('Keep 2 ready pieces');
        await pressLastControl('Review one by one');
        await fillField('Name', 'jeans');
        await pressLastControl('Keep and continue');
        await fillField('Name', 'red dress');
        await pressLastControl(/^Keep$/);

        expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
        expect(getGarments(app).map(({ type }) => type)).toEqual([
            'sweater',
            'sweater',
            'jeans',
            'dress',
        ]);
    });
});

describe('reviewing a draft', () => {
    async function openImportedDraft(
        startLabel: string,
        options?: Parameters<typeof installVision>[1],
    ) {
        const app = await renderApp({ profiles: CONSENTING });
        installVision(app.services, options);
        await app.openScreen('Import', { sources: [createFakePhoto(app.services.fileStorage)] });
        await pressLastControl(startLabel);
        await pressLastControl('Review one by one');
        return app;
    }

    it('shows an analysis that arrives while the draft is open', async () => {
        const { promise, resolve } = createDeferred();
        await openImportedDraft('Import 1 photo', { beforeResponse: () => promise });
        expect(screen.getByText(/^Lapel fills this in/)).toBeOnTheScreen();

        await act(async () => resolve());

        expect(await screen.findByDisplayValue('Burgundy sweater')).toBeOnTheScreen();
    });

    it('keeps what the user typed when the analysis arrives', async () => {
        const { promise, resolve } = createDeferred();
        const app = await openImportedDraft('Import 1 photo', { beforeResponse: () => promise });
        await fillField('Name', 'red dress');
        await act(async () => resolve());
        await waitFor(() => expect(getPhotos(app)).toMatchObject([{ bgRemoved: true }]));

        await pressLastControl(/^Keep$/);

        expect(getGarments(app)).toMatchObject([{ name: 'red dress', type: 'dress' }]);
    });

    it('analyses on request a draft that was imported without analysis', async () => {
        await openImportedDraft('Import without analysis');

        await pressLastControl('Analyse');

        expect(await screen.findByDisplayValue('Burgundy sweater')).toBeOnTheScreen();
    });

    it('keeps a guessed type as an estimate, and out of the name', async () => {
        const app = await openImportedDraft('Import 1 photo', {
            analysis: {
                type: 'boots',
                typeCandidates: ['boots', 'loafers'],
                estimatedFields: ['type', 'material'],
            },
        });
        await screen.findByRole('checkbox', { name: 'Boots', checked: false });

        await pressLastControl(/^Keep$/);

        expect(getGarments(app)).toMatchObject([
            { name: 'Burgundy shoes', estimatedFields: ['type', 'material'] },
        ]);
    });

    it('drops the warning about a doubtful cut-out once the user shows it', async () => {
        await openImportedDraft('Import 1 photo', { isDoubtful: true });
        await screen.findByText(/The outline was unclear/);

        await pressLastControl('Remove background');

        expect(screen.queryByText(/The outline was unclear/)).toBeNull();
    });
});
