import { act, screen } from '@testing-library/react-native';

import { buildPlannedTrip, buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import {
    JEANS,
    OUTFIT_PIECES,
    renderTripApp,
    renderTripScreen,
    SNEAKERS,
    T_SHIRT,
} from '../../../../dev/testing/screens/tripScreens';
import { createTestServices, TEST_NOW } from '../../../../dev/testing/testServices';
import { selectDocument, selectDocuments, selectProfile } from '../sync/syncSelectors';
import { selectWeatherLocation } from '../weather/weatherSelectors';

const HOME = { name: 'London', lat: 51.51, lon: -0.13 };

function turnOnTravelMode(destinationName: string): Promise<void> {
    const { onChange } = screen.getByLabelText(`Travel Mode: ${destinationName}`).props;
    return act(async () => onChange({ nativeEvent: { value: true } }));
}

describe('the packing reminder', () => {
    const dueAt = Date.parse('2027-01-13T18:00:00Z');

    it('is scheduled two evenings before the trip, with its name as typed', async () => {
        const trip = buildTrip({ destinationName: '<b>{{date}}</b> $t(x)' });
        const { services } = await renderTripApp({ trip });
        expect(services.push.listScheduled()).toMatchObject([
            {
                at: dueAt,
                title: 'Time to pack for <b>{{date}}</b> $t(x)',
                target: { screen: 'trip', id: trip.id },
            },
        ]);
    });

    it('is cancelled with its trip', async () => {
        const { trip, services, openScreen } = await renderTripScreen();
        await openScreen('TripEditor', { tripId: trip.id });
        await pressControl('button', 'Delete trip');
        await pressControl('button', 'Delete');
        expect(services.push.listScheduled()).toEqual([]);
    });

    it.each([
        ['joins the in-app list once it is due', dueAt - 1, 1],
        ['is left out for a trip that was planned after its time', dueAt + 1, 0],
    ])('%s', async (_title, createdAt, count) => {
        const services = createTestServices();
        services.clock.setNow(dueAt + 2);
        const { store } = await renderTripApp({ services, trip: buildTrip({ createdAt }) });
        expect(selectDocuments(store.getState(), 'notifications')).toHaveLength(count);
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
        const { store } = await renderTripApp({
            services,
            trip: auckland,
            profile: { travelModeTripId: auckland.id },
        });
        expect(selectProfile(store.getState()).travelModeTripId).toBe(expectedTripId);
    });

    it('shows the day’s planned outfit on Home, though its jeans are being worn', async () => {
        const trip = buildPlannedTrip(['', 'Sightseeing'], { startDate: '2027-01-11' });
        const listedGarments = [T_SHIRT, { ...JEANS, laundryState: 'worn' as const }, SNEAKERS];
        const profile = { travelModeTripId: trip.id };
        await renderTripApp({ trip, listedGarments, item: { packed: true }, profile });
        expect(await screen.findByText('Sightseeing')).toBeOnTheScreen();
    });

    it('is on for the second trip only, once that is enabled', async () => {
        const profile = { travelModeTripId: auckland.id };
        const { openScreen } = await renderTripApp({ otherTrips: [auckland], profile });
        await openScreen('Tabs', { screen: 'Trips' });
        await turnOnTravelMode('Lisbon');
        await openScreen('Tabs', { screen: 'Home' });
        expect(screen.getByText('Lisbon · In 3 days')).toBeOnTheScreen();
        expect(screen.queryByText(/^Auckland · /)).not.toBeOnTheScreen();
    });

    it('gives way to the home weather when its trip is deleted, which asks first', async () => {
        const profile = { travelModeTripId: auckland.id, homeLocation: HOME };
        const { store, openScreen } = await renderTripScreen({ trip: auckland, profile });
        const getLocationName = () => selectWeatherLocation(store.getState(), TEST_NOW)?.name;
        await openScreen('TripEditor', { tripId: auckland.id });
        await pressControl('button', 'Delete trip');
        expect(getLocationName()).toBe('Auckland');

        await pressControl('button', 'Delete');
        expect(getLocationName()).toBe('London');
    });

    it('says that the weather is unavailable offline, where only home weather is cached', async () => {
        const { trip, services, openScreen } = await renderTripApp({
            profile: { homeLocation: HOME },
        });
        await screen.findByText(/^London, 23°/);
        await act(async () => services.connectivity.setIsOnline(false));
        await openScreen('Trip', { tripId: trip.id });
        await turnOnTravelMode('Lisbon');
        await pressControl('button', 'Back');
        expect(await screen.findByText(/unavailable/i)).toBeOnTheScreen();
        expect(screen.queryByText(/23°/)).not.toBeOnTheScreen();
    });
});

describe('coming home', () => {
    it('invites the user to plan the next trip', async () => {
        const { openScreen } = await renderTripApp({
            trip: buildPlannedTrip([''], { startDate: '2027-01-10' }),
        });
        await openScreen('Tabs', { screen: 'Trips' });
        expect(await screen.findByText('Plan a trip')).toBeOnTheScreen();
    });

    it('offers to unpack again when "No thanks" is undone', async () => {
        const trip = buildPlannedTrip([''], { startDate: '2027-01-10' });
        await renderTripApp({ trip, listedGarments: OUTFIT_PIECES });

        await pressControl('button', 'No thanks');
        await pressControl('button', 'Undo');

        expect(screen.getByText('Back from Lisbon?')).toBeOnTheScreen();
    });

    it('marks the offer’s notification as read once it is answered', async () => {
        const trip = buildPlannedTrip([''], { startDate: '2027-01-10' });
        const { store } = await renderTripApp({ trip, listedGarments: OUTFIT_PIECES });

        await pressControl('button', 'No thanks');

        expect(selectDocuments(store.getState(), 'notifications')).toMatchObject([{ read: true }]);
    });

    it('puts back the shoes that were worn on the trip', async () => {
        const trip = buildPlannedTrip(['', ''], { startDate: '2027-01-10' });
        const listedGarments = [T_SHIRT, { ...SNEAKERS, laundryState: 'worn' as const }];
        const { store } = await renderTripApp({ trip, listedGarments, item: { packed: true } });
        await pressControl('button', 'Unpack');
        await pressControl('button', 'Send 1 piece to the laundry');
        expect(selectDocument(store.getState(), 'garments', SNEAKERS.id)?.laundryState).toBe(
            'clean',
        );
    });

    it('offers on Home to unpack what needs a wash into the laundry', async () => {
        const trip = buildPlannedTrip(['', ''], { startDate: '2027-01-10' });
        const { store } = await renderTripApp({
            trip,
            listedGarments: OUTFIT_PIECES,
            item: { packed: true },
        });
        await pressControl('button', 'Unpack');
        await pressControl('button', 'Send 1 piece to the laundry');
        const states = OUTFIT_PIECES.map(
            ({ id }) => selectDocument(store.getState(), 'garments', id)?.laundryState,
        );
        expect(states).toEqual(['dirty', 'clean', 'clean']);
        expect(screen.queryByText('Back from Lisbon?')).not.toBeOnTheScreen();
    });
});
