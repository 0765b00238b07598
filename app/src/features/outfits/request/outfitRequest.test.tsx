import { suggestOutfitsContract } from '@lapel/domain/contracts/outfits';
import { recordOfflineRequestContract } from '@lapel/domain/contracts/usage';
import { AppError } from '@lapel/domain/core/errors';
import { getCurrentUsage } from '@lapel/domain/plans/usage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
    buildQuickPrompt,
    buildSmallWardrobe,
} from '../../../../../dev/testing/factories/outfitFactories';
import { buildPackingItem, buildTrip } from '../../../../../dev/testing/factories/tripFactories';
import { buildForecast } from '../../../../../dev/testing/factories/weatherFactories';
import { pressLastControl } from '../../../../../dev/testing/screens/controls';
import {
    getLatestSuggestion,
    listItemIds,
    listRequests,
    markDirty,
    requestOutfits,
    submitRequest,
    waitForResult,
} from '../../../../../dev/testing/screens/outfitRequests';
import { renderStylistApp } from '../../../../../dev/testing/screens/renderStylistApp';
import { TEST_NOW } from '../../../../../dev/testing/testServices';
import { TEST_TIME_ZONE } from '../../../../../dev/testing/testTimeZone';
import { usageReceived } from '../../../store/sendCall';
import { refreshAccount } from '../../subscription/subscriptionThunks';
import { selectDocuments } from '../../sync/syncSelectors';
import { MAX_SUGGESTION_COUNT, suggestionReceived } from '../outfitsSlice';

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

        await pressLastControl('Adjust');
        await userEvent.press(screen.getByRole('checkbox', { name: 'Wedding' }));
        await pressLastControl('Update outfits');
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

        await pressLastControl(name);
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

        await pressLastControl('New ideas');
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

        await pressLastControl('Try again');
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
        await pressLastControl('New ideas');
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

        await pressLastControl('Work');

        expect(await screen.findByText(/(?=.*Black skirt)(?=.*Cream blouse)/)).toBeOnTheScreen();
        expect(screen.getByText('3 left today')).toBeOnTheScreen();
    });

    it('offers to complete two pinned tops from the wardrobe', async () => {
        const app = await renderStylistApp({
            quickPrompts: [buildQuickPrompt({ pinnedItemIds: ['whiteShirt', 'blouse'] })],
        });
        await pressLastControl('Work');
        expect(await screen.findByText(/a bottom and shoes/)).toBeOnTheScreen();

        await pressLastControl('Complete from my wardrobe');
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

        await pressLastControl('Remove: Packed pieces');
        await waitForResult();

        expect(listItemIds(app).flat()).toContain('trousers');
    });
});
