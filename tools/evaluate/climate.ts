import { readFile } from 'node:fs/promises';

import { findClimateClass } from '@lapel/backend/src/features/trips/seasonService';
import { searchCities } from '@lapel/backend/src/features/weather/cityService';
import { getMean } from '@lapel/domain/core/numbers';
import { getTypicalWeather } from '@lapel/domain/trips/climate';
import { z } from 'zod';

import { getPercentile, roundTo } from '../benchmark/support/timing';
import { getMidMonthDate } from '../climate/stationNormals';

const samplesSchema = z
    .array(
        z.object({
            city: z.string(),
            country: z.string(),
            monthlyAvg: z.array(z.object({ high: z.number(), low: z.number() })).length(12),
        }),
    )
    .min(1);

/** Compares typical highs and lows with cities' monthly averages. Lists the cities' errors on standard error. */
export async function runEvaluation(dataPath: string): Promise<object> {
    const samples = samplesSchema.parse(JSON.parse(await readFile(dataPath, 'utf8')));
    const errorsByCity: number[][] = [];
    for (const { city: name, country, monthlyAvg } of samples) {
        const cities = await searchCities(name, 'en');
        const city = cities.find((candidate) => candidate.country === country) ?? cities[0];
        if (city === undefined) {
            console.error(`${name}: not found`);
            continue;
        }
        const climateClass = await findClimateClass(city);
        const errorsC = monthlyAvg.flatMap(({ high, low }, monthIndex) => {
            const weather = getTypicalWeather(climateClass, city, getMidMonthDate(monthIndex));
            return [Math.abs(weather.maxTempC - high), Math.abs(weather.minTempC - low)];
        });
        console.error(
            `${name} (${city.country}, ${climateClass}): up to ${Math.max(...errorsC)} °C`,
        );
        errorsByCity.push(errorsC);
    }
    const errorsC = errorsByCity.flat();
    return {
        cityCount: errorsByCity.length,
        meanErrorC: roundTo(getMean(errorsC), 2),
        p95ErrorC: getPercentile(errorsC, 0.95),
        maxErrorC: Math.max(...errorsC),
    };
}
