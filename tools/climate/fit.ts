/**
 * Fits the regional corrections of the typical climate.
 * Usage: npx tsx tools/climate/fit.ts <directory of CLIMAT reports and their station list>
 */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { findClimateClass } from '@lapel/backend/src/features/trips/seasonService';
import { loadCityIndex } from '@lapel/backend/src/features/weather/cityIndex';
import { getMean } from '@lapel/domain/core/numbers';
import { estimateClassClimate, getSeasonAngle } from '@lapel/domain/trips/climateModel/classModel';
import { getRegionKey, listSeasonTerms } from '@lapel/domain/trips/climateModel/regionalModel';

import { roundTo } from '../benchmark/support/timing';
import { getMidMonthDate, readStations, type Station } from './stationNormals';

const OUTPUT_PATH = join(__dirname, '../../domain/src/trips/climateModel/regionalCorrections.json');

const MAX_CITY_DISTANCE_DEGREES = 0.3;
const MIN_POPULATION = 10_000;
/** A lone station of this population moves its region half of the way to its own values. */
const PRIOR_POPULATION = 10_000;

interface Sample {
    correction: number[];
    weight: number;
}

/** Least squares. The terms are orthogonal over the year, so each is fitted alone. */
function fitStation(station: Station, climateClass: string): number[] {
    const residuals = station.months.map(({ highC, lowC }, monthIndex) => {
        const seasonAngle = getSeasonAngle(getMidMonthDate(monthIndex));
        const { meanC, dailyRangeC } = estimateClassClimate(climateClass, station.lat, seasonAngle);
        return {
            terms: listSeasonTerms(seasonAngle),
            meanC: (highC + lowC) / 2 - meanC,
            dailyRangeC: highC - lowC - dailyRangeC,
        };
    });
    const weights = listSeasonTerms(0).map(
        (_, index) =>
            getMean(residuals.map(({ terms, meanC }) => (terms[index] ?? 0) * meanC)) /
            getMean(residuals.map(({ terms }) => (terms[index] ?? 0) ** 2)),
    );
    return [...weights, getMean(residuals.map(({ dailyRangeC }) => dailyRangeC))];
}

/** A weighted mean that shrinks towards no correction. */
function combineSamples(samples: readonly Sample[]): number[] {
    const totalWeight = samples.reduce(
        (sum, { weight }) => sum + weight,
        Math.sqrt(PRIOR_POPULATION),
    );
    return (samples[0]?.correction ?? []).map((_, index) => {
        const total = samples.reduce(
            (sum, { correction, weight }) => sum + weight * (correction[index] ?? 0),
            0,
        );
        return roundTo(total / totalWeight, 1);
    });
}

/** Trips go to towns, so a station counts by the population around it, and a summit not at all. */
async function fitTable(dataDirectory: string): Promise<Record<string, number[]>> {
    const { cities } = await loadCityIndex();
    const samplesByKey = new Map<string, Sample[]>();
    for (const station of readStations(dataDirectory)) {
        const population = cities
            .filter(
                ({ lat, lon }) =>
                    Math.hypot(lat - station.lat, lon - station.lon) <= MAX_CITY_DISTANCE_DEGREES,
            )
            .reduce((sum, city) => sum + city.population, 0);
        const climateClass = await findClimateClass(station);
        if (climateClass !== null && population >= MIN_POPULATION) {
            const key = getRegionKey(climateClass, station);
            const sample = {
                correction: fitStation(station, climateClass),
                weight: Math.sqrt(population),
            };
            samplesByKey.set(key, [...(samplesByKey.get(key) ?? []), sample]);
        }
    }
    console.log(`${[...samplesByKey.values()].flat().length} stations, ${samplesByKey.size} rows`);
    return Object.fromEntries(
        [...samplesByKey]
            .sort(([first], [second]) => (first < second ? -1 : 1))
            .map(([key, samples]) => [key, combineSamples(samples)]),
    );
}

const [dataDirectory] = process.argv.slice(2);
if (dataDirectory === undefined) {
    throw new Error('Usage: npx tsx tools/climate/fit.ts <directory of CLIMAT reports>');
}
void fitTable(dataDirectory).then((table) => writeFileSync(OUTPUT_PATH, JSON.stringify(table)));
