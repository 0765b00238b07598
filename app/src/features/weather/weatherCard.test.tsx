import { getWeatherContract } from '@lapel/domain/contracts/weather';
import { HOUR_MS, MINUTE_MS } from '@lapel/domain/core/dates';
import type { Profile } from '@lapel/domain/profile/profile';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildProfile } from '../../../../dev/testing/factories/coreFactories';
import { buildForecast } from '../../../../dev/testing/factories/weatherFactories';
import { pressControl } from '../../../../dev/testing/screens/controls';
import { renderApp } from '../../../../dev/testing/screens/renderApp';
import {
    AUCKLAND_TRIP,
    createWeatherServices,
    HOME_LOCATION,
} from '../../../../dev/testing/screens/weatherServices';
import {
    createTestServices,
    TEST_NOW,
    type TestServices,
} from '../../../../dev/testing/testServices';
import { forecastReceived } from './weatherSlice';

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

        await pressControl('button', 'Try again');

        expect(await screen.findByText('London, 9°')).toBeOnTheScreen();
    });
});
