import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';

import { clampValue } from '../../core/numbers';
import type { IsoDate } from '../../core/primitives';

export interface ClimateEstimate {
    meanC: number;
    dailyRangeC: number;
    wetDayShare: number;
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

const TROPIC_LAT = 23.5;
const COASTAL_DESERT_MIN_LAT = -19;
const SUMMER_LAPSE_SHARE = 0.3;
/** Oceans soften the seasons of the southern hemisphere. */
const SOUTHERN_AMPLITUDE_SHARE = 0.7;
const NORTHERN_MIDSUMMER_DAY = 205;

function getClassByLatitude(absoluteLat: number): string {
    if (absoluteLat < TROPIC_LAT) {
        return 'Aw';
    }
    return absoluteLat < 43 ? 'Cfa' : absoluteLat < 62 ? 'Cfb' : 'Dfc';
}

function getClimateRow(climateClass: string | null, lat: number): ClimateRow {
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

/** In radians, from 0 at the northern midsummer. */
export function getSeasonAngle(date: IsoDate): number {
    return (2 * Math.PI * (getDayOfYear(parseISO(date)) - NORTHERN_MIDSUMMER_DAY)) / 365;
}

/** Estimates the climate from the Köppen class and the latitude alone. */
export function estimateClassClimate(
    climateClass: string | null,
    lat: number,
    seasonAngle: number,
): ClimateEstimate {
    const [referenceLat, coldestC, warmestC, lapseC, dailyRangeC, winterWetShare, summerWetShare] =
        getClimateRow(climateClass, lat);
    const winterShiftC = lapseC * clampValue(referenceLat - Math.abs(lat), -15, 15);
    const winterC = coldestC + winterShiftC;
    const summerC = Math.max(winterC, warmestC + SUMMER_LAPSE_SHARE * winterShiftC);
    const amplitudeC = ((summerC - winterC) / 2) * (lat < 0 ? SOUTHERN_AMPLITUDE_SHARE : 1);
    // From −1 in midwinter to 1 in midsummer.
    const phase = (lat < 0 ? -1 : 1) * Math.cos(seasonAngle);
    return {
        meanC: (winterC + summerC) / 2 + amplitudeC * phase,
        dailyRangeC,
        wetDayShare: winterWetShare + ((summerWetShare - winterWetShare) * (phase + 1)) / 2,
    };
}
