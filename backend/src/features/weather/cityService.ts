import { MAX_CITY_RESULT_COUNT } from '@lapel/domain/contracts/weather';
import type { Language } from '@lapel/domain/core/language';
import { MAX_NAME_LENGTH } from '@lapel/domain/core/limits';
import type { Coordinates } from '@lapel/domain/core/primitives';
import type { City } from '@lapel/domain/weather/forecast';

import { type CityIndex, type CityRecord, loadCityIndex, toSearchKey } from './cityIndex';
import { NAME_COLUMNS } from './cityNames';

/** A match counts as this many times the population, so "Bern" is not outranked by "Bernau". */
const MATCH_WEIGHTS = { wholeName: 30, nameStart: 1, laterWord: 0.1, foreignNameStart: 0.02 };
const MAX_RANKED_CITY_COUNT = 200;
/** Countries whose cities are usually written with their state or province. */
const COUNTRIES_WITH_STATES = ['US', 'CA', 'AU'];
const KM_PER_DEGREE = 111;
const MAX_NEAREST_DISTANCE_KM = 80;
/** Rounded coordinates are up to 7 km off, so closer cities count as equally near. */
const MIN_NEAREST_DISTANCE_KM = 7;

function getCountryName(countryCode: string, language: Language): string {
    return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode;
}

function toCity(
    index: CityIndex,
    record: CityRecord,
    language: Language,
    isAmbiguous: boolean,
): City {
    const { lat, lon, countryCode } = record;
    return {
        lat,
        lon,
        name: (record.translations[NAME_COLUMNS[language]] ?? record.name).slice(
            0,
            MAX_NAME_LENGTH,
        ),
        region: isAmbiguous || COUNTRIES_WITH_STATES.includes(countryCode) ? record.region : null,
        country: getCountryName(countryCode, language),
        timeZone: index.getTimeZone(lat, lon),
    };
}

function getMatchWeight({ searchKeys }: CityRecord, key: string, language: Language): number {
    if (searchKeys.includes(key)) {
        return MATCH_WEIGHTS.wholeName;
    }
    if (searchKeys[0]?.startsWith(key) || searchKeys[1 + NAME_COLUMNS[language]]?.startsWith(key)) {
        return MATCH_WEIGHTS.nameStart;
    }
    if (searchKeys[0]?.includes(` ${key}`)) {
        return MATCH_WEIGHTS.laterWord;
    }
    return searchKeys.some((searchKey) => searchKey.startsWith(key))
        ? MATCH_WEIGHTS.foreignNameStart
        : 0;
}

function rankCities(index: CityIndex, key: string, language: Language): CityRecord[] {
    const matches: { record: CityRecord; score: number }[] = [];
    for (const record of index.cities) {
        const weight = getMatchWeight(record, key, language);
        if (weight > 0) {
            matches.push({ record, score: weight * (record.population + 1) });
        }
    }
    return matches
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_RANKED_CITY_COUNT)
        .map(({ record }) => record);
}

/** Reads "Paris, Texas" or "cordoba spain" as a name followed by its region or country. */
function rankQualifiedCities(index: CityIndex, key: string, language: Language): CityRecord[] {
    const words = key.split(' ');
    for (let qualifierLength = 1; qualifierLength < Math.min(words.length, 4); qualifierLength++) {
        const qualifier = words.slice(-qualifierLength).join(' ');
        const records = rankCities(
            index,
            words.slice(0, -qualifierLength).join(' '),
            language,
        ).filter(({ region, regionCode, countryCode }) =>
            [region ?? '', regionCode, countryCode, getCountryName(countryCode, language)].some(
                (area) => toSearchKey(area).startsWith(qualifier),
            ),
        );
        if (records.length > 0) {
            return records;
        }
    }
    return [];
}

/** "San Francisco CA" means the Californian city before a village whose name starts so. */
function mergeMatches(
    key: string,
    namedRecords: readonly CityRecord[],
    qualifiedRecords: CityRecord[],
): CityRecord[] {
    const [bestNamedRecord] = namedRecords;
    if (bestNamedRecord === undefined) {
        return qualifiedRecords;
    }
    const likelierRecords = qualifiedRecords.filter(
        ({ population, searchKeys }) =>
            population > bestNamedRecord.population &&
            !bestNamedRecord.searchKeys.includes(key) &&
            searchKeys.some((searchKey) => key.startsWith(`${searchKey} `)),
    );
    return [...new Set([...likelierRecords, ...namedRecords])];
}

export async function searchCities(query: string, language: Language): Promise<City[]> {
    const key = toSearchKey(query);
    if (key === '') {
        return [];
    }
    const index = await loadCityIndex();
    const records = mergeMatches(
        key,
        rankCities(index, key, language),
        rankQualifiedCities(index, key, language),
    ).slice(0, MAX_CITY_RESULT_COUNT);
    return records.map((record) => {
        const isAmbiguous = records.some(
            (other) =>
                other !== record &&
                other.name === record.name &&
                other.countryCode === record.countryCode,
        );
        return toCity(index, record, language, isAmbiguous);
    });
}

/** An equirectangular approximation, which is accurate at these distances. */
function getDistanceKm(first: Coordinates, second: Coordinates): number {
    const lonDifference = ((first.lon - second.lon + 540) % 360) - 180;
    const lonScale = Math.cos((first.lat * Math.PI) / 180);
    return KM_PER_DEGREE * Math.hypot(first.lat - second.lat, lonDifference * lonScale);
}

/** Weighs size against distance, so that a suburb of London is named London. */
export async function findNearestCity(
    coordinates: Coordinates,
    language: Language,
): Promise<City | null> {
    const index = await loadCityIndex();
    let nearest: { record: CityRecord; score: number } | null = null;
    for (const record of index.cities) {
        const distanceKm = getDistanceKm(coordinates, record);
        const score = record.population / Math.max(distanceKm, MIN_NEAREST_DISTANCE_KM) ** 4;
        if (distanceKm <= MAX_NEAREST_DISTANCE_KM && score > (nearest?.score ?? -1)) {
            nearest = { record, score };
        }
    }
    return nearest && toCity(index, nearest.record, language, false);
}
