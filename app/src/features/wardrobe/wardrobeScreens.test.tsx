import { AppError } from '@lapel/domain/core/errors';
import { updateDocument } from '@lapel/domain/sync/change';
import {
    act,
    fireEvent,
    screen,
    waitFor,
    waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePhoto, MINIMAL_JPEG } from '../../../../dev/fakes/fakePhotoServices';
import { buildGarment, buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { buildWash } from '../../../../dev/testing/factories/laundryFactories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import type { TestStoreOptions } from '../../../../dev/testing/testStore';
import { buildPackingItem, buildTrip } from '../../../../dev/testing/factories/tripFactories';
import {
    buildUploadedGarment,
    installVision,
} from '../../../../dev/testing/factories/wardrobeFactories';
import { pickTargetChanged } from '../photos/photosSlice';
import { selectDocuments } from '../sync/syncSelectors';
import { commitChanges, syncNow } from '../sync/syncThunks';

const CONSENTING = [buildProfile({ aiConsent: true, photoConsent: true })];
const HIDDEN = { includeHiddenElements: true };

/** Of several matches, presses the last, which is a sheet's where one is open. */
async function pressTopControl(name: string | RegExp, role = 'button'): Promise<void> {
    const controls = await screen.findAllByRole(role, { name });
    await act(async () => fireEvent.press(controls.at(-1)!));
}

async function enterText(label: string, text: string): Promise<void> {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function openWardrobe(options: TestStoreOptions = {}): Promise<RenderedApp> {
    const app = await renderApp(options);
    await app.openScreen('Tabs', { screen: 'Wardrobe' });
    return app;
}

function openEditorWithPhotos(app: RenderedApp, photoCount = 1): Promise<void> {
    const sources = Array.from({ length: photoCount }, () =>
        createFakePhoto(app.services.fileStorage),
    );
    return app.openScreen('GarmentEditor', { sources });
}

function createDeferred() {
    let resolve = (): void => undefined;
    const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
    return { promise, resolve };
}

const getGarments = ({ store }: RenderedApp) => selectDocuments(store.getState(), 'garments');
const getPhotos = ({ store }: RenderedApp) => selectDocuments(store.getState(), 'garmentPhotos');

describe('the grid', () => {
    it('narrows to a search and a laundry state', async () => {
        await openWardrobe({
            garments: [
                buildGarment({ name: 'Écru knit', laundryState: 'dirty' }),
                buildGarment({ name: 'Ecru vest' }),
                buildGarment({ name: 'Oxford', laundryState: 'dirty' }),
            ],
        });

        await enterText('Search', 'ÉCRU');
        await pressTopControl('Filter and sort');
        await pressTopControl('Dirty', 'checkbox');
        await pressTopControl('Show 1 piece');

        expect(screen.getByRole('button', { name: 'Écru knit, Dirty' })).toBeOnTheScreen();
        expect(screen.queryByText(/Ecru vest|Oxford/)).toBeNull();
    });

    it('changes the state of only the pieces that are shown', async () => {
        const app = await openWardrobe({
            garments: [buildGarment({ type: 'jeans' }), buildGarment({ type: 'shirt' })],
        });
        await pressTopControl('Select pieces');
        await pressTopControl('Select all');

        await pressTopControl('Bottoms 1', 'checkbox');
        await pressTopControl('Mark as…');
        await pressTopControl('Dirty');

        expect(getGarments(app).map(({ laundryState }) => laundryState)).toEqual([
            'dirty',
            'clean',
        ]);
    });

    it('deletes a selection, and Undo brings it back', async () => {
        const app = await openWardrobe({ garments: [buildGarment({ name: 'Oxford' })] });
        await act(async () =>
            fireEvent(screen.getByRole('button', { name: 'Oxford' }), 'longPress'),
        );

        await pressTopControl('Delete');
        expect(getGarments(app)).toEqual([]);
        await pressTopControl('Undo');

        expect(screen.getByRole('button', { name: 'Oxford' })).toBeOnTheScreen();
    });

    it('re-renders one tile when one garment changes', async () => {
        const services = createTestServices();
        const TileImage = jest.spyOn(services, 'TileImage') as unknown as jest.Mock;
        const pieces = Array.from({ length: 6 }, () => buildUploadedGarment(services));
        const { store } = await openWardrobe({
            services,
            garments: pieces.map(({ garment }) => garment),
            garmentPhotos: pieces.map(({ photo }) => photo),
        });
        await waitFor(() => expect(screen.getAllByTestId(/^image:/, HIDDEN)).toHaveLength(6));
        const { garment, photo } = pieces[2]!;
        TileImage.mockClear();

        await act(async () => {
            store.dispatch(
                commitChanges([updateDocument('garments', garment.id, { name: 'New' })]),
            );
            await store.dispatch(syncNow());
        });

        expect(new Set(TileImage.mock.calls.map(([{ uri }]) => uri))).toEqual(
            new Set([services.fileStorage.getUri(`${photo.id}_thumbnail.jpeg`)]),
        );
    });

    it('draws the illustration of a garment whose photo is only on another phone', async () => {
        const services = createTestServices();
        const { garment, photo } = buildUploadedGarment(services, { name: 'Oxford' });
        const get = jest.spyOn(services.mediaStore, 'get');

        await openWardrobe({
            services,
            garments: [garment],
            garmentPhotos: [{ ...photo, remoteKey: null }],
        });

        expect(screen.getByRole('button', { name: 'Oxford' })).toBeOnTheScreen();
        expect(screen.queryByTestId(/^image:/, HIDDEN)).toBeNull();
        expect(get).not.toHaveBeenCalled();
    });

    it('shows a batch as one tile that opens to each piece', async () => {
        await openWardrobe();
        await pressTopControl('Add your first garment');
        await pressTopControl(/^Add basics batch/);
        await pressTopControl('Navy', 'checkbox');
        await pressTopControl('Increase: Number of pieces');
        await pressTopControl('Add 6 pieces');

        await pressTopControl('Navy socks, 6 of 6 clean');
        await pressTopControl('No. 2: Clean. Change');
        await pressTopControl('Dirty');
        await pressTopControl('Back');

        expect(screen.getByRole('button', { name: 'Navy socks, 5 of 6 clean' })).toBeOnTheScreen();
    });
});

describe('deleting a garment', () => {
    /** Deletes "Oxford", which shares a quick prompt, a suitcase and a wash with "Breton". */
    async function renderAfterDeletion() {
        const pieces = [buildGarment({ name: 'Oxford' }), buildGarment({ name: 'Breton' })];
        const { load, garments } = buildWash(pieces, TEST_NOW);
        const pinnedItemIds = pieces.map(({ id }) => id);
        const trip = buildTrip();
        const app = await renderApp({
            garments,
            laundryLoads: [load],
            quickPrompts: [{ id: 'p', createdAt: 1, deletedAt: null, text: 'Work', pinnedItemIds }],
            trips: [trip],
            packingItems: pinnedItemIds.map((id) =>
                buildPackingItem(trip.id, id, { packed: true }),
            ),
        });
        await app.openScreen('Garment', { garmentId: pieces[0]!.id });

        await pressTopControl('Delete piece');
        return { app, trip };
    }

    it('takes it out of its wash, and Done does not restore it', async () => {
        const { app } = await renderAfterDeletion();

        await app.openScreen('Tabs', { screen: 'Laundry', params: { tab: 'washing' } });
        expect(screen.queryByText('Oxford')).toBeNull();
        await pressTopControl(/^Done/);

        expect(getGarments(app)).toMatchObject([{ name: 'Breton', laundryState: 'clean' }]);
    });

    it('takes it out of its quick prompt', async () => {
        const { app } = await renderAfterDeletion();

        await app.openScreen('QuickPrompts');

        expect(screen.getByText('1 pinned piece')).toBeOnTheScreen();
    });

    it('takes it out of its suitcase', async () => {
        const { app, trip } = await renderAfterDeletion();

        await app.openScreen('Trip', { tripId: trip.id });

        expect(screen.getByText('Breton')).toBeOnTheScreen();
        expect(screen.queryByText('Oxford')).toBeNull();
    });
});

describe('the editor', () => {
    it('fills type, colour and material from the name, and reads a decimal comma', async () => {
        const app = await renderApp();
        await app.openScreen('GarmentEditor');

        await enterText('Name', 'navy wool blazer');
        await pressTopControl('Warmth, price and more');
        await enterText('Price', '49,90');
        await pressTopControl('Save');

        expect(getGarments(app)).toMatchObject([
            { type: 'blazer', colours: ['navy'], material: 'wool', price: 49.9 },
        ]);
    });

    it('asks for the type when the name has none, and shows the name literally', async () => {
        const name = '<b>{{count}}</b> $t(x)';
        const app = await openWardrobe();
        await app.openScreen('GarmentEditor');
        await enterText('Name', name);

        await pressTopControl('Save');
        await pressTopControl('Cardigan', 'radio');
        await pressTopControl('Save');

        expect(screen.getByText(`Added: ${name}`)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    });

    it('keeps the form and names the problem when the price is invalid', async () => {
        const app = await renderApp();
        await app.openScreen('GarmentEditor');
        await enterText('Name', 'jeans');
        await pressTopControl('Warmth, price and more');
        await enterText('Price', '4,9,0');

        await pressTopControl('Save');

        expect(screen.getByText('Enter a price such as 49.90.')).toBeOnTheScreen();
        expect(getGarments(app)).toEqual([]);
    });

    it('asks before it discards edits, and then schedules the deletion of their photos', async () => {
        const app = await renderApp();
        await openEditorWithPhotos(app);

        await pressTopControl('Back');
        await pressTopControl('Discard');

        expect(Object.values(app.store.getState().photos.images)).toMatchObject([
            { expiresAt: expect.any(Number) },
        ]);
    });

    it('saves the chosen cover and its transform', async () => {
        const app = await renderApp();
        await openEditorWithPhotos(app, 2);
        await enterText('Name', 'jeans');

        await pressTopControl('Photo 2', 'radio');
        await pressTopControl('Set cover');
        await pressTopControl('Adjust');
        await pressTopControl('Move up');
        await pressTopControl('Reset');
        await pressTopControl('Quarter turn');
        await pressTopControl('Zoom in');
        await pressTopControl('Done');
        await pressTopControl('Save');

        expect(getPhotos(app)[1]).toMatchObject({
            id: getGarments(app)[0]!.coverPhotoId,
            transform: { x: 0, y: 0, scale: 1.1, rotation: 90 },
        });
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
        await enterText('Name', 'Jeans');
        await pressTopControl('Save');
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
        await enterText('Name', 'Dad’s cardigan');

        await act(async () => resolve());

        expect(await screen.findByLabelText('Material, Wool, Estimated')).toBeOnTheScreen();
        expect(screen.getByLabelText('Type, Cardigan')).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dad’s cardigan');
    });

    it('adds only the cut-out to a garment that was saved before it answered', async () => {
        const { promise, resolve } = createDeferred();
        const { app } = await openAnalysedEditor({ beforeResponse: () => promise });
        await enterText('Name', 'jeans');
        await pressTopControl('Save');

        await act(async () => resolve());

        await waitFor(() => expect(getPhotos(app)).toMatchObject([{ bgRemoved: true }]));
        expect(getGarments(app)).toMatchObject([{ type: 'jeans', material: null }]);
    });

    it('offers the likeliest types when it is not sure', async () => {
        await openAnalysedEditor({
            analysis: { typeCandidates: ['sweater', 'cardigan', 'hoodie'] },
        });

        await pressTopControl('Hoodie', 'checkbox');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Burgundy hoodie');
    });

    it('keeps the original on display when the cut-out is doubtful', async () => {
        const { app } = await openAnalysedEditor({ isDoubtful: true });
        expect(await screen.findByText(/The outline was unclear/)).toBeOnTheScreen();

        await pressTopControl('Save');

        expect(getPhotos(app)).toMatchObject([
            { bgRemoved: false, bgRemovedKey: expect.any(String) },
        ]);
    });

    it('is counted once when it is tried again after a timeout', async () => {
        const beforeResponse = jest.fn().mockRejectedValueOnce(new AppError('timeout', 'slow'));
        const { vision } = await openAnalysedEditor({ beforeResponse });

        await pressTopControl('Try again');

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

        await pressTopControl('Analyse');
        expect(app.navigation.getCurrentRoute()?.name).toBe('Paywall');
        await act(async () => app.navigation.goBack());
        await enterText('Name', 'jeans');
        await pressTopControl('Save');

        expect(getPhotos(app)).toHaveLength(3);
        expect(vision.getCountedPhotoCount()).toBe(0);
    });
});

describe('capture', () => {
    it('suggests the care label after the first photo, and opens the editor with both', async () => {
        await openWardrobe();
        await pressTopControl('Add to wardrobe');
        await pressTopControl('Take photos');

        await pressTopControl(/^Take photo$/);
        expect(screen.getByText(/close-up of the care label/)).toBeOnTheScreen();
        await pressTopControl(/^Take photo$/);
        await pressTopControl('Done');

        expect(await screen.findByRole('radio', { name: 'Photo 2' })).toBeOnTheScreen();
    });

    it('adds an angle to the garment that is being edited', async () => {
        const garment = buildGarment();
        const app = await renderApp({ garments: [garment] });
        await app.openScreen('GarmentEditor', { garmentId: garment.id });

        await pressTopControl('Take photos');
        await pressTopControl(/^Take photo$/);
        await pressTopControl('Done');
        await pressTopControl('Save');

        expect(getPhotos(app)).toMatchObject([{ garmentId: garment.id }]);
    });

    it('explains a denied permission, and offers Settings and the library', async () => {
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
        const { services, openScreen } = await renderApp();
        services.camera.setIsPermitted(false);
        services.photoPicker.setPhotos([createFakePhoto(services.fileStorage)]);
        await openScreen('Camera', { targetScreen: 'GarmentEditor', maxCount: 5 });

        await pressTopControl('Open Settings');
        await pressTopControl('Choose from library');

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
        await pressTopControl('Choose from library');

        await pressTopControl('Import 2 photos');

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
        await pressTopControl('Choose from library');
        expect(screen.getByText(/^Uses 2 of the 2 photo analyses/)).toBeOnTheScreen();

        await pressTopControl('Import 4 photos');
        await screen.findByText(/^Tap a piece to change it/);
        await pressTopControl('Keep 2 ready pieces');
        await pressTopControl('Review one by one');
        await enterText('Name', 'jeans');
        await pressTopControl('Keep and continue');
        await enterText('Name', 'red dress');
        await pressTopControl(/^Keep$/);

        expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
        expect(getGarments(app).map(({ type }) => type)).toEqual([
            'sweater',
            'sweater',
            'jeans',
            'dress',
        ]);
    });
});
