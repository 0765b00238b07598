import {
    findNearestCityContract,
    getWeatherContract,
    searchCitiesContract,
} from '@lapel/domain/contracts/weather';
import type { WeatherHour } from '@lapel/domain/weather/forecast';

import { buildTrip } from '../factories/tripFactories';
import { buildForecast, LONDON, MUNICH } from '../factories/weatherFactories';
import { createTestServices, type TestServices } from '../testServices';

export const HOME_LOCATION = { name: LONDON.name, lat: LONDON.lat, lon: LONDON.lon };

export const AUCKLAND_TRIP = buildTrip({
    destinationName: 'Auckland',
    lat: -36.85,
    lon: 174.76,
    timeZone: 'Pacific/Auckland',
    startDate: '2027-01-10',
    endDate: '2027-01-14',
});

/** Services whose fake server has a forecast for any location and knows one city, Munich. */
export function createWeatherServices(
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
