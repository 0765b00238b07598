import type { Coordinates } from '../../core/primitives';
import type { ClimateEstimate } from './classModel';
import REGIONAL_CORRECTIONS from './regionalCorrections.json';

/** The size of a region in degrees. */
const REGION_SIZE = { lat: 5, lon: 10 };

/**
 * How the stations of one class in one region differ from the class model: the weights of
 * `listSeasonTerms` for the mean temperature, then a shift of the daily range, all in °C.
 * `tools/climate/fit.ts` writes the table.
 */
const CORRECTIONS: Partial<Record<string, number[]>> = REGIONAL_CORRECTIONS;

/** Names a class and the south-west corner of a region: "Dwa 35 120". */
export function getRegionKey(climateClass: string, { lat, lon }: Coordinates): string {
    const south = Math.floor(lat / REGION_SIZE.lat) * REGION_SIZE.lat;
    const west = Math.floor(lon / REGION_SIZE.lon) * REGION_SIZE.lon;
    return `${climateClass} ${south} ${west}`;
}

/** A constant and the first harmonic of the year. */
export function listSeasonTerms(seasonAngle: number): number[] {
    return [1, Math.cos(seasonAngle), Math.sin(seasonAngle)];
}

/** Returns `estimate` unchanged for a region without stations. */
export function correctForRegion(
    estimate: ClimateEstimate,
    regionKey: string,
    seasonAngle: number,
): ClimateEstimate {
    const weights = CORRECTIONS[regionKey] ?? [];
    const terms = listSeasonTerms(seasonAngle);
    return {
        ...estimate,
        meanC: terms.reduce(
            (sum, term, index) => sum + term * (weights[index] ?? 0),
            estimate.meanC,
        ),
        dailyRangeC: estimate.dailyRangeC + (weights[terms.length] ?? 0),
    };
}
