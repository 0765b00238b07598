import { getWeatherContract } from '@lapel/domain/contracts/weather';
import type { Garment } from '@lapel/domain/garments/garment';
import type { Profile } from '@lapel/domain/profile/profile';
import type { PackingItem, Trip } from '@lapel/domain/trips/trip';
import type { WeatherHour } from '@lapel/domain/weather/forecast';

import { buildGarment, buildProfile } from '../factories/coreFactories';
import { buildPackingItem, buildPlannedTrip } from '../factories/tripFactories';
import { buildForecast } from '../factories/weatherFactories';
import { createTestServices, TEST_NOW, type TestServices } from '../testServices';
import { renderApp, type RenderedApp } from './renderApp';

export const T_SHIRT = buildGarment({ name: 'White tee', type: 'tShirt' });
export const JEANS = buildGarment({ name: 'Blue jeans', type: 'jeans', colours: ['denim'] });
export const SNEAKERS = buildGarment({ name: 'Trainers', type: 'sneakers' });
export const OUTFIT_PIECES = [T_SHIRT, JEANS, SNEAKERS];

interface TripAppOptions {
    trip?: Trip;
    otherTrips?: Trip[];
    /** The wardrobe. Defaults to `listedGarments`. */
    garments?: Garment[];
    listedGarments?: Garment[];
    /** Applies to each item of the packing list. */
    item?: Partial<PackingItem>;
    profile?: Partial<Profile>;
    /** Applies to each hour of the forecast. */
    hour?: Partial<WeatherHour>;
    services?: TestServices;
}

type RenderedTripApp = RenderedApp & { trip: Trip };

/** The packing functions have no handler, so the phone's own engine answers, as it does offline. */
export async function renderTripApp(options: TripAppOptions = {}): Promise<RenderedTripApp> {
    const {
        trip = buildPlannedTrip(['']),
        listedGarments = [],
        services = createTestServices(),
    } = options;
    services.callableClient.setHandler(getWeatherContract, (coordinates) =>
        buildForecast({ fetchedAt: TEST_NOW, ...coordinates }, () => ({
            tempC: 23,
            ...options.hour,
        })),
    );
    const app = await renderApp({
        services,
        profiles: [buildProfile({ aiConsent: true, ...options.profile })],
        garments: options.garments ?? listedGarments,
        trips: [trip, ...(options.otherTrips ?? [])],
        packingItems: listedGarments.map(({ id }) => buildPackingItem(trip.id, id, options.item)),
    });
    return { ...app, trip };
}

export async function renderTripScreen(options: TripAppOptions = {}): Promise<RenderedTripApp> {
    const app = await renderTripApp(options);
    await app.openScreen('Trip', { tripId: app.trip.id });
    return app;
}
