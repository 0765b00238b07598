import type { WeatherProvider } from '@lapel/backend/src/features/weather/weatherProvider';
import { DAY_MS, getLocalDate, getLocalTimestamp, HOUR_MS } from '@lapel/domain/core/dates';
import type { Coordinates } from '@lapel/domain/core/primitives';
import { createRandomGenerator, hashText } from '@lapel/domain/core/random';
import type { WeatherHour, WeatherSymbol } from '@lapel/domain/weather/forecast';

const HOUR_COUNT = 11 * 24;
const YEAR_MS = 365.25 * DAY_MS;
/** The northern hemisphere is warmest about 200 days into the year. */
const MIDSUMMER_MS = 200 * DAY_MS;
const WARMEST_SOLAR_HOUR = 15;
const RAIN_CLOUDINESS = 0.74;

/** Varies smoothly between 0 and 1, with a new random value every `periodMs`. */
function getNoise(seedText: string, time: number, periodMs: number): number {
    const step = Math.floor(time / periodMs);
    const getValue = (index: number): number =>
        createRandomGenerator(hashText(`${seedText}:${index}`))();
    const weight = (1 - Math.cos((time / periodMs - step) * Math.PI)) / 2;
    return getValue(step) * (1 - weight) + getValue(step + 1) * weight;
}

function getSeasonalTempC(lat: number, time: number): number {
    const annualMeanC = 27 - 0.0062 * lat ** 2;
    const season = Math.cos((2 * Math.PI * (time - MIDSUMMER_MS)) / YEAR_MS);
    return annualMeanC + 0.15 * lat * season;
}

function getSymbol(cloudiness: number, precipMm: number, tempC: number): WeatherSymbol {
    if (precipMm > 0) {
        const rainSymbol = precipMm < 0.6 ? 'drizzle' : 'rain';
        return tempC < 1 ? 'snow' : rainSymbol;
    }
    if (cloudiness < 0.35) {
        return 'clear';
    }
    return cloudiness < 0.56 ? 'partlyCloudy' : 'cloudy';
}

function roundToTenth(value: number): number {
    return Math.round(value * 10) / 10;
}

function createHour({ lat, lon }: Coordinates, time: number): WeatherHour {
    const locationKey = `${lat},${lon}`;
    const cloudiness = getNoise(`cloud ${locationKey}`, time, 8 * HOUR_MS);
    const solarHour = time / HOUR_MS + lon / 15;
    const dailyCurve = Math.cos((2 * Math.PI * (solarHour - WARMEST_SOLAR_HOUR)) / 24);
    const anomalyC = 8 * (getNoise(`temperature ${locationKey}`, time, 2 * DAY_MS) - 0.5);
    const tempC = roundToTenth(
        getSeasonalTempC(lat, time) + anomalyC + dailyCurve * (5 - 3 * cloudiness),
    );
    const precipMm =
        cloudiness > RAIN_CLOUDINESS ? roundToTenth(0.3 + 10 * (cloudiness - RAIN_CLOUDINESS)) : 0;
    return {
        time,
        tempC,
        precipMm,
        windMs: roundToTenth(1 + 6 * getNoise(`wind ${locationKey}`, time, 12 * HOUR_MS)),
        symbol: getSymbol(cloudiness, precipMm, tempC),
    };
}

/** Invents weather by latitude and season. An hour at a location is the same in every answer. */
export function createFakeWeatherProvider(getNow: () => number): WeatherProvider {
    return {
        async getHourlyWeather(coordinates) {
            const { default: getTimeZone } = await import('@photostructure/tz-lookup');
            const timeZone = getTimeZone(coordinates.lat, coordinates.lon);
            const startTime = getLocalTimestamp(getLocalDate(getNow(), timeZone), 0, timeZone);
            const hours = Array.from({ length: HOUR_COUNT }, (_, index) =>
                createHour(coordinates, startTime + index * HOUR_MS),
            );
            return { timeZone, hours };
        },
    };
}
