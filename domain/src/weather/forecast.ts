import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../core/limits';
import { coordinatesSchema, timestampSchema, timeZoneSchema } from '../core/primitives';

const WEATHER_SYMBOLS = [
    'clear',
    'partlyCloudy',
    'cloudy',
    'fog',
    'drizzle',
    'rain',
    'snow',
    'thunder',
] as const;
const weatherSymbolSchema = z.enum(WEATHER_SYMBOLS);
export type WeatherSymbol = z.infer<typeof weatherSymbolSchema>;

/** Null means that the provider gave no value, which is not 0. */
const weatherHourSchema = z.object({
    /** The start of the hour. */
    time: timestampSchema,
    tempC: z.number(),
    precipMm: z.number().nullable(),
    windMs: z.number().nullable(),
    symbol: weatherSymbolSchema.nullable(),
});
export type WeatherHour = z.infer<typeof weatherHourSchema>;

export const forecastSchema = coordinatesSchema.extend({
    timeZone: timeZoneSchema,
    fetchedAt: timestampSchema,
    hours: z.array(weatherHourSchema).max(12 * 24),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const citySchema = coordinatesSchema.extend({
    name: z.string().max(MAX_NAME_LENGTH),
    /** The state or province, where it tells two cities of one name apart. */
    region: z.string().nullable(),
    /** The country's name in the requested language. */
    country: z.string(),
    timeZone: timeZoneSchema,
});
export type City = z.infer<typeof citySchema>;
