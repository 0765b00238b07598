import { seasonNoteContract, tripTipsContract } from '@lapel/domain/contracts/trips';
import { getWeatherContract } from '@lapel/domain/contracts/weather';
import { AppError } from '@lapel/domain/core/errors';
import type { Garment } from '@lapel/domain/garments/garment';
import type { Profile } from '@lapel/domain/profile/profile';
import type { PackingItem, Trip } from '@lapel/domain/trips/trip';
import type { WeatherHour } from '@lapel/domain/weather/forecast';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Calendar } from 'react-native-paper-dates';

import { buildGarment, buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import {
    buildPackingItem,
    buildPlannedTrip,
    buildTrip,
} from '../../../../dev/testing/factories/tripFactories';
import { buildForecast } from '../../../../dev/testing/factories/weatherFactories';
import { selectDocument, selectDocuments, selectProfile } from '../sync/syncSelectors';
import { selectWeatherLocation } from '../weather/weatherSelectors';

const TEE = buildGarment({ name: 'White tee', type: 'tShirt' });
const POLO = buildGarment({ name: 'Navy polo', type: 'polo', colours: ['navy'] });
const JEANS = buildGarment({ name: 'Blue jeans', type: 'jeans', colours: ['denim'] });
const TRAINERS = buildGarment({ name: 'Trainers', type: 'sneakers' });
const RAINCOAT = buildGarment({ name: 'Olive mac', type: 'raincoat', colours: ['olive'] });
const OUTFIT = [TEE, JEANS, TRAINERS];
const SOCKS = [1, 2].map(() => buildGarment({ name: 'Socks', type: 'socks', batchId: 'socks' }));
const HOME = { name: 'London', lat: 51.51, lon: -0.13 };
const FIND_OPTIONS = { timeout: 10_000 };

interface Options {
    trip?: Trip;
    otherTrips?: Trip[];
    garments?: Garment[];
    listed?: Garment[];
    item?: Partial<PackingItem>;
    profile?: Partial<Profile>;
    hour?: Partial<WeatherHour>;
    services?: ReturnType<typeof createTestServices>;
}

/** The packing functions have no handler, so the phone's own engine answers, as it does offline. */
async function renderTrips(options: Options = {}): Promise<RenderedApp & { trip: Trip }> {
    const { trip = buildPlannedTrip(['']), listed = [], services = createTestServices() } = options;
    services.callableClient.setHandler(getWeatherContract, (coordinates) =>
        buildForecast({ fetchedAt: TEST_NOW, ...coordinates }, () => ({
            tempC: 23,
            ...options.hour,
        })),
    );
    const app = await renderApp({
        services,
        profiles: [buildProfile({ aiConsent: true, ...options.profile })],
        garments: options.garments ?? listed,
        trips: [trip, ...(options.otherTrips ?? [])],
        packingItems: listed.map(({ id }) => buildPackingItem(trip.id, id, options.item)),
    });
    return { ...app, trip };
}

async function renderTrip(options: Options = {}): Promise<RenderedApp & { trip: Trip }> {
    const app = await renderTrips(options);
    await app.openScreen('Trip', { tripId: app.trip.id });
    return app;
}

function findText(text: string | RegExp) {
    return screen.findByText(text, {}, FIND_OPTIONS);
}

async function pressText(text: string | RegExp): Promise<void> {
    await userEvent.press(await findText(text));
}

async function pressLabel(label: string): Promise<void> {
    await userEvent.press(await screen.findByLabelText(label, {}, FIND_OPTIONS));
}

function listItemGarmentIds({ store }: RenderedApp): (string | null)[] {
    return selectDocuments(store.getState(), 'packingItems').map(({ garmentId }) => garmentId);
}

describe('the trip editor', () => {
    async function chooseDates(startDate: Date, endDate: Date): Promise<void> {
        await userEvent.press(screen.getByLabelText(/^Dates:/));
        await act(async () =>
            screen.UNSAFE_getByType(Calendar.type).props.onChange({ startDate, endDate }),
        );
    }

    it('names the fields that a new trip lacks', async () => {
        const { openScreen } = await renderApp();
        await openScreen('TripEditor', {});
        await pressText('Save');
        expect(await findText('Choose the first and last day.')).toBeOnTheScreen();
        expect(screen.getByText(/^Search for a city and choose/)).toBeOnTheScreen();
    });

    it('refuses 31 days', async () => {
        const { trip, openScreen } = await renderTrips();
        await openScreen('TripEditor', { tripId: trip.id });
        await chooseDates(new Date(2027, 2, 1), new Date(2027, 2, 31));
        expect(screen.getByText('A trip can last 30 days at most.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Done')).toBeDisabled();
    });

    it('asks before new dates drop a plan, and keeps the others with their dates', async () => {
        const { trip, store, openScreen } = await renderTrips({
            trip: buildPlannedTrip(['Flight', 'Wedding']),
        });
        const getDays = () => selectDocument(store.getState(), 'trips', trip.id)?.days;
        await openScreen('TripEditor', { tripId: trip.id });
        await chooseDates(new Date(2027, 0, 16), new Date(2027, 0, 17));
        await pressText('Done');
        await pressText('Save');
        expect(await findText(/: Flight$/)).toBeOnTheScreen();
        expect(getDays()).toEqual(trip.days);

        await pressText('Drop and save');
        expect(getDays()).toEqual({
            '2027-01-16': { plan: 'Wedding', outfitId: null },
            '2027-01-17': { plan: '', outfitId: null },
        });
    });
});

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
        const { openScreen } = await renderTrips({ trip, services });
        await openScreen('Tabs', { screen: 'Trips' });
        expect(await findText(/^(14 Mar|Mar 14) – .* · Day 1 of 3$/)).toBeOnTheScreen();
    });

    it('has a forecast on today + 9, and a season note on today + 10', async () => {
        const services = createTestServices();
        services.callableClient.setHandler(seasonNoteContract, ({ startDate }) => ({
            text: `Typical from ${startDate}`,
            climateClass: 'Csa',
        }));
        await renderTrip({
            services,
            trip: buildPlannedTrip(['', ''], { startDate: '2027-01-21' }),
        });
        expect(await findText('Typical from 2027-01-22')).toBeOnTheScreen();
        expect(screen.getByLabelText(/21.*high 23°/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/22.*Forecast not yet available/)).toBeOnTheScreen();
    });

    it('sends nothing about the trip without AI consent', async () => {
        const trip = buildPlannedTrip([''], { startDate: '2027-03-01' });
        const { services } = await renderTrip({
            trip,
            listed: OUTFIT,
            profile: { aiConsent: false },
        });
        expect(screen.getByLabelText('Complete my suitcase')).toBeDisabled();
        expect(services.callableClient.calls).toEqual([]);
    });
});

describe('the packing list', () => {
    it('shows a batch as one counted row that packs all of its pieces', async () => {
        const { store } = await renderTrip({ listed: [TEE, ...SOCKS] });
        await pressText('Socks × 2');
        expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();
        const items = selectDocuments(store.getState(), 'packingItems');
        expect(items.filter(({ packed }) => packed)).toHaveLength(2);
    });

    it('says to wash a dirty piece before the trip', async () => {
        await renderTrip({ listed: [{ ...TEE, laundryState: 'dirty' }] });
        expect(screen.getByText('Wash before you go')).toBeOnTheScreen();
    });

    it('takes free text as it is', async () => {
        await renderTrip();
        await userEvent.paste(screen.getByLabelText('Add something else'), ' Pass {{name}} ');
        await pressLabel('Add: Pass {{name}}');
        expect(screen.getByText('Pass {{name}}')).toBeOnTheScreen();
    });

    it('goes through the rows step by step and comes back to a skipped one', async () => {
        const { trip, openScreen } = await renderTrips({ listed: [TEE, JEANS] });
        await openScreen('PackingSteps', { tripId: trip.id });
        await pressText('Skip');
        await pressText('It’s packed');
        await pressText('See what’s left');
        expect(screen.getByText('White tee')).toBeOnTheScreen();
    });

    it('completes again after Undo', async () => {
        const app = await renderTrip({ garments: OUTFIT });
        await pressText('Complete my suitcase');
        await pressText('Undo');
        await pressText('Complete my suitcase');
        await waitFor(() => expect(listItemGarmentIds(app)).toHaveLength(3), FIND_OPTIONS);
    });

    it('does not complete with a piece that the user removed', async () => {
        const app = await renderTrip({ garments: [...OUTFIT, POLO], listed: OUTFIT });
        await pressText('Remove');
        await pressLabel('Remove: White tee');
        await pressText('Complete my suitcase');
        await findText('1 piece added');
        expect(listItemGarmentIds(app)).toEqual([JEANS.id, TRAINERS.id, POLO.id]);
    });

    it('adds the rain layer that a warning offers', async () => {
        const hour = { tempC: 21, precipMm: 2 };
        const app = await renderTrip({ garments: [...OUTFIT, RAINCOAT], listed: OUTFIT, hour });
        await findText('Rain on Friday and no rain layer.');
        await pressLabel('Add: Olive mac');
        expect(listItemGarmentIds(app)).toContain(RAINCOAT.id);
    });

    it('answers a warning with a reminder where the wardrobe has nothing', async () => {
        const { trip, openScreen } = await renderTrips({ listed: OUTFIT, hour: { precipMm: 2 } });
        await openScreen('SuitcaseReview', { tripId: trip.id });
        await pressLabel('Add: Umbrella');
        expect(screen.queryByText(/no rain layer/)).not.toBeOnTheScreen();
    });
});

describe('the daily tips', () => {
    const trip = buildPlannedTrip(['Sightseeing'], { startDate: '2027-01-12' });

    it('wear the outfit that the user swapped to', async () => {
        const { store } = await renderTrip({ trip, listed: [...OUTFIT, POLO] });
        await pressText('Swap');
        const offeredTop = screen.queryAllByText('Navy polo').length > 0 ? POLO : TEE;
        await pressText(offeredTop.name);
        await pressText('Wear');
        expect(selectDocuments(store.getState(), 'wears')[0]?.itemIds).toContain(offeredTop.id);
    });

    it('offer a retry after a timeout', async () => {
        const services = createTestServices();
        const handler = jest.fn().mockRejectedValueOnce(new AppError('timeout', 'No answer'));
        services.callableClient.setHandler(
            tripTipsContract,
            handler.mockResolvedValue({ tips: [] }),
        );
        await renderTrip({ trip, services, listed: OUTFIT });
        await pressText('Try again');
        expect(await findText('An outfit for every day')).toBeOnTheScreen();
    });
});

describe('Travel Mode', () => {
    const auckland = buildTrip({ destinationName: 'Auckland', timeZone: 'Pacific/Auckland' });

    it.each([
        ['2027-01-18T23:59:00+13:00', auckland.id],
        ['2027-01-19T00:01:00+13:00', null],
    ])('at a launch at %s is set to %s', async (time, expectedTripId) => {
        const services = createTestServices();
        services.clock.setNow(Date.parse(time));
        const { store } = await renderTrips({
            services,
            trip: auckland,
            profile: { travelModeTripId: auckland.id },
        });
        expect(selectProfile(store.getState()).travelModeTripId).toBe(expectedTripId);
    });

    it('shows the day’s planned outfit on Home, though its jeans are being worn', async () => {
        const trip = buildPlannedTrip(['', 'Sightseeing'], { startDate: '2027-01-11' });
        const listed = [TEE, { ...JEANS, laundryState: 'worn' as const }, TRAINERS];
        const profile = { travelModeTripId: trip.id };
        await renderTrips({ trip, listed, item: { packed: true }, profile });
        expect(await findText('Sightseeing')).toBeOnTheScreen();
    });

    it('is on for the second trip only, once that is enabled', async () => {
        const profile = { travelModeTripId: auckland.id };
        const { openScreen } = await renderTrips({ otherTrips: [auckland], profile });
        await openScreen('Tabs', { screen: 'Trips' });
        await act(async () =>
            screen
                .getByLabelText('Travel Mode: Lisbon')
                .props.onChange({ nativeEvent: { value: true } }),
        );
        await openScreen('Tabs', { screen: 'Home' });
        expect(screen.getByText('Lisbon · In 3 days')).toBeOnTheScreen();
        expect(screen.queryByText(/^Auckland · /)).not.toBeOnTheScreen();
    });

    it('gives way to the home weather when its trip is deleted, which asks first', async () => {
        const profile = { travelModeTripId: auckland.id, homeLocation: HOME };
        const { store, openScreen } = await renderTrip({ trip: auckland, profile });
        const getLocationName = () => selectWeatherLocation(store.getState(), TEST_NOW)?.name;
        await openScreen('TripEditor', { tripId: auckland.id });
        await pressLabel('Delete trip');
        expect(getLocationName()).toBe('Auckland');

        await pressText('Delete');
        expect(getLocationName()).toBe('London');
    });

    it('says that the weather is unavailable offline, where only home weather is cached', async () => {
        const { trip, services, openScreen } = await renderTrips({
            profile: { homeLocation: HOME },
        });
        await findText(/^London, 23°/);
        await act(async () => services.connectivity.setIsOnline(false));
        await openScreen('Trip', { tripId: trip.id });
        await act(async () =>
            screen
                .getByLabelText('Travel Mode: Lisbon')
                .props.onChange({ nativeEvent: { value: true } }),
        );
        await pressLabel('Back');
        expect(await findText(/unavailable/i)).toBeOnTheScreen();
        expect(screen.queryByText(/23°/)).not.toBeOnTheScreen();
    });
});

describe('the packing reminder', () => {
    const dueAt = Date.parse('2027-01-13T18:00:00Z');

    it('is scheduled two evenings before the trip, with its name as typed', async () => {
        const trip = buildTrip({ destinationName: '<b>{{date}}</b> $t(x)' });
        const { services } = await renderTrips({ trip });
        expect(services.push.listScheduled()).toMatchObject([
            {
                at: dueAt,
                title: 'Time to pack for <b>{{date}}</b> $t(x)',
                target: { screen: 'trip', id: trip.id },
            },
        ]);
    });

    it('is cancelled with its trip', async () => {
        const { trip, services, openScreen } = await renderTrip();
        await openScreen('TripEditor', { tripId: trip.id });
        await pressLabel('Delete trip');
        await pressText('Delete');
        expect(services.push.listScheduled()).toEqual([]);
    });

    it.each([
        ['joins the in-app list once it is due', dueAt - 1, 1],
        ['is left out for a trip that was planned after its time', dueAt + 1, 0],
    ])('%s', async (_title, createdAt, count) => {
        const services = createTestServices();
        services.clock.setNow(dueAt + 2);
        const { store } = await renderTrips({ services, trip: buildTrip({ createdAt }) });
        expect(selectDocuments(store.getState(), 'notifications')).toHaveLength(count);
    });
});

describe('coming home', () => {
    it('invites the user to plan the next trip', async () => {
        const { openScreen } = await renderTrips({
            trip: buildPlannedTrip([''], { startDate: '2027-01-10' }),
        });
        await openScreen('Tabs', { screen: 'Trips' });
        expect(await findText('Plan a trip')).toBeOnTheScreen();
    });

    it('puts back the shoes that were worn on the trip', async () => {
        const trip = buildPlannedTrip(['', ''], { startDate: '2027-01-10' });
        const listed = [TEE, { ...TRAINERS, laundryState: 'worn' as const }];
        const { store } = await renderTrips({ trip, listed, item: { packed: true } });
        await pressText('Unpack');
        await pressText('Send 1 piece to the laundry');
        expect(selectDocument(store.getState(), 'garments', TRAINERS.id)?.laundryState).toBe(
            'clean',
        );
    });

    it('offers on Home to unpack what needs a wash into the laundry', async () => {
        const trip = buildPlannedTrip(['', ''], { startDate: '2027-01-10' });
        const { store } = await renderTrips({ trip, listed: OUTFIT, item: { packed: true } });
        await pressText('Unpack');
        await pressText('Send 1 piece to the laundry');
        const states = OUTFIT.map(
            ({ id }) => selectDocument(store.getState(), 'garments', id)?.laundryState,
        );
        expect(states).toEqual(['dirty', 'clean', 'clean']);
        expect(screen.queryByText('Back from Lisbon?')).not.toBeOnTheScreen();
    });
});
