import type { Language } from '@lapel/domain/core/language';

import { loadCityIndex } from './cityIndex';
import { CITY_NAMES } from './cityNames';
import { findNearestCity, searchCities } from './cityService';

beforeAll(loadCityIndex, 60_000);

it.each([
    ['münchen', 'Munich', 'Europe/Berlin'],
    ['Muenchen', 'Munich', 'Europe/Berlin'],
    ['Munich', 'Munich', 'Europe/Berlin'],
    ['sao paulo', 'São Paulo', 'America/Sao_Paulo'],
    ['Londres', 'London', 'Europe/London'],
    ['Roma', 'Rome', 'Europe/Rome'],
    ['  WIEN ', 'Vienna', 'Europe/Vienna'],
    ['lisb', 'Lisbon', 'Europe/Lisbon'],
    ['st etienne', 'Saint-Étienne', 'Europe/Paris'],
    ['Bern', 'Bern', 'Europe/Zurich'],
    ['münch', 'Munich', 'Europe/Berlin'],
    ['Monaco', 'Monaco', 'Europe/Monaco'],
])('puts the likeliest city first for "%s"', async (query, name, timeZone) => {
    expect((await searchCities(query, 'en'))[0]).toMatchObject({ name, timeZone });
});

it.each<[Language, string, string]>([
    ['fr', 'Venise', 'Italie'],
    ['de', 'Venedig', 'Italien'],
    ['it', 'Venezia', 'Italia'],
])('names the city and its country in %s', async (language, name, country) => {
    expect((await searchCities('Venice', language))[0]).toMatchObject({ name, country });
});

it('tells cities of one name apart by region', async () => {
    const regions = (await searchCities('Springfield', 'en')).map(({ region }) => region);

    expect(regions).toEqual(expect.arrayContaining(['Illinois', 'Missouri']));
});

it.each([
    ['Paris, Texas', 'America/Chicago'],
    ['San Francisco CA', 'America/Los_Angeles'],
    ['portland me', 'America/New_York'],
    ['cordoba spain', 'Europe/Madrid'],
])('narrows "%s" by its region or country', async (query, timeZone) => {
    expect((await searchCities(query, 'en'))[0]?.timeZone).toBe(timeZone);
});

it.each(['', ' ,. ', '🌍', 'zzzzqq'])('finds nothing for "%s"', async (query) => {
    expect(await searchCities(query, 'en')).toEqual([]);
});

it('has a city for every row of exonyms', async () => {
    const { cities } = await loadCityIndex();

    expect(cities.filter(({ translations }) => translations.length > 0)).toHaveLength(
        Object.keys(CITY_NAMES).length,
    );
});

it.each([
    [51.5, -0.2, 'London'],
    [51.8, -1.3, 'Oxford'],
    [48.1, 11.6, 'Munich'],
    [0, 0, undefined],
])('names the city at (%d, %d)', async (lat, lon, name) => {
    expect((await findNearestCity({ lat, lon }, 'en'))?.name).toBe(name);
});
