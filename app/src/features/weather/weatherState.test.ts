import { getWeatherContract } from '@lapel/domain/contracts/weather';
import { HOUR_MS, MINUTE_MS } from '@lapel/domain/core/dates';

import { buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { LONDON, MUNICH } from '../../../../dev/testing/factories/weatherFactories';
import {
    AUCKLAND_TRIP,
    createWeatherServices,
    HOME_LOCATION,
} from '../../../../dev/testing/screens/weatherServices';
import { TEST_NOW, type TestServices } from '../../../../dev/testing/testServices';
import { createTestStore } from '../../../../dev/testing/testStore';
import { selectWeatherLocation } from './weatherSelectors';
import { checkPosition, loadForecast } from './weatherThunks';

function listWeatherInputs({ callableClient }: TestServices): unknown[] {
    return callableClient.calls
        .filter(({ name }) => name === getWeatherContract.name)
        .map(({ input }) => input);
}

describe('the cache', () => {
    it.each([
        [59, 1],
        [61, 2],
    ])('after %d minutes has made %d calls', async (minuteCount, callCount) => {
        const { store, services } = await createTestStore({ services: createWeatherServices() });
        await store.dispatch(loadForecast(LONDON));

        services.clock.setNow(TEST_NOW + minuteCount * MINUTE_MS);
        await store.dispatch(loadForecast(LONDON));

        expect(listWeatherInputs(services)).toHaveLength(callCount);
    });

    it('makes one call, with rounded coordinates, for nearby locations at once', async () => {
        const { store, services } = await createTestStore({ services: createWeatherServices() });

        await Promise.all([
            store.dispatch(loadForecast(LONDON)),
            store.dispatch(loadForecast({ lat: 51.52, lon: -0.08 })),
        ]);

        expect(listWeatherInputs(services)).toEqual([{ lat: 51.5, lon: -0.1 }]);
    });

    it('drops forecasts that are too old to use', async () => {
        const { store, services } = await createTestStore({ services: createWeatherServices() });
        await store.dispatch(loadForecast(LONDON));

        services.clock.setNow(TEST_NOW + 25 * HOUR_MS);
        await store.dispatch(loadForecast(MUNICH));

        expect(Object.keys(store.getState().weather.forecasts)).toEqual(['48.1,11.6']);
    });
});

describe('the weather location', () => {
    it.each([
        ['the destination throughout its end date', Date.UTC(2027, 0, 14, 10, 59), 'Auckland'],
        ['home after it', Date.UTC(2027, 0, 14, 11), 'London'],
    ])('in Travel Mode is %s', async (_, now, expected) => {
        const profiles = [
            buildProfile({ homeLocation: HOME_LOCATION, travelModeTripId: AUCKLAND_TRIP.id }),
        ];
        const { store } = await createTestStore({ profiles, trips: [AUCKLAND_TRIP] });

        expect(selectWeatherLocation(store.getState(), now)?.name).toBe(expected);
    });

    it('is home when the Travel Mode trip was deleted', async () => {
        const profiles = [
            buildProfile({ homeLocation: HOME_LOCATION, travelModeTripId: AUCKLAND_TRIP.id }),
        ];
        const { store } = await createTestStore({
            profiles,
            trips: [{ ...AUCKLAND_TRIP, deletedAt: 1 }],
        });

        expect(selectWeatherLocation(store.getState(), TEST_NOW)?.source).toBe('homeCity');
    });

    it('forgets the position when the permission is withdrawn', async () => {
        const { store, services } = await createTestStore();
        Object.assign(services.location, { permission: 'granted', position: MUNICH });
        await store.dispatch(checkPosition());

        services.location.permission = 'blocked';
        await store.dispatch(checkPosition());

        expect(selectWeatherLocation(store.getState(), TEST_NOW)).toBeNull();
    });
});
