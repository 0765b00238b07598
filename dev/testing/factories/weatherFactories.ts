import { getLocalDate, getLocalTimestamp, HOUR_MS } from '@lapel/domain/core/dates';
import type { City, Forecast, WeatherHour } from '@lapel/domain/weather/forecast';

export const LONDON: City = {
    name: 'London',
    region: null,
    country: 'United Kingdom',
    lat: 51.50853,
    lon: -0.12574,
    timeZone: 'Europe/London',
};

export const MUNICH: City = {
    name: 'Munich',
    region: null,
    country: 'Germany',
    lat: 48.137,
    lon: 11.575,
    timeZone: 'Europe/Berlin',
};

/**
 * Ten dry days at 9 °C from local midnight on the day of `fetchedAt`, in London unless overridden.
 * `getHour` receives the number of hours since that midnight.
 */
export function buildForecast(
    overrides: Pick<Forecast, 'fetchedAt'> & Partial<Forecast>,
    getHour: (hourIndex: number) => Partial<WeatherHour> = () => ({}),
): Forecast {
    const { fetchedAt, timeZone = LONDON.timeZone } = overrides;
    const startTime = getLocalTimestamp(getLocalDate(fetchedAt, timeZone), 0, timeZone);
    const hours = Array.from({ length: 10 * 24 }, (_, hourIndex): WeatherHour => ({
        time: startTime + hourIndex * HOUR_MS,
        tempC: 9,
        precipMm: 0,
        windMs: 2,
        symbol: 'cloudy',
        ...getHour(hourIndex),
    }));
    return { lat: LONDON.lat, lon: LONDON.lon, timeZone, hours, ...overrides };
}
