import {
    completeSuitcaseContract,
    seasonNoteContract,
    tripTipsContract,
} from '@lapel/domain/contracts/trips';
import { AppError } from '@lapel/domain/core/errors';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildGarment } from '../../../../dev/testing/factories/coreFactories';
import { buildPlannedTrip, buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import type { RenderedApp } from '../../../../dev/testing/screens/renderApp';
import {
    JEANS,
    OUTFIT_PIECES,
    renderTripApp,
    renderTripScreen,
    SNEAKERS,
    T_SHIRT,
} from '../../../../dev/testing/screens/tripScreens';
import { createTestServices } from '../../../../dev/testing/testServices';
import { selectDocuments } from '../sync/syncSelectors';

const POLO = buildGarment({ name: 'Navy polo', type: 'polo', colours: ['navy'] });
const RAINCOAT = buildGarment({ name: 'Olive mac', type: 'raincoat', colours: ['olive'] });
const SOCKS = [1, 2].map(() => buildGarment({ name: 'Socks', type: 'socks', batchId: 'socks' }));

function listItemGarmentIds({ store }: RenderedApp): (string | null)[] {
    return selectDocuments(store.getState(), 'packingItems').map(({ garmentId }) => garmentId);
}

describe('the trip view', () => {
    it('shows 14 March for an Auckland trip on a phone in Los Angeles', async () => {
        const services = createTestServices();
        services.clock.setTimeZone('America/Los_Angeles');
        services.clock.setNow(Date.parse('2027-03-13T09:00:00-08:00'));
        const trip = buildTrip({
            timeZone: 'Pacific/Auckland',
            startDate: '2027-03-14',
            endDate: '2027-03-16',
        });
        const { openScreen } = await renderTripApp({ trip, services });
        await openScreen('Tabs', { screen: 'Trips' });
        expect(await screen.findByText('14–16 Mar · Day 1 of 3')).toBeOnTheScreen();
    });

    it('has a forecast on today + 9, and a season note on today + 10', async () => {
        const services = createTestServices();
        services.callableClient.setHandler(seasonNoteContract, ({ startDate }) => ({
            text: `Typical from ${startDate}`,
            climateClass: 'Csa',
        }));
        await renderTripScreen({
            services,
            trip: buildPlannedTrip(['', ''], { startDate: '2027-01-21' }),
        });
        expect(await screen.findByText('Typical from 2027-01-22')).toBeOnTheScreen();
        expect(screen.getByLabelText(/21.*high 23°/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/22.*Forecast not yet available/)).toBeOnTheScreen();
    });

    it('loads a failed season note on Try again', async () => {
        const services = createTestServices();
        const handler = jest.fn().mockRejectedValueOnce(new AppError('timeout', 'No answer'));
        services.callableClient.setHandler(
            seasonNoteContract,
            handler.mockResolvedValue({ text: 'Mild', climateClass: 'Csa' }),
        );
        await renderTripScreen({
            services,
            trip: buildPlannedTrip([''], { startDate: '2027-03-01' }),
        });

        await pressControl('button', 'Try again');

        expect(await screen.findByText('Mild')).toBeOnTheScreen();
    });

    it('sends nothing about the trip without AI consent', async () => {
        const trip = buildPlannedTrip([''], { startDate: '2027-03-01' });
        const { services } = await renderTripScreen({
            trip,
            listedGarments: OUTFIT_PIECES,
            profile: { aiConsent: false },
        });
        expect(screen.getByLabelText('Complete my suitcase')).toBeDisabled();
        expect(services.callableClient.calls).toEqual([]);
    });
});

describe('the packing list', () => {
    it('shows a batch as one counted row that packs all of its pieces', async () => {
        const { store } = await renderTripScreen({ listedGarments: [T_SHIRT, ...SOCKS] });
        await pressControl('checkbox', /Socks × 2/);
        expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();
        const items = selectDocuments(store.getState(), 'packingItems');
        expect(items.filter(({ packed }) => packed)).toHaveLength(2);
    });

    it('says to wash a dirty piece before the trip', async () => {
        await renderTripScreen({ listedGarments: [{ ...T_SHIRT, laundryState: 'dirty' }] });
        expect(screen.getByText('Wash before you go')).toBeOnTheScreen();
    });

    it('does not ask to wash a piece that is already in the wash', async () => {
        await renderTripScreen({ listedGarments: [{ ...T_SHIRT, laundryState: 'washing' }] });
        expect(screen.getByRole('checkbox', { name: /In wash/ })).toBeOnTheScreen();
    });

    it('ends the steps with a reminder when a packed piece is dirty', async () => {
        const { trip, openScreen } = await renderTripApp({
            listedGarments: [{ ...T_SHIRT, laundryState: 'dirty' }],
        });
        await openScreen('PackingSteps', { tripId: trip.id });
        await pressControl('button', 'It’s packed');
        expect(screen.getByText('Wash 1 before you go')).toBeOnTheScreen();
    });

    it('takes free text as it is', async () => {
        await renderTripScreen();
        await userEvent.paste(screen.getByLabelText('Add something else'), ' Pass {{name}} ');
        await pressControl('button', 'Add: Pass {{name}}');
        expect(screen.getByText('Pass {{name}}')).toBeOnTheScreen();
    });

    it('goes through the rows step by step and comes back to a skipped one', async () => {
        const { trip, openScreen } = await renderTripApp({ listedGarments: [T_SHIRT, JEANS] });
        await openScreen('PackingSteps', { tripId: trip.id });
        await pressControl('button', 'Skip');
        await pressControl('button', 'It’s packed');
        await pressControl('button', 'See what’s left');
        expect(screen.getByText('White tee')).toBeOnTheScreen();
    });

    it('leaves the removal mode with its last row', async () => {
        await renderTripScreen({ listedGarments: [T_SHIRT] });
        await pressControl('checkbox', 'Remove');
        await pressControl('button', 'Remove: White tee');

        await userEvent.paste(screen.getByLabelText('Add something else'), 'Passport');
        await pressControl('button', 'Add: Passport');

        expect(screen.getByRole('checkbox', { name: /Passport/ })).toBeOnTheScreen();
    });

    it('draws a frame with the pending state before it completes', async () => {
        const services = createTestServices();
        const handler = jest.fn(() => ({ additions: [] }));
        services.callableClient.setHandler(completeSuitcaseContract, handler);
        await renderTripScreen({ services, garments: OUTFIT_PIECES });
        const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);

        await pressControl('button', 'Complete my suitcase');
        requestFrame.mockRestore();

        expect(screen.getByLabelText('Complete my suitcase')).toBeBusy();
        expect(handler).not.toHaveBeenCalled();
    });

    it('completes again after Undo', async () => {
        const app = await renderTripScreen({ garments: OUTFIT_PIECES });
        await pressControl('button', 'Complete my suitcase');
        await pressControl('button', 'Undo');
        await pressControl('button', 'Complete my suitcase');
        await waitFor(() => expect(listItemGarmentIds(app)).toHaveLength(3));
    });

    it('does not complete with a piece that the user removed', async () => {
        const app = await renderTripScreen({
            garments: [...OUTFIT_PIECES, POLO],
            listedGarments: OUTFIT_PIECES,
        });
        await pressControl('checkbox', 'Remove');
        await pressControl('button', 'Remove: White tee');
        await pressControl('button', 'Complete my suitcase');
        await screen.findByText('1 piece added');
        expect(listItemGarmentIds(app)).toEqual([JEANS.id, SNEAKERS.id, POLO.id]);
    });

    it('adds the rain layer that a warning offers', async () => {
        const hour = { tempC: 21, precipMm: 2 };
        const app = await renderTripScreen({
            garments: [...OUTFIT_PIECES, RAINCOAT],
            listedGarments: OUTFIT_PIECES,
            hour,
        });
        await screen.findByText('Rain on Friday and no rain layer.');
        await pressControl('button', 'Add: Olive mac');
        expect(listItemGarmentIds(app)).toContain(RAINCOAT.id);
    });

    it('does not call a filled suitcase empty in a review without consent', async () => {
        const { trip, openScreen } = await renderTripApp({
            listedGarments: OUTFIT_PIECES,
            profile: { aiConsent: false },
        });

        await openScreen('SuitcaseReview', { tripId: trip.id });

        expect(screen.getByText(/^Allow AI analysis to check your list/)).toBeOnTheScreen();
        expect(screen.queryByText('Your suitcase is empty')).toBeNull();
    });

    it('answers a warning with a reminder where the wardrobe has nothing', async () => {
        const { trip, openScreen } = await renderTripApp({
            listedGarments: OUTFIT_PIECES,
            hour: { precipMm: 2 },
        });
        await openScreen('SuitcaseReview', { tripId: trip.id });
        await pressControl('button', 'Add: Umbrella');
        expect(screen.queryByText(/no rain layer/)).not.toBeOnTheScreen();
    });
});

describe('the daily tips', () => {
    const trip = buildPlannedTrip(['Sightseeing'], { startDate: '2027-01-12' });

    it('wear the outfit that the user swapped to', async () => {
        const { store } = await renderTripScreen({
            trip,
            listedGarments: [...OUTFIT_PIECES, POLO],
        });
        await pressControl('button', 'Swap');
        const offeredTop = screen.queryAllByText('Navy polo').length > 0 ? POLO : T_SHIRT;
        await pressControl('button', new RegExp(offeredTop.name));
        await pressControl('button', 'Wear');
        expect(selectDocuments(store.getState(), 'wears')[0]?.itemIds).toContain(offeredTop.id);
    });

    it('ask for the consent, not for clothes, where the list has an outfit', async () => {
        await renderTripScreen({
            trip,
            listedGarments: OUTFIT_PIECES,
            profile: { aiConsent: false },
        });

        await pressControl('tab', 'Daily tips');

        expect(screen.getByText(/^Allow AI analysis, and each day/)).toBeOnTheScreen();
    });

    it('offer a retry after a timeout', async () => {
        const services = createTestServices();
        const handler = jest.fn().mockRejectedValueOnce(new AppError('timeout', 'No answer'));
        services.callableClient.setHandler(
            tripTipsContract,
            handler.mockResolvedValue({ tips: [] }),
        );
        await renderTripScreen({ trip, services, listedGarments: OUTFIT_PIECES });
        await pressControl('button', 'Try again');
        expect(await screen.findByText('An outfit for every day')).toBeOnTheScreen();
    });
});
