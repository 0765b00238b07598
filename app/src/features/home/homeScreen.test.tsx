import { DAY_MS } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import { deleteDocument, updateDocument } from '@lapel/domain/sync/change';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { buildSmallWardrobe } from '../../../../dev/testing/factories/outfitFactories';
import { buildPackingItem, buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { buildForecast } from '../../../../dev/testing/factories/weatherFactories';
import { pressLastControl } from '../../../../dev/testing/screens/controls';
import {
    listItemIds,
    listRequests,
    markDirty,
    requestOutfits,
    submitRequest,
    waitForResult,
} from '../../../../dev/testing/screens/outfitRequests';
import type { RenderedApp } from '../../../../dev/testing/screens/renderApp';
import { renderStylistApp } from '../../../../dev/testing/screens/renderStylistApp';
import { TEST_NOW } from '../../../../dev/testing/testServices';
import type { Suggestion } from '../outfits/suggestion';
import { commitChanges } from '../sync/syncThunks';

function getDailyOutfit({ store }: RenderedApp) {
    return (store.getState().outfits.daily!.result as Suggestion).outfits[0]!;
}

describe('Home', () => {
    it('asks for a first garment while the wardrobe is empty', async () => {
        await renderStylistApp({ garments: [] });

        expect(screen.getByRole('button', { name: 'Add your first garment' })).toBeOnTheScreen();
    });

    it('chooses no outfit for today without AI consent', async () => {
        const app = await renderStylistApp({ profile: { aiConsent: false } });

        expect(screen.getByText('Your stylist is switched off')).toBeOnTheScreen();
        expect(app.store.getState().outfits.daily).toBeNull();
    });

    it('keeps a request that lacks AI consent in its field, unsent', async () => {
        const app = await renderStylistApp({ profile: { aiConsent: false } });

        await submitRequest('work');
        expect(app.navigation.getCurrentRoute()?.name).toBe('Consent');
        await act(async () => app.navigation.goBack());

        expect(screen.getByDisplayValue('work')).toBeOnTheScreen();
        expect(listRequests(app)).toEqual([]);
    });

    it('shows Today’s outfit without a request, even at the limit', async () => {
        const app = await renderStylistApp({ usedRequestCount: 3 });

        await pressLastControl('Why this?');

        expect(await screen.findByText(getDailyOutfit(app).reasons[0]!.text)).toBeOnTheScreen();
        expect(listRequests(app)).toEqual([]);
    });

    it('keeps Today’s outfit across a restart and chooses a new one the next day', async () => {
        const app = await renderStylistApp();
        await screen.findByText('Why this?');
        const { id } = getDailyOutfit(app);
        await app.store.persistState();
        await screen.unmountAsync();
        const restartedApp = await renderStylistApp({ services: app.services });
        expect(getDailyOutfit(restartedApp).id).toBe(id);
        await screen.unmountAsync();

        app.services.clock.setNow(TEST_NOW + DAY_MS);
        const nextDayApp = await renderStylistApp({ services: app.services });

        await waitFor(() => expect(getDailyOutfit(nextDayApp).id).not.toBe(id));
    });

    it('replaces Today’s outfit when one of its pieces gets dirty', async () => {
        const app = await renderStylistApp();
        await screen.findByText('Why this?');
        const dirtyId = getDailyOutfit(app).itemIds[0]!;

        await markDirty(app, dirtyId);

        await waitFor(() => expect(getDailyOutfit(app).itemIds).not.toContain(dirtyId));
    });

    it('chooses Today’s outfit again once yesterday’s only coat is put back', async () => {
        const coat = buildGarment({ type: 'coat', colours: ['camel'], laundryState: 'worn' });
        const app = await renderStylistApp({
            garments: [...Object.values(buildSmallWardrobe()), coat],
            forecast: buildForecast({ fetchedAt: TEST_NOW }, () => ({ tempC: 2 })),
        });
        await screen.findByText('Why this?');

        const change = updateDocument('garments', coat.id, { laundryState: 'clean' });
        await act(async () => app.store.dispatch(commitChanges([change])));

        await waitFor(() => expect(getDailyOutfit(app).itemIds).toContain(coat.id));
    });

    it('says what the wardrobe lacks for Today’s outfit', async () => {
        const app = await renderStylistApp({
            forecast: buildForecast({ fetchedAt: TEST_NOW }, () => ({ tempC: -5 })),
        });
        await screen.findByText('Why this?');

        expect(screen.getByText(getDailyOutfit(app).gaps[0]!.text)).toBeOnTheScreen();
    });

    it('offers no second daily outfit after the first is dismissed', async () => {
        await renderStylistApp();
        await pressLastControl('Why this?');

        await pressLastControl('Not for me');
        await pressLastControl('Just not for me');
        await pressLastControl('Back');

        expect(await screen.findByText(/A new outfit arrives tomorrow/)).toBeOnTheScreen();
    });

    it('shows the latest suggestion, and then what is being worn', async () => {
        await renderStylistApp();
        await requestOutfits('work');
        await pressLastControl('Back');
        expect(screen.getByText('Latest suggestion')).toBeOnTheScreen();

        await pressLastControl('Wear');

        expect(screen.getByText('Wearing today')).toBeOnTheScreen();
    });

    it('shows Today’s outfit once a piece of the latest suggestion is deleted', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        await pressLastControl('Back');

        const change = deleteDocument('garments', listItemIds(app)[0]![0]!, TEST_NOW);
        await act(async () => app.store.dispatch(commitChanges([change])));

        expect(await screen.findByText('Today’s outfit')).toBeOnTheScreen();
    });

    it('points to the keyboard’s dictation key', async () => {
        await renderStylistApp();

        await pressLastControl('Dictate a request');

        expect(screen.getByText(/microphone key on your keyboard/)).toBeOnTheScreen();
    });

    it('refuses a request of over 1,000 characters', async () => {
        const app = await renderStylistApp();

        await submitRequest('a'.repeat(1001));

        expect(screen.getByText('Keep your request to 1000 characters.')).toBeOnTheScreen();
        expect(listRequests(app)).toEqual([]);
    });

    it('names the request of the latest suggestion', async () => {
        await renderStylistApp();
        await requestOutfits('client meeting');

        await pressLastControl('Back');

        expect(screen.getByText('Client meeting')).toBeOnTheScreen();
    });
});

describe('Home, before a trip', () => {
    const trip = buildTrip();
    const jeans = buildGarment({ type: 'jeans', colours: ['denim'], wearsPerWash: 5 });
    const shoes = buildGarment({ type: 'sneakers', colours: ['white'], wearsPerWash: null });
    const buildShirt = () => buildGarment({ type: 'shirt', colours: ['white'], wearsPerWash: 1 });

    async function renderPackedTrip(packedGarments: Garment[], otherGarments: Garment[]) {
        const app = await renderStylistApp({
            garments: [...packedGarments, ...otherGarments],
            trips: [trip],
            packingItems: packedGarments.map(({ id }) =>
                buildPackingItem(trip.id, id, { packed: true }),
            ),
        });
        await screen.findByText('Why this?');
        return app;
    }

    it('leaves out of Today’s outfit the packed pieces that one wear makes dirty', async () => {
        const unpackedTop = buildGarment({ type: 'sportsTop', colours: ['orange'] });

        const app = await renderPackedTrip([buildShirt(), jeans, shoes], [unpackedTop]);

        expect(new Set(getDailyOutfit(app).itemIds)).toEqual(
            new Set([unpackedTop.id, jeans.id, shoes.id]),
        );
    });

    it('uses a packed shirt when no other top is clean', async () => {
        const shirt = buildShirt();

        const app = await renderPackedTrip([shirt], [jeans, shoes]);

        expect(getDailyOutfit(app).itemIds).toContain(shirt.id);
    });
});

describe('Home, the day after a request', () => {
    async function renderNextDay(text: string): Promise<RenderedApp> {
        const { store, services } = await renderStylistApp();
        await requestOutfits(text);
        await store.persistState();
        await screen.unmountAsync();
        services.clock.setNow(TEST_NOW + DAY_MS);
        return renderStylistApp({ services });
    }

    it('shows the suggestion that was asked for this day', async () => {
        await renderNextDay('work tomorrow');

        expect(screen.getByText('Work tomorrow')).toBeOnTheScreen();
    });

    it('shows Today’s outfit in place of a suggestion for the day before', async () => {
        await renderNextDay('work today');

        expect(await screen.findByText('Today’s outfit')).toBeOnTheScreen();
    });

    it('shows Today’s outfit once a piece of the suggestion is dirty', async () => {
        const app = await renderNextDay('work tomorrow');

        await markDirty(app, listItemIds(app)[0]![0]!);

        expect(await screen.findByText('Today’s outfit')).toBeOnTheScreen();
    });

    it('regenerates yesterday’s "tomorrow" for today', async () => {
        const app = await renderNextDay('work tomorrow');
        await pressLastControl('Why this?');

        await pressLastControl('New ideas');
        await waitForResult();

        expect(listRequests(app)[1]?.input).toMatchObject({ request: { dayOffset: 0 } });
    });
});
