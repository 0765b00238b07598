import { z } from 'zod';

import { getLocalTimestamp, HOUR_MS } from '../core/dates';
import type { IsoDate } from '../core/primitives';
import type { WeatherHour } from '../weather/forecast';
import { estimateClassClimate, getSeasonAngle } from './climateModel/classModel';
import { correctForRegion, getRegionKey } from './climateModel/regionalModel';

/** A Köppen class such as `Csa`. Null where it is unknown, and latitude alone decides. */
export const climateClassSchema = z
    .string()
    .regex(/^[A-E][A-Za-z]{1,2}$/)
    .nullable();
export type ClimateClass = z.infer<typeof climateClassSchema>;

/** An estimate for a place and a time of year. Never present it as a forecast. */
export interface TypicalWeather {
    minTempC: number;
    maxTempC: number;
    precipitation: 'rare' | 'occasional' | 'frequent';
}

/** At or below this daytime high, what falls is snow. */
export const SNOW_TEMP_C = 3;

const WARMEST_HOUR = 15;
const SHOWER_HOURS = [13, 14, 15];

/** Without `climateClass` or `lon`, the estimate is not corrected for the region. */
export function getTypicalWeather(
    climateClass: ClimateClass,
    { lat, lon }: { lat: number; lon?: number },
    date: IsoDate,
): TypicalWeather {
    const seasonAngle = getSeasonAngle(date);
    const estimate = estimateClassClimate(climateClass, lat, seasonAngle);
    const { meanC, dailyRangeC, wetDayShare } =
        climateClass === null || lon === undefined
            ? estimate
            : correctForRegion(estimate, getRegionKey(climateClass, { lat, lon }), seasonAngle);
    return {
        minTempC: Math.round(meanC - dailyRangeC / 2),
        maxTempC: Math.round(meanC + dailyRangeC / 2),
        precipitation:
            wetDayShare >= 0.28 ? 'frequent' : wetDayShare >= 0.13 ? 'occasional' : 'rare',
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
