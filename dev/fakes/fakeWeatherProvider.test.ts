import { DAY_MS } from '@lapel/domain/core/dates';
import type { WeatherHour } from '@lapel/domain/weather/forecast';

import { createFakeWeatherProvider } from './fakeWeatherProvider';

const JANUARY = Date.UTC(2027, 0, 12, 9);
const JULY = Date.UTC(2027, 6, 12, 9);

async function listHours(lat: number, now: number): Promise<WeatherHour[]> {
    const provider = createFakeWeatherProvider(() => now);
    return (await provider.getHourlyWeather({ lat, lon: 0 }, new AbortController().signal)).hours;
}

function getMeanTempC(hours: WeatherHour[]): number {
    return hours.reduce((total, { tempC }) => total + tempC, 0) / hours.length;
}

it('gives an hour the same weather on the next day', async () => {
    const [todayHours, tomorrowHours] = [
        await listHours(51.5, JANUARY),
        await listHours(51.5, JANUARY + DAY_MS),
    ];

    expect(tomorrowHours.slice(0, 24)).toEqual(todayHours.slice(24, 48));
});

it.each([
    [51.5, JULY, JANUARY],
    [-40, JANUARY, JULY],
])('has a summer and a winter at latitude %d', async (lat, summer, winter) => {
    expect(getMeanTempC(await listHours(lat, summer))).toBeGreaterThan(
        getMeanTempC(await listHours(lat, winter)) + 8,
    );
});

it('is warmer in the afternoon than before dawn', async () => {
    const hours = await listHours(51.5, JANUARY);
    const getMeanAt = (hour: number) =>
        getMeanTempC(hours.filter((_, index) => index % 24 === hour));

    expect(getMeanAt(15)).toBeGreaterThan(getMeanAt(4) + 3);
});

it('rains at times', async () => {
    const hours = await listHours(51.5, JANUARY);

    const wetShare = hours.filter(({ precipMm }) => precipMm !== 0).length / hours.length;
    expect(wetShare).toBeGreaterThan(0.05);
    expect(wetShare).toBeLessThan(0.4);
});
