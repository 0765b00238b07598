import { AppError } from '@lapel/domain/core/errors';
import { type Coordinates, timeZoneSchema } from '@lapel/domain/core/primitives';
import type { WeatherHour, WeatherSymbol } from '@lapel/domain/weather/forecast';
import { z } from 'zod';

import { getOptionalSetting } from '../core/settings';
import type { WeatherProvider } from '../features/weather/weatherProvider';

/** Shorter than the call's deadline, so that a slow server reads as unavailable weather. */
const REQUEST_TIMEOUT_MS = 8000;

const WMO_CODES: Record<WeatherSymbol, readonly number[]> = {
    clear: [0, 1],
    partlyCloudy: [2],
    cloudy: [3],
    fog: [45, 48],
    drizzle: [51, 53, 55, 56, 57],
    rain: [61, 63, 65, 66, 67, 80, 81, 82],
    snow: [71, 73, 75, 77, 85, 86],
    thunder: [95, 96, 99],
};

const SYMBOLS_BY_CODE = new Map(
    Object.entries(WMO_CODES).flatMap(([symbol, codes]) =>
        codes.map((code): [number | null | undefined, WeatherSymbol] => [
            code,
            symbol as WeatherSymbol,
        ]),
    ),
);

const seriesSchema = z.array(z.number().nullable());

const responseSchema = z.object({
    timezone: timeZoneSchema,
    hourly: z.object({
        time: z.array(z.number().int()),
        temperature_2m: seriesSchema,
        precipitation: seriesSchema.default([]),
        wind_speed_10m: seriesSchema.default([]),
        weather_code: seriesSchema.default([]),
    }),
});

function createForecastUrl(serverUrl: string, { lat, lon }: Coordinates): URL {
    const url = new URL(serverUrl);
    url.pathname = url.pathname.replace(/(\/v1\/forecast)?\/?$/, '/v1/forecast');
    const parameters = {
        latitude: String(lat),
        longitude: String(lon),
        hourly: 'temperature_2m,precipitation,weather_code,wind_speed_10m',
        wind_speed_unit: 'ms',
        // ISO times would carry one UTC offset for the whole range, across a clock change.
        timeformat: 'unixtime',
        timezone: 'auto',
        forecast_days: '11',
    };
    Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, value));
    return url;
}

/** An hour without a temperature is left out. */
function toHours({ hourly }: z.infer<typeof responseSchema>): WeatherHour[] {
    return hourly.time.flatMap((seconds, index) => {
        const tempC = hourly.temperature_2m[index] ?? null;
        if (tempC === null) {
            return [];
        }
        return {
            time: seconds * 1000,
            tempC,
            precipMm: hourly.precipitation[index] ?? null,
            windMs: hourly.wind_speed_10m[index] ?? null,
            symbol: SYMBOLS_BY_CODE.get(hourly.weather_code[index]) ?? null,
        };
    });
}

async function fetchResponse(
    url: URL,
    signal: AbortSignal,
): Promise<z.infer<typeof responseSchema>> {
    const response = await fetch(url, {
        signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    });
    if (!response.ok) {
        throw new Error(`HTTP ${response.status} ${(await response.text()).slice(0, 200)}`);
    }
    return responseSchema.parse(await response.json());
}

/** A client for the Open-Meteo server at `WEATHER_API_URL`. There is no default server. */
export const openMeteoProvider: WeatherProvider = {
    async getHourlyWeather(coordinates, signal) {
        const serverUrl = getOptionalSetting('WEATHER_API_URL');
        if (serverUrl === null || !URL.canParse(serverUrl)) {
            throw new AppError('weatherUnavailable', 'WEATHER_API_URL is not set to a URL');
        }
        const response = await fetchResponse(
            createForecastUrl(serverUrl, coordinates),
            signal,
        ).catch((error: unknown) => {
            throw new AppError(
                'weatherUnavailable',
                `The forecast request failed: ${String(error).slice(0, 300)}`,
            );
        });
        const hours = toHours(response);
        if (hours.length === 0) {
            throw new AppError('weatherUnavailable', 'The forecast has no hour with a temperature');
        }
        return { timeZone: response.timezone, hours };
    },
};
