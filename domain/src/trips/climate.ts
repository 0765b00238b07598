import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { getLocalTimestamp, HOUR_MS } from '../core/dates';
import { clampValue } from '../core/numbers';
import type { IsoDate } from '../core/primitives';
import type { WeatherHour } from '../weather/forecast';

/** A Köppen class such as `Csa`. Null where it is unknown, and latitude alone decides. */
export const climateClassSchema = z
    .string()
    .regex(/^[A-E][A-Za-z]{1,2}$/)
    .nullable();
export type ClimateClass = z.infer<typeof climateClassSchema>;

/** An estimate for a climate, latitude and time of year. Never present it as a forecast. */
export interface TypicalWeather {
    minTempC: number;
    maxTempC: number;
    precipitation: 'rare' | 'occasional' | 'frequent';
}

type ClimateRow = readonly [
    referenceLat: number,
    coldestMonthC: number,
    warmestMonthC: number,
    /** How much colder the coldest month is for each degree towards the pole. */
    winterLapseC: number,
    dailyRangeC: number,
    winterWetDayShare: number,
    summerWetDayShare: number,
];

/** Rough values for lowland cities of each class. A shorter key covers the classes that it starts. */
const CLIMATE_ROWS = {
    Af: [5, 26, 27.5, 0.15, 7, 0.45, 0.5],
    Am: [15, 24, 28, 0.3, 8, 0.15, 0.6],
    As: [15, 24, 28, 0.2, 8, 0.35, 0.12],
    A: [15, 24, 29, 0.3, 9, 0.05, 0.5],
    BWh: [27, 16, 32, 0.6, 12, 0.05, 0.02],
    BSh: [27, 16.5, 28, 0.4, 10, 0.1, 0.1],
    coastalDesert: [12, 16, 24, 0.1, 6, 0.02, 0.02],
    B: [40, 3, 25, 0.6, 13, 0.14, 0.1],
    Csa: [38, 10.5, 25.5, 0.5, 9, 0.33, 0.04],
    Cs: [40, 9.5, 19.5, 0.5, 9, 0.4, 0.07],
    Cfa: [34, 7.5, 27, 0.7, 9, 0.26, 0.32],
    Cfc: [63, 0, 11, 0.2, 5, 0.5, 0.38],
    Cwa: [25, 14.5, 29, 1.1, 9, 0.08, 0.5],
    C: [51, 3.5, 18.5, 0.45, 7.5, 0.38, 0.3],
    tropicalHighland: [12, 14, 17.5, 0.1, 12, 0.12, 0.5],
    Dfa: [42, -3.5, 23.5, 0.7, 10, 0.28, 0.3],
    Dfb: [50, -6, 19.5, 0.1, 9, 0.33, 0.32],
    Dsa: [39, -1, 24, 0.5, 13, 0.33, 0.06],
    Dsb: [42, -4, 20, 0.3, 13, 0.33, 0.1],
    Dwa: [39, -4, 26, 1.4, 10, 0.08, 0.4],
    Dwb: [45, -15, 21, 1, 11, 0.1, 0.38],
    D: [60, -11, 14, 0.2, 8, 0.35, 0.35],
    EF: [78, -35, -10, 0.5, 6, 0.2, 0.2],
    E: [62, -9, 8, 0.25, 7, 0.35, 0.35],
} as const satisfies Record<string, ClimateRow>;

/** At or below this daytime high, what falls is snow. */
export const SNOW_TEMP_C = 3;

const TROPIC_LAT = 23.5;
const COASTAL_DESERT_MIN_LAT = -19;
const SUMMER_LAPSE_SHARE = 0.3;
/** Oceans soften the seasons of the southern hemisphere. */
const SOUTHERN_AMPLITUDE_SHARE = 0.7;
const NORTHERN_MIDSUMMER_DAY = 205;
const WARMEST_HOUR = 15;
const SHOWER_HOURS = [13, 14, 15];

function getClassByLatitude(absoluteLat: number): string {
    if (absoluteLat < TROPIC_LAT) {
        return 'Aw';
    }
    return absoluteLat < 43 ? 'Cfa' : absoluteLat < 62 ? 'Cfb' : 'Dfc';
}

function getClimateRow(climateClass: ClimateClass, lat: number): ClimateRow {
    const absoluteLat = Math.abs(lat);
    const name = climateClass ?? getClassByLatitude(absoluteLat);
    // The deserts just south of the equator lie beside cold currents, as Lima's does.
    if (name.startsWith('BW') && lat < 0 && lat > COASTAL_DESERT_MIN_LAT) {
        return CLIMATE_ROWS.coastalDesert;
    }
    if (absoluteLat < TROPIC_LAT && /^(C.[bc]|B.k)$/.test(name)) {
        return CLIMATE_ROWS.tropicalHighland;
    }
    const rows: Partial<Record<string, ClimateRow>> = CLIMATE_ROWS;
    return rows[name] ?? rows[name.slice(0, 2)] ?? rows[name.slice(0, 1)] ?? CLIMATE_ROWS.C;
}

/** From −1 in midwinter to 1 in midsummer. */
function getSeasonPhase(lat: number, date: IsoDate): number {
    const angle = (2 * Math.PI * (getDayOfYear(parseISO(date)) - NORTHERN_MIDSUMMER_DAY)) / 365;
    return lat < 0 ? -Math.cos(angle) : Math.cos(angle);
}

export function getTypicalWeather(
    climateClass: ClimateClass,
    lat: number,
    date: IsoDate,
): TypicalWeather {
    const [referenceLat, coldestC, warmestC, lapseC, dailyRangeC, winterWetShare, summerWetShare] =
        getClimateRow(climateClass, lat);
    const winterShiftC = lapseC * clampValue(referenceLat - Math.abs(lat), -15, 15);
    const winterC = coldestC + winterShiftC;
    const summerC = Math.max(winterC, warmestC + SUMMER_LAPSE_SHARE * winterShiftC);
    const amplitudeC = ((summerC - winterC) / 2) * (lat < 0 ? SOUTHERN_AMPLITUDE_SHARE : 1);
    const phase = getSeasonPhase(lat, date);
    const meanC = (winterC + summerC) / 2 + amplitudeC * phase;
    const wetShare = winterWetShare + ((summerWetShare - winterWetShare) * (phase + 1)) / 2;
    return {
        minTempC: Math.round(meanC - dailyRangeC / 2),
        maxTempC: Math.round(meanC + dailyRangeC / 2),
        precipitation: wetShare >= 0.28 ? 'frequent' : wetShare >= 0.13 ? 'occasional' : 'rare',
    };
}

/** Spreads `weather` over the hours of `date`, so that the stylist's scorer can dress for it. */
export function createTypicalHours(
    { minTempC, maxTempC, precipitation }: TypicalWeather,
    { date, timeZone, hasShower }: { date: IsoDate; timeZone: string; hasShower: boolean },
): WeatherHour[] {
    const midnight = getLocalTimestamp(date, 0, timeZone);
    return Array.from({ length: 24 }, (_, hour) => {
        const warmth = (1 + Math.cos((2 * Math.PI * (hour - WARMEST_HOUR)) / 24)) / 2;
        const isWet = hasShower && SHOWER_HOURS.includes(hour);
        return {
            time: midnight + hour * HOUR_MS,
            tempC: minTempC + (maxTempC - minTempC) * warmth,
            precipMm: isWet ? 1 : 0,
            windMs: null,
            symbol: isWet ? 'rain' : precipitation === 'rare' ? 'clear' : 'partlyCloudy',
        };
    });
}
