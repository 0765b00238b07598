import { suggestOutfitsContract } from '@lapel/domain/contracts/outfits';
import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';
import { DAY_MS } from '@lapel/domain/core/dates';
import { AppError } from '@lapel/domain/core/errors';
import { getCurrentUsage } from '@lapel/domain/plans/usage';
import { updateDocument } from '@lapel/domain/sync/change';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildGarment, buildOutfit } from '../../../../dev/testing/factories/coreFactories';
import {
    buildQuickPrompt,
    buildSmallWardrobe,
} from '../../../../dev/testing/factories/outfitFactories';
import type { RenderedApp } from '../../../../dev/testing/renderApp';
import { renderStylistApp } from '../../../../dev/testing/renderStylistApp';
import { TEST_NOW } from '../../../../dev/testing/testServices';
import { TEST_TIME_ZONE } from '../../../../dev/testing/testTimeZone';
import { buildPackingItem, buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { buildForecast } from '../../../../dev/testing/factories/weatherFactories';
import { usageReceived } from '../../store/sendCall';
import { refreshAccount } from '../subscription/subscriptionThunks';
import { selectDocument, selectDocuments } from '../sync/syncSelectors';
import { commitChanges } from '../sync/syncThunks';
import { MAX_SUGGESTION_COUNT, suggestionReceived } from './outfitsSlice';
import type { Suggestion } from './suggestion';

async function pressButton(name: string | RegExp): Promise<void> {
    await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function submitRequest(text: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText('What are you dressing for?'), text);
    await pressButton('Suggest outfits');
}

async function waitForResult(): Promise<void> {
    await screen.findByRole('button', { name: 'Not for me' });
}

async function requestOutfits(text: string): Promise<void> {
    await submitRequest(text);
    await waitForResult();
}

function listRequests({ services }: RenderedApp) {
    return services.callableClient.calls.filter(({ name }) => name === 'suggestOutfits');
}

function getLatestSuggestion({ store }: RenderedApp): Suggestion {
    return store.getState().outfits.suggestions[0]!;
}

function getDailyOutfit({ store }: RenderedApp) {
    return (store.getState().outfits.daily!.result as Suggestion).outfits[0]!;
}

function listItemIds(app: RenderedApp): string[][] {
    return getLatestSuggestion(app).outfits.map(({ itemIds }) => itemIds);
}

function getShownGarment(app: RenderedApp, category: string) {
    return listItemIds(app)[0]!
        .map((id) => selectDocument(app.store.getState(), 'garments', id)!)
        .find((garment) => garment.category === category)!;
}

async function markDirty({ store }: RenderedApp, id: string): Promise<void> {
    await act(async () =>
        store.dispatch(commitChanges([updateDocument('garments', id, { laundryState: 'dirty' })])),
    );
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

        await pressButton('Why this?');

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
        await pressButton('Why this?');

        await pressButton('Not for me');
        await pressButton('Just not for me');
        await pressButton('Back');

        expect(await screen.findByText(/A new outfit arrives tomorrow/)).toBeOnTheScreen();
    });

    it('shows the latest suggestion, and then what is being worn', async () => {
        await renderStylistApp();
        await requestOutfits('work');
        await pressButton('Back');
        expect(screen.getByText('Latest suggestion')).toBeOnTheScreen();

        await pressButton('Wear');

        expect(screen.getByText('Wearing today')).toBeOnTheScreen();
    });

    it('points to the keyboard’s dictation key', async () => {
        await renderStylistApp();

        await pressButton('Dictate a request');

        expect(screen.getByText(/microphone key on your keyboard/)).toBeOnTheScreen();
    });

    it('refuses a request of over 1,000 characters', async () => {
        const app = await renderStylistApp();

        await submitRequest('a'.repeat(1001));

        expect(screen.getByText('Keep your request to 1000 characters.')).toBeOnTheScreen();
        expect(listRequests(app)).toEqual([]);
    });
});

describe('a request', () => {
    it('shows what was understood, the reasons and the requests left', async () => {
        const app = await renderStylistApp();

        await requestOutfits('dinner out tonight, no heels');

        for (const text of ['Dinner', 'Tonight', 'No heels', '2 left today']) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
        expect(
            screen.getByText(getLatestSuggestion(app).outfits[0]!.reasons[0]!.text),
        ).toBeOnTheScreen();
        expect(listItemIds(app).flat()).not.toContain('heels');
    });

    it('dresses for the requested day’s forecast', async () => {
        const forecast = buildForecast({ fetchedAt: TEST_NOW }, (hourIndex) => ({
            tempC: hourIndex < 24 ? 25 : 8,
        }));
        await renderStylistApp({ forecast });

        await requestOutfits('dinner tomorrow');

        expect(screen.getByText('Tomorrow · 8°')).toBeOnTheScreen();
    });

    it('calls a meal in the afternoon lunch', async () => {
        await renderStylistApp();

        await requestOutfits('lunch with my parents');

        expect(screen.getByText('Lunch')).toBeOnTheScreen();
    });

    it('says so when it has no weather', async () => {
        const app = await renderStylistApp();

        await requestOutfits('work');

        const gap = getLatestSuggestion(app).outfits[0]!.gaps.find(
            ({ kind }) => kind === 'noWeather',
        );
        expect(screen.getByText(gap!.text)).toBeOnTheScreen();
    });

    it('says when nothing was understood, and follows a correction', async () => {
        const app = await renderStylistApp();
        await requestOutfits('lorem ipsum');
        expect(screen.getByText(/didn’t recognise anything/)).toBeOnTheScreen();

        await pressButton('Adjust');
        await userEvent.press(screen.getByRole('checkbox', { name: 'Wedding' }));
        await pressButton('Update outfits');
        await waitForResult();

        expect(listRequests(app)[1]?.input).toMatchObject({ request: { occasion: 'wedding' } });
        expect(screen.queryByText(/didn’t recognise anything/)).toBeNull();
    });

    it('shows the styling note that the server sent', async () => {
        await renderStylistApp({ stylingNote: 'Roll the sleeves.' });

        await requestOutfits('work');

        expect(screen.getByText('Roll the sleeves.')).toBeOnTheScreen();
    });

    it('shows a garment name that looks like a template literally', async () => {
        const name = '<b>{{count}}</b> $t(x)';
        const app = await renderStylistApp({
            garments: Object.values(buildSmallWardrobe({ skirt: { name } })),
        });
        await app.openScreen('OutfitResult', { lockedGarmentId: 'skirt' });

        await pressButton(name);
        await markDirty(app, 'skirt');

        expect(
            screen.getByText(`Not available now: ${name}.`, { includeHiddenElements: true }),
        ).toBeOnTheScreen();
    });

    it('keeps only the newest suggestions, and none as a document', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const suggestion = getLatestSuggestion(app);

        await act(async () => {
            for (let index = 0; index < MAX_SUGGESTION_COUNT; index++) {
                app.store.dispatch(suggestionReceived({ ...suggestion, id: `later-${index}` }));
            }
        });

        const state = app.store.getState();
        expect(state.outfits.suggestions.map(({ id }) => id)).not.toContain(suggestion.id);
        expect(selectDocuments(state, 'outfits')).toEqual([]);
    });
});

describe('the allowance', () => {
    it('opens the paywall for a fourth request on the Free plan', async () => {
        const app = await renderStylistApp({ usedRequestCount: 3 });

        await submitRequest('work');

        expect(app.navigation.getCurrentRoute()?.name).toBe('Paywall');
        expect(listRequests(app)).toEqual([]);
    });

    it('explains the limit behind the paywall that Style this piece opens', async () => {
        const app = await renderStylistApp({ usedRequestCount: 3 });
        await app.openScreen('OutfitResult', { lockedGarmentId: 'skirt' });
        expect(app.navigation.getCurrentRoute()?.name).toBe('Paywall');

        await act(async () => app.navigation.goBack());

        expect(screen.getByText('That’s all for today')).toBeOnTheScreen();
    });

    it('answers a refused request by itself after an upgrade', async () => {
        const app = await renderStylistApp({ usedRequestCount: 3 });
        await app.openScreen('OutfitResult', { lockedGarmentId: 'skirt' });

        app.services.accountReader.setAccount({ plan: 'premium' });
        await act(() => app.store.dispatch(refreshAccount()));

        await waitFor(() => expect(listRequests(app)).toHaveLength(1));
    });

    it('keeps the outfits when a regeneration is refused', async () => {
        const app = await renderStylistApp({ usedRequestCount: 2 });
        await requestOutfits('work');

        await pressButton('New ideas');
        expect(app.navigation.getCurrentRoute()?.name).toBe('Paywall');
        await act(async () => app.navigation.goBack());

        expect(screen.getByRole('button', { name: 'Not for me' })).toBeOnTheScreen();
    });

    it('retries a timed-out request with its id, also when it was the last one allowed', async () => {
        const app = await renderStylistApp({ usedRequestCount: 2 });
        const call = jest
            .spyOn(app.services.callableClient, 'call')
            .mockRejectedValueOnce(new AppError('timeout', 'no response'));
        await submitRequest('work');
        await screen.findByText('That took too long. Try again.');
        const usage = { ...getCurrentUsage(null, TEST_NOW, TEST_TIME_ZONE), outfitRequests: 3 };
        await act(async () => app.store.dispatch(usageReceived(usage)));

        await pressButton('Try again');
        await waitForResult();

        const [firstId, secondId] = call.mock.calls.map(([, { requestId }]) => requestId);
        expect(secondId).toBe(firstId);
    });

    it('answers one of two requests in flight mode, and reports it on reconnecting', async () => {
        const app = await renderStylistApp({ usedRequestCount: 2 });
        const recordRequest = jest.fn(() => ({}));
        app.services.callableClient.setHandler(recordOfflineRequestContract, recordRequest);
        await act(async () => app.services.connectivity.setIsOnline(false));

        await requestOutfits('work');
        expect(screen.getByText(/Styled offline/)).toBeOnTheScreen();
        await pressButton('New ideas');
        expect(app.navigation.getCurrentRoute()?.name).toBe('Paywall');
        await act(async () => app.services.connectivity.setIsOnline(true));

        await waitFor(() => expect(recordRequest).toHaveBeenCalledTimes(1));
    });

    it('shows the explanation when another phone has withdrawn the consent', async () => {
        const app = await renderStylistApp();
        app.services.callableClient.setHandler(suggestOutfitsContract, () => {
            throw new AppError('aiConsentRequired', 'aiConsent is false');
        });

        await submitRequest('work');

        await waitFor(() => expect(app.navigation.getCurrentRoute()?.name).toBe('Consent'));
    });
});

describe('pinned and packed pieces', () => {
    it('names pinned pieces that are all dirty, uncounted', async () => {
        const { skirt, blouse, ...others } = buildSmallWardrobe({
            skirt: { laundryState: 'dirty' },
            blouse: { laundryState: 'dirty' },
        });
        const app = await renderStylistApp({
            garments: [skirt, blouse, ...Object.values(others)],
            quickPrompts: [buildQuickPrompt({ pinnedItemIds: [skirt.id, blouse.id] })],
        });
        await act(async () => app.services.connectivity.setIsOnline(false));

        await pressButton('Work');

        expect(await screen.findByText(/(?=.*Black skirt)(?=.*Cream blouse)/)).toBeOnTheScreen();
        expect(screen.getByText('3 left today')).toBeOnTheScreen();
    });

    it('offers to complete two pinned tops from the wardrobe', async () => {
        const app = await renderStylistApp({
            quickPrompts: [buildQuickPrompt({ pinnedItemIds: ['whiteShirt', 'blouse'] })],
        });
        await pressButton('Work');
        expect(await screen.findByText(/a bottom and shoes/)).toBeOnTheScreen();

        await pressButton('Complete from my wardrobe');
        await waitForResult();

        expect(listItemIds(app).flat()).not.toContain('blueShirt');
    });

    it('uses only packed pieces during a trip, until the chip is removed', async () => {
        const trip = buildTrip({ startDate: '2027-01-11' });
        const packedIds = ['blouse', 'heels', 'skirt'];
        const app = await renderStylistApp({
            profile: { travelModeTripId: trip.id },
            trips: [trip],
            packingItems: packedIds.map((id) => buildPackingItem(trip.id, id, { packed: true })),
        });
        await requestOutfits('dinner');
        expect(listItemIds(app).flat().sort()).toEqual(packedIds);

        await pressButton('Remove: Packed pieces');
        await waitForResult();

        expect(listItemIds(app).flat()).toContain('trousers');
    });
});

describe('result actions', () => {
    it('keeps a locked skirt through three regenerations while the rest differs', async () => {
        const tops = (
            ['red', 'green', 'pink', 'beige', 'grey', 'sage', 'navy', 'blush', 'lilac'] as const
        ).map((colour) => buildGarment({ type: 'blouse', colours: [colour] }));
        const app = await renderStylistApp({
            garments: [...Object.values(buildSmallWardrobe()), ...tops],
        });
        await requestOutfits('work in a skirt');
        await userEvent.press(screen.getAllByRole('button', { name: 'Black skirt' })[0]!);
        await pressButton('Keep this piece');
        const shownOutfits = listItemIds(app);

        for (let count = 0; count < 3; count++) {
            await pressButton('Restyle the rest');
            await waitForResult();
            shownOutfits.push(...listItemIds(app));
        }

        expect(listRequests(app)[3]?.input).toMatchObject({ lockedIds: ['skirt'] });
        expect(shownOutfits.every((itemIds) => itemIds.includes('skirt'))).toBe(true);
        expect(new Set(shownOutfits.map(String)).size).toBe(shownOutfits.length);
    });

    it('builds every outfit around the piece to style', async () => {
        const app = await renderStylistApp();

        await app.openScreen('OutfitResult', { lockedGarmentId: 'blueShirt' });
        await waitForResult();

        expect(listItemIds(app).every((itemIds) => itemIds.includes('blueShirt'))).toBe(true);
    });

    it('swaps one piece without a request, and undoes it', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const [originalIds] = listItemIds(app);
        const shoes = getShownGarment(app, 'shoes');

        await pressButton('Swap');
        await userEvent.press(screen.getByRole('radio', { name: shoes.name }));
        await pressButton(shoes.id === 'heels' ? /Brown loafers/ : /Black heels/);
        expect(listItemIds(app)[0]).not.toContain(shoes.id);
        await pressButton('Undo');

        expect(listItemIds(app)[0]).toEqual(originalIds);
        expect(listRequests(app)).toHaveLength(1);
    });

    it('offers a swap, and wears nothing, when a piece got dirty before Wear', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const top = getShownGarment(app, 'top');
        await markDirty(app, top.id);

        await pressButton('Wear');

        expect(screen.getByText(`In place of ${top.name}`)).toBeOnTheScreen();
        expect(selectDocuments(app.store.getState(), 'wears')).toEqual([]);
    });

    it('makes one transition when Wear is tapped twice', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const wearButton = screen.getByRole('button', { name: 'Wear' });

        await act(async () => {
            fireEvent.press(wearButton);
            fireEvent.press(wearButton);
        });

        expect(getShownGarment(app, 'top')).toMatchObject({
            laundryState: 'worn',
            wearCountSinceWash: 1,
        });
    });

    it('saves the outfit on the chosen page', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');

        await userEvent.press(screen.getByRole('tab', { name: /Outfit 2 of/ }));
        await pressButton('Save');

        expect(selectDocuments(app.store.getState(), 'outfits')).toMatchObject([
            { status: 'saved', promptText: 'work', itemIds: listItemIds(app)[1] },
        ]);
    });

    it('sends a dismissed outfit and its reason with the next request', async () => {
        const app = await renderStylistApp();
        await requestOutfits('work');
        const [dismissedIds] = listItemIds(app);

        await pressButton('Not for me');
        await pressButton('Too formal');
        await pressButton('New ideas');
        await waitForResult();

        expect(listRequests(app)[1]?.input).toMatchObject({
            context: {
                dismissedOutfits: [dismissedIds],
                feedback: [{ kind: 'notMe', tags: ['tooFormal'] }],
            },
        });
    });
});

describe('a stored outfit', () => {
    const { whiteShirt, trousers, loafers } = buildSmallWardrobe();
    const outfit = buildOutfit([whiteShirt, trousers, loafers], {
        status: 'worn',
        wornAt: TEST_NOW - 3 * DAY_MS,
    });

    it.each([
        [4.94, '4.9 out of 10: Weak'],
        [4.96, '5.0 out of 10: Fair'],
        [7.44, '7.4 out of 10: Fair'],
        [7.46, '7.5 out of 10: Great'],
    ])('shows a rating of %f as "%s"', async (rating, label) => {
        const app = await renderStylistApp({ outfits: [{ ...outfit, rating }] });

        await app.openScreen('Outfit', { outfitId: outfit.id });

        expect(screen.getByRole('progressbar', { name: label })).toBeOnTheScreen();
    });

    it('can be worn again', async () => {
        const app = await renderStylistApp({ outfits: [outfit] });
        await app.openScreen('Outfit', { outfitId: outfit.id });

        await pressButton('Wear again');

        expect(screen.getByText('You’re wearing this today')).toBeOnTheScreen();
    });

    it('marks a deleted piece, and replaces it in a copy', async () => {
        const garments = Object.values(buildSmallWardrobe({ loafers: { deletedAt: 1 } }));
        const app = await renderStylistApp({ garments, outfits: [outfit] });
        await app.openScreen('Outfit', { outfitId: outfit.id });
        expect(screen.getByText('Item removed')).toBeOnTheScreen();

        await pressButton('Wear again');
        await pressButton(/Black heels/);

        expect(listItemIds(app)).toEqual([['whiteShirt', 'trousers', 'heels']]);
        expect(selectDocument(app.store.getState(), 'outfits', outfit.id)).toMatchObject(outfit);
    });

    it('reads its styling note from the server once', async () => {
        const app = await renderStylistApp({ outfits: [outfit] });
        app.services.accountReader.setStylingNote(outfit.id, 'Tuck in the shirt.');
        const readStylingNote = jest.spyOn(app.services.accountReader, 'readStylingNote');

        await app.openScreen('Outfit', { outfitId: outfit.id });
        await pressButton('Back');
        await app.openScreen('Outfit', { outfitId: outfit.id });

        expect(screen.getByText('Tuck in the shirt.')).toBeOnTheScreen();
        expect(readStylingNote).toHaveBeenCalledTimes(1);
    });
});
