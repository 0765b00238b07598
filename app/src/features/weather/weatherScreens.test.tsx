import {
    findNearestCityContract,
    getWeatherContract,
    searchCitiesContract,
} from '@lapel/domain/contracts/weather';
import { HOUR_MS, MINUTE_MS } from '@lapel/domain/core/dates';
import { AppError } from '@lapel/domain/core/errors';
import type { Profile } from '@lapel/domain/profile/profile';
import type { City, WeatherHour } from '@lapel/domain/weather/forecast';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
    createTestServices,
    TEST_NOW,
    type TestServices,
} from '../../../../dev/testing/testServices';
import { createTestStore } from '../../../../dev/testing/testStore';
import { buildTrip } from '../../../../dev/testing/factories/tripFactories';
import { buildForecast, LONDON } from '../../../../dev/testing/factories/weatherFactories';
import { selectProfile } from '../sync/syncSelectors';
import { selectWeatherLocation } from './weatherSelectors';
import { forecastReceived } from './weatherSlice';
import { checkPosition, loadForecast } from './weatherThunks';

const HOME_LOCATION = { name: LONDON.name, lat: LONDON.lat, lon: LONDON.lon };
const MUNICH: City = {
    name: 'Munich',
    region: null,
    country: 'Germany',
    lat: 48.137,
    lon: 11.575,
    timeZone: 'Europe/Berlin',
};
const AUCKLAND_TRIP = buildTrip({
    destinationName: 'Auckland',
    lat: -36.85,
    lon: 174.76,
    timeZone: 'Pacific/Auckland',
    startDate: '2027-01-10',
    endDate: '2027-01-14',
});

function createWeatherServices(
    getHour?: (hourIndex: number) => Partial<WeatherHour>,
): TestServices {
    const services = createTestServices();
    const { callableClient, clock } = services;
    callableClient.setHandler(getWeatherContract, () =>
        buildForecast({ fetchedAt: clock.now() }, getHour),
    );
    callableClient.setHandler(findNearestCityContract, () => MUNICH);
    callableClient.setHandler(searchCitiesContract, ({ query }) =>
        query.startsWith('Mun') ? [MUNICH] : [],
    );
    return services;
}

function listWeatherInputs({ callableClient }: TestServices): unknown[] {
    return callableClient.calls
        .filter(({ name }) => name === getWeatherContract.name)
        .map(({ input }) => input);
}

function renderHome(
    services: TestServices,
    profile: Partial<Profile> = { homeLocation: HOME_LOCATION },
) {
    return renderApp({ services, profiles: [buildProfile(profile)], trips: [AUCKLAND_TRIP] });
}

/** Opens Home offline with London's forecast, fetched `ageMs` ago, in the cache. */
async function renderOfflineHome(ageMs: number, profile: Partial<Profile> = {}) {
    const app = await renderHome(createTestServices(), { homeLocation: HOME_LOCATION, ...profile });
    await act(async () => {
        app.services.connectivity.setIsOnline(false);
        app.store.dispatch(forecastReceived(buildForecast({ fetchedAt: TEST_NOW - ageMs })));
    });
    return app;
}

function pressButton(name: string | RegExp): Promise<void> {
    return userEvent.press(screen.getByRole('button', { name }));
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

describe('the weather card', () => {
    it('shows the city, the hours and when rain starts', async () => {
        await renderHome(
            createWeatherServices((hour) => (hour === 17 ? { precipMm: 2, symbol: 'rain' } : {})),
        );

        expect(await screen.findByText('London, 9°')).toBeOnTheScreen();
        expect(screen.getByText('Rain from 17:00')).toBeOnTheScreen();
        expect(screen.getByLabelText('Now, 9°, Cloudy')).toBeOnTheScreen();
        expect(screen.getByLabelText('17:00, 9°, Rain')).toBeOnTheScreen();
    });

    it('uses the profile’s unit', async () => {
        await renderHome(createWeatherServices(), {
            homeLocation: HOME_LOCATION,
            temperatureUnit: 'fahrenheit',
        });

        expect(await screen.findByText('London, 48°')).toBeOnTheScreen();
    });

    it('links to the data’s source', async () => {
        const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
        await renderHome(createWeatherServices());

        await userEvent.press(
            await screen.findByRole('link', { name: 'Weather data by Open-Meteo.com' }),
        );

        expect(openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
    });

    it('says so when the phone cannot open the source’s link', async () => {
        jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No browser'));
        const logError = jest.spyOn(console, 'error').mockImplementation();
        await renderHome(createWeatherServices());

        await userEvent.press(
            await screen.findByRole('link', { name: 'Weather data by Open-Meteo.com' }),
        );

        expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
        logError.mockRestore();
    });

    it.each([
        ['23', Date.UTC(2027, 2, 27, 23), ['00:00', '02:00', '03:00']],
        ['25', Date.UTC(2027, 9, 30, 22), ['00:00', '01:00', '01:00']],
    ])('labels the hours of a %s-hour day', async (_, now, expected) => {
        const services = createWeatherServices();
        services.clock.setNow(now);
        await renderHome(services);

        const hours = await screen.findAllByLabelText(/^\d\d:00, 9°/);

        expect(hours.slice(0, 3).map(({ props }) => props['aria-label'].slice(0, 5))).toEqual(
            expected,
        );
    });

    it('offline, shows a forecast of 59 minutes without its age', async () => {
        await renderOfflineHome(59 * MINUTE_MS);

        expect(screen.getByText('London, 9°')).toBeOnTheScreen();
        expect(screen.queryByText(/Last updated/)).toBeNull();
    });

    it.each([
        [61 * MINUTE_MS, 'Last updated 07:59'],
        [23 * HOUR_MS, 'Last updated yesterday, 10:00'],
        [25 * HOUR_MS, 'Weather unavailable'],
    ])('offline, with a forecast of %d ms, says "%s"', async (ageMs, expected) => {
        await renderOfflineHome(ageMs);

        expect(await screen.findByText(expected)).toBeOnTheScreen();
    });

    it('does not show home weather for a Travel Mode destination', async () => {
        await renderOfflineHome(MINUTE_MS, { travelModeTripId: AUCKLAND_TRIP.id });

        expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
    });

    it('replaces a stale forecast on reconnect', async () => {
        const { services } = await renderOfflineHome(2 * HOUR_MS);
        services.callableClient.setHandler(getWeatherContract, () =>
            buildForecast({ fetchedAt: TEST_NOW }, () => ({ tempC: -3 })),
        );

        await act(async () => services.connectivity.setIsOnline(true));

        expect(await screen.findByText('London, −3°')).toBeOnTheScreen();
        expect(screen.queryByText(/Last updated/)).toBeNull();
    });

    it('loads on "Try again" after the provider failed', async () => {
        const { callableClient } = (await renderHome(createTestServices())).services;
        await screen.findByText('Weather unavailable');
        callableClient.setHandler(getWeatherContract, () => buildForecast({ fetchedAt: TEST_NOW }));

        await pressButton('Try again');

        expect(await screen.findByText('London, 9°')).toBeOnTheScreen();
    });
});

describe('choosing a location', () => {
    it('uses the phone’s position once the user allows it', async () => {
        const services = createWeatherServices();
        services.location.position = MUNICH;
        await renderHome(services, {});

        await pressButton('Use my location');

        expect(await screen.findByText('Munich, 9°')).toBeOnTheScreen();
    });

    it('asks for a city when the user refuses', async () => {
        const services = createWeatherServices();
        services.location.promptAnswer = 'blocked';
        await renderHome(services, {});

        await pressButton('Use my location');

        expect(await screen.findByText(/Which city are you in\?/)).toBeOnTheScreen();
    });

    it('saves the chosen city and shows its weather', async () => {
        const services = createWeatherServices();
        services.location.permission = 'blocked';
        const { store } = await renderHome(services, {});

        await pressButton('Choose a city');
        await userEvent.type(screen.getByLabelText('Search for a city'), 'Mun');
        await userEvent.press(await screen.findByText('Munich'));

        expect(await screen.findByText('Munich, 9°')).toBeOnTheScreen();
        expect(selectProfile(store.getState()).homeLocation?.name).toBe('Munich');
    });

    it('switches from the position to the home city', async () => {
        const services = createWeatherServices();
        Object.assign(services.location, { permission: 'granted', position: MUNICH });
        await renderHome(services);
        await userEvent.press(await screen.findByText('Munich, 9°'));

        await userEvent.press(screen.getByRole('checkbox', { name: /London/ }));
        await pressButton('Back');

        expect(await screen.findByText('London, 9°')).toBeOnTheScreen();
    });
});

describe('the city search', () => {
    async function searchCity(services: TestServices, text: string): Promise<void> {
        const { openScreen } = await renderHome(services, {});
        await openScreen('HomeCity');
        await userEvent.type(screen.getByLabelText('Search for a city'), text);
    }

    it('quotes a query without a match literally', async () => {
        await searchCity(createWeatherServices(), '<b>$t(x)');

        expect(await screen.findByText(/No city matches “<b>\$t\(x\)”/)).toBeOnTheScreen();
    });

    it('offers a retry after a failure', async () => {
        const services = createWeatherServices();
        const handler = jest.fn().mockRejectedValue(new AppError('timeout', 'No response'));
        services.callableClient.setHandler(searchCitiesContract, handler);
        await searchCity(services, 'Mu');
        await screen.findByRole('alert');
        handler.mockResolvedValue([MUNICH]);

        await pressButton('Try again');

        expect(await screen.findByText('Germany')).toBeOnTheScreen();
    });

    it('ignores a late answer to an earlier query', async () => {
        const services = createWeatherServices();
        const pendingAnswers: ((cities: City[]) => void)[] = [];
        services.callableClient.setHandler(searchCitiesContract, ({ query }) =>
            query === 'Mu'
                ? new Promise<City[]>((resolve) => pendingAnswers.push(resolve))
                : [MUNICH],
        );
        await searchCity(services, 'Mu');
        await waitFor(() => expect(pendingAnswers).toHaveLength(1));
        await userEvent.type(screen.getByLabelText('Search for a city'), 'n');
        await screen.findByText('Munich');

        await act(async () => pendingAnswers[0]?.([LONDON]));

        expect(screen.queryByText('London')).toBeNull();
    });
});
