import { addDaysToDate, getLocalTimestamp, HOUR_MS } from '../core/dates';
import type { IsoDate } from '../core/primitives';
import type { Forecast, WeatherHour, WeatherSymbol } from './forecast';

const MIN_WET_PRECIPITATION_MM = 0.3;
const WET_SYMBOLS: readonly (WeatherSymbol | null)[] = ['rain', 'snow', 'thunder'];
const OUTLOOK_HOUR_COUNT = 12;
const DAYTIME_START_HOUR = 7;
const DAYTIME_END_HOUR = 22;
/** One wet hour does not make a rainy day. */
const MIN_WET_HOUR_COUNT = 2;

/** What precipitation does in the next 12 hours. */
export type PrecipitationOutlook =
    | { change: 'dry' }
    | { change: 'continues'; kind: 'rain' | 'snow' }
    | { change: 'starts' | 'ends'; kind: 'rain' | 'snow'; time: number };

export interface DaySummary {
    minTempC: number;
    maxTempC: number;
    precipMm: number;
    symbol: WeatherSymbol | null;
}

export function isWetHour({ precipMm, symbol }: WeatherHour): boolean {
    return precipMm === null ? WET_SYMBOLS.includes(symbol) : precipMm >= MIN_WET_PRECIPITATION_MM;
}

/** Lists the hour in progress and those after it, up to `hourCount` hours from `now`. */
export function listUpcomingHours(
    forecast: Forecast,
    now: number,
    hourCount: number,
): WeatherHour[] {
    return forecast.hours.filter(
        ({ time }) => time + HOUR_MS > now && time <= now + (hourCount - 1) * HOUR_MS,
    );
}

/** Returns null where the forecast has too little data to promise dry weather. */
export function getPrecipitationOutlook(
    forecast: Forecast,
    now: number,
): PrecipitationOutlook | null {
    const hours = listUpcomingHours(forecast, now, OUTLOOK_HOUR_COUNT);
    const firstWetHour = hours.find(isWetHour);
    if (firstWetHour === undefined) {
        const knownHours = hours.filter(({ precipMm, symbol }) => (precipMm ?? symbol) !== null);
        return knownHours.length === OUTLOOK_HOUR_COUNT ? { change: 'dry' } : null;
    }
    const kind = firstWetHour.symbol === 'snow' ? 'snow' : 'rain';
    if (firstWetHour.time > now) {
        return { change: 'starts', kind, time: firstWetHour.time };
    }
    const firstDryHour = hours.find((hour) => !isWetHour(hour));
    return firstDryHour
        ? { change: 'ends', kind, time: firstDryHour.time }
        : { change: 'continues', kind };
}

function findCommonestSymbol(hours: readonly WeatherHour[]): WeatherSymbol | null {
    const symbols = hours.flatMap(({ symbol }) => symbol ?? []);
    const countSymbol = (symbol: WeatherSymbol): number =>
        symbols.filter((other) => other === symbol).length;
    return (
        [...new Set(symbols)].sort(
            (first, second) => countSymbol(second) - countSymbol(first),
        )[0] ?? null
    );
}

/** Summarises `date` on the forecast's own calendar. Returns null if it has no hour of that date. */
export function summariseDay(forecast: Forecast, date: IsoDate): DaySummary | null {
    const listHours = (startHour: number, endDate: IsoDate, endHour: number): WeatherHour[] => {
        const start = getLocalTimestamp(date, startHour, forecast.timeZone);
        const end = getLocalTimestamp(endDate, endHour, forecast.timeZone);
        return forecast.hours.filter(({ time }) => time >= start && time < end);
    };
    const hours = listHours(0, addDaysToDate(date, 1), 0);
    if (hours.length === 0) {
        return null;
    }
    const daytimeHours = listHours(DAYTIME_START_HOUR, date, DAYTIME_END_HOUR);
    const wetHours = daytimeHours.filter(isWetHour);
    const temperatures = hours.map(({ tempC }) => tempC);
    return {
        minTempC: Math.min(...temperatures),
        maxTempC: Math.max(...temperatures),
        precipMm: hours.reduce((total, { precipMm }) => total + (precipMm ?? 0), 0),
        symbol:
            findCommonestSymbol(wetHours.length >= MIN_WET_HOUR_COUNT ? wetHours : daytimeHours) ??
            findCommonestSymbol(hours),
    };
}
