import { updateDocument } from '@lapel/domain/sync/change';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { buildWash } from '../../../../dev/testing/factories/laundryFactories';
import { buildPackingItem, buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { buildUploadedGarment } from '../../../../dev/testing/factories/wardrobeFactories';
import { fillField, pressLastControl } from '../../../../dev/testing/screens/controls';
import { renderApp } from '../../../../dev/testing/screens/renderApp';
import { getGarments, openWardrobe } from '../../../../dev/testing/screens/wardrobeScreens';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { commitChanges, syncNow } from '../sync/syncThunks';

const HIDDEN = { includeHiddenElements: true };

describe('the grid', () => {
    it('narrows to a search and a laundry state', async () => {
        await openWardrobe({
            garments: [
                buildGarment({ name: 'Écru knit', laundryState: 'dirty' }),
                buildGarment({ name: 'Ecru vest' }),
                buildGarment({ name: 'Oxford', laundryState: 'dirty' }),
            ],
        });

        await fillField('Search', 'ÉCRU');
        await pressLastControl('Filter and sort');
        await pressLastControl('Dirty', 'checkbox');
        await pressLastControl('Show 1 piece');

        expect(screen.getByRole('button', { name: 'Écru knit, Dirty' })).toBeOnTheScreen();
        expect(screen.queryByText(/Ecru vest|Oxford/)).toBeNull();
    });

    it('changes the state of only the pieces that are shown', async () => {
        const app = await openWardrobe({
            garments: [buildGarment({ type: 'jeans' }), buildGarment({ type: 'shirt' })],
        });
        await pressLastControl('Select pieces');
        await pressLastControl('Select all');

        await pressLastControl('Bottoms 1', 'checkbox');
        await pressLastControl('Mark as…');
        await pressLastControl('Dirty');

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

        await pressLastControl('Delete');
        expect(getGarments(app)).toEqual([]);
        await pressLastControl('Undo');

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
        await pressLastControl('Add your first garment');
        await pressLastControl(/^Add basics batch/);
        await pressLastControl('Navy', 'checkbox');
        await pressLastControl('Increase: Number of pieces');
        await pressLastControl('Add 6 pieces');

        await pressLastControl('Navy socks, 6 of 6 clean');
        await pressLastControl('No. 2: Clean. Change');
        await pressLastControl('Dirty');
        await pressLastControl('Back');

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

        await pressLastControl('Delete piece');
        return { app, trip };
    }

    it('takes it out of its wash, and Done does not restore it', async () => {
        const { app } = await renderAfterDeletion();

        await app.openScreen('Tabs', { screen: 'Laundry', params: { tab: 'washing' } });
        expect(screen.queryByText('Oxford')).toBeNull();
        await pressLastControl(/^Done/);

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
