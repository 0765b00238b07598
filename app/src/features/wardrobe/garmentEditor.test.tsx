import { AppError } from '@lapel/domain/core/errors';
import { IDENTITY_TRANSFORM } from '@lapel/domain/photos/garmentPhoto';
import { act, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import { createFakePhoto, MINIMAL_JPEG } from '../../../../dev/fakes/fakePhotoServices';
import { createDeferred } from '../../../../dev/testing/createDeferred';
import { buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { installVision } from '../../../../dev/testing/factories/wardrobeFactories';
import { fillField, pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp, type RenderedApp } from '../../../../dev/testing/screens/renderApp';
import {
    getGarments,
    getPhotos,
    openWardrobe,
} from '../../../../dev/testing/screens/wardrobeScreens';
import { createTestServices } from '../../../../dev/testing/testServices';

const CONSENTING = [buildProfile({ aiConsent: true, photoConsent: true })];

function openEditorWithPhotos(app: RenderedApp, photoCount = 1): Promise<void> {
    const sources = Array.from({ length: photoCount }, () =>
        createFakePhoto(app.services.fileStorage),
    );
    return app.openScreen('GarmentEditor', { sources });
}

describe('the editor', () => {
    it('fills type, colour and material from the name, and reads a decimal comma', async () => {
        const app = await renderApp();
        await app.openScreen('GarmentEditor');

        await fillField('Name', 'navy wool blazer');
        await pressLastControl('Warmth, price and more');
        await fillField('Price', '49,90');
        await pressLastControl('Save');

        expect(getGarments(app)).toMatchObject([
            { type: 'blazer', colours: ['navy'], material: 'wool', price: 49.9 },
        ]);
    });

    it('asks for the type when the name has none, and shows the name literally', async () => {
        const name = '<b>{{count}}</b> $t(x)';
        const app = await openWardrobe();
        await app.openScreen('GarmentEditor');
        await fillField('Name', name);

        await pressLastControl('Save');
        await pressLastControl('Cardigan', 'radio');
        await pressLastControl('Save');

        expect(screen.getByText(`Added: ${name}`)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    });

    it('keeps the form and names the problem when the price is invalid', async () => {
        const app = await renderApp();
        await app.openScreen('GarmentEditor');
        await fillField('Name', 'jeans');
        await pressLastControl('Warmth, price and more');
        await fillField('Price', '4,9,0');

        await pressLastControl('Save');

        expect(screen.getByText('Enter a price such as 49.90.')).toBeOnTheScreen();
        expect(getGarments(app)).toEqual([]);
    });

    it('offers the care symbols as checkboxes, since several apply', async () => {
        const app = await renderApp();
        await app.openScreen('GarmentEditor');
        await pressLastControl('Care, Add');

        await pressLastControl('Hand wash', 'checkbox');
        await pressLastControl('Dry flat', 'checkbox');

        expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    });

    it('asks before it discards edits, and then schedules the deletion of their photos', async () => {
        const app = await renderApp();
        await openEditorWithPhotos(app);

        await pressLastControl('Back');
        await pressLastControl('Discard');

        expect(Object.values(app.store.getState().photos.images)).toMatchObject([
            { expiresAt: expect.any(Number) },
        ]);
    });

    it('saves the chosen cover and its transform', async () => {
        const app = await renderApp();
        await openEditorWithPhotos(app, 2);
        await fillField('Name', 'jeans');

        await pressLastControl('Photo 2', 'radio');
        await pressLastControl('Set cover');
        await pressLastControl('Adjust');
        await pressLastControl('Move up');
        await pressLastControl('Reset');
        await pressLastControl('Quarter turn');
        await pressLastControl('Zoom in');
        await pressLastControl('Done');
        await pressLastControl('Save');

        expect(getPhotos(app)[1]).toMatchObject({
            id: getGarments(app)[0]!.coverPhotoId,
            transform: { x: 0, y: 0, scale: 1.1, rotation: 90 },
        });
    });

    it('stores no transform for a landscape photo whose adjuster was only opened', async () => {
        const app = await renderApp();
        const { fileStorage, imageEncoder } = app.services;
        jest.spyOn(imageEncoder, 'encodeImage').mockImplementation(async () => ({
            ...createFakePhoto(fileStorage),
            width: 400,
            height: 225,
        }));
        await openEditorWithPhotos(app);
        await fillField('Name', 'sandals');

        await pressLastControl('Adjust');
        await pressLastControl('Done');
        await pressLastControl('Save');

        expect(getPhotos(app)).toMatchObject([{ transform: IDENTITY_TRANSFORM }]);
    });

    it('names the cause when a file is truncated, and analyses nothing', async () => {
        const app = await renderApp({ profiles: CONSENTING });
        const vision = installVision(app.services);
        const sources = [createFakePhoto(app.services.fileStorage, MINIMAL_JPEG.slice(0, -2))];

        await app.openScreen('GarmentEditor', { sources });

        expect(await screen.findByText(/file is incomplete/)).toBeOnTheScreen();
        expect(vision.getCountedPhotoCount()).toBe(0);
    });

    it('marks a failed upload as pending until a retry succeeds', async () => {
        const app = await openWardrobe({ profiles: [buildProfile({ photoConsent: true })] });
        app.services.mediaStore.setIsFailing(true);
        await openEditorWithPhotos(app);
        await fillField('Name', 'Jeans');
        await pressLastControl('Save');
        expect(screen.getByRole('button', { name: 'Jeans, Waiting to upload' })).toBeOnTheScreen();

        app.services.mediaStore.setIsFailing(false);

        await waitForElementToBeRemoved(() => screen.queryByLabelText(/Waiting to upload/));
    });
});

describe('analysis', () => {
    async function openAnalysedEditor(options?: Parameters<typeof installVision>[1]) {
        const app = await renderApp({ profiles: CONSENTING });
        const vision = installVision(app.services, options);
        await openEditorWithPhotos(app);
        return { app, vision };
    }

    it('keeps what the user typed while it ran, and marks its estimates', async () => {
        const { promise, resolve } = createDeferred();
        await openAnalysedEditor({ beforeResponse: () => promise });
        await fillField('Name', 'Dad’s cardigan');

        await act(async () => resolve());

        expect(await screen.findByLabelText('Material, Wool, Estimated')).toBeOnTheScreen();
        expect(screen.getByLabelText('Type, Cardigan')).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dad’s cardigan');
    });

    it('adds only the cut-out to a garment that was saved before it answered', async () => {
        const { promise, resolve } = createDeferred();
        const { app } = await openAnalysedEditor({ beforeResponse: () => promise });
        await fillField('Name', 'jeans');
        await pressLastControl('Save');

        await act(async () => resolve());

        await waitFor(() => expect(getPhotos(app)).toMatchObject([{ bgRemoved: true }]));
        expect(getGarments(app)).toMatchObject([{ type: 'jeans', material: null }]);
    });

    it('offers the likeliest types when it is not sure', async () => {
        await openAnalysedEditor({
            analysis: { typeCandidates: ['sweater', 'cardigan', 'hoodie'] },
        });

        await pressLastControl('Hoodie', 'checkbox');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Burgundy hoodie');
    });

    it('names no guessed type until the user picks one', async () => {
        await openAnalysedEditor({
            analysis: {
                type: 'boots',
                typeCandidates: ['boots', 'loafers'],
                estimatedFields: ['type', 'material'],
            },
        });
        expect(await screen.findByDisplayValue('Burgundy shoes')).toBeOnTheScreen();

        await pressLastControl('Boots', 'checkbox');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Burgundy boots');
    });

    it('says that it needs a connection when offline', async () => {
        const app = await renderApp({ profiles: CONSENTING });
        await act(async () => app.services.connectivity.setIsOnline(false));

        await openEditorWithPhotos(app);

        expect(await screen.findByText(/analyse it when you reconnect/)).toBeOnTheScreen();
    });

    it('keeps the original on display when the cut-out is doubtful', async () => {
        const { app } = await openAnalysedEditor({ isDoubtful: true });
        expect(await screen.findByText(/The outline was unclear/)).toBeOnTheScreen();

        await pressLastControl('Save');

        expect(getPhotos(app)).toMatchObject([
            { bgRemoved: false, bgRemovedKey: expect.any(String) },
        ]);
    });

    it('is counted once when it is tried again after a timeout', async () => {
        const beforeResponse = jest.fn().mockRejectedValueOnce(new AppError('timeout', 'slow'));
        const { vision } = await openAnalysedEditor({ beforeResponse });

        await pressLastControl('Try again');

        expect(await screen.findByText('Filled in from your photos.')).toBeOnTheScreen();
        expect(vision.getCountedPhotoCount()).toBe(1);
    });

    it('refuses three angles with one analysis left, and still saves by hand', async () => {
        const services = createTestServices();
        services.accountReader.setUsage({ lifetimeGarmentPhotosAnalysed: 49 });
        const vision = installVision(services);
        const app = await renderApp({ services, profiles: CONSENTING });
        await openEditorWithPhotos(app, 3);
        expect(await screen.findByText(/your plan has 1 left/)).toBeOnTheScreen();

        await pressLastControl('Analyse');
        expect(app.navigation.getCurrentRoute()?.name).toBe('Paywall');
        await act(async () => app.navigation.goBack());
        await fillField('Name', 'jeans');
        await pressLastControl('Save');

        expect(getPhotos(app)).toHaveLength(3);
        expect(vision.getCountedPhotoCount()).toBe(0);
    });
});
