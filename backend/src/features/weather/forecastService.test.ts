import { getLocalDate, getLocalHour } from '@lapel/domain/core/dates';
import { forecastSchema } from '@lapel/domain/weather/forecast';

import { createFakeWeatherProvider } from '../../../../dev/fakes/fakeWeatherProvider';
import { getForecast } from './forecastService';

const context = { now: Date.UTC(2027, 0, 12, 20), signal: new AbortController().signal };
const provider = createFakeWeatherProvider(() => context.now);

it('ends with the ninth day after today on the location’s calendar', async () => {
    const { hours, timeZone } = await getForecast(provider, { lat: -36.85, lon: 174.76 }, context);

    const { time } = hours.at(-1)!;
    expect([getLocalDate(time, timeZone), getLocalHour(time, timeZone)]).toEqual([
        '2027-01-22',
        23,
    ]);
});

it('gives the provider only rounded coordinates', async () => {
    const getHourlyWeather = jest.fn(provider.getHourlyWeather);

    await getForecast({ getHourlyWeather }, { lat: 51.50853, lon: -0.02574 }, context);

    expect(getHourlyWeather).toHaveBeenCalledWith({ lat: 51.5, lon: 0 }, context.signal);
});

it('treats (0, 0) as a location', async () => {
    const forecast = forecastSchema.parse(await getForecast(provider, { lat: 0, lon: 0 }, context));

    expect(forecast.hours).toHaveLength(240);
});
