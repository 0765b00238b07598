import {
    addDaysToDate,
    getLocalDate,
    getLocalHour,
    getLocalTimestamp,
    HOUR_MS,
} from '../../core/dates';
import { clampValue } from '../../core/numbers';
import type { IsoDate } from '../../core/primitives';
import type { DayPart, OutfitRequest } from '../../requests/outfitRequest';
import type { WeatherHour } from '../../weather/forecast';
import { isWetHour } from '../../weather/outlook';
import type { StylistContext } from '../context';
import type { WearWeather } from '../results';
import { DRESS_CODES, type DressCode, OPEN_DRESS_CODE } from './occasions';

/** The forecast hours that decide an outfit. */
export interface WearForecast {
    date: IsoDate;
    /** By felt temperature, so a windy hour can be colder than the lowest reading. */
    coldestHour: WeatherHour;
    warmestHour: WeatherHour;
    firstWetHour: WeatherHour | null;
    minTempC: number;
    isSunny: boolean;
}

const DAY_PART_HOURS: Record<DayPart, DressCode['hours']> = {
    morning: [8, 12],
    afternoon: [12, 18],
    evening: [18, 23],
};

const MIN_WEAR_HOUR_COUNT = 3;
const CALM_WIND_MS = 3;
export const STRONG_WIND_MS = 6;
const SUNSET_HOUR = 18;

/** The North American wind chill index, phased in because the clothing model assumes a breeze. */
export function getFeltTempC({ tempC, windMs }: WeatherHour): number {
    const speedMs = Math.max(0, windMs ?? 0);
    const windTerm = (3.6 * speedMs) ** 0.16;
    const windChillC = 13.12 + 0.6215 * tempC + (0.3965 * tempC - 11.37) * windTerm;
    const share = clampValue((speedMs - CALM_WIND_MS) / (STRONG_WIND_MS - CALM_WIND_MS), 0, 1);
    return tempC - share * Math.max(0, tempC - windChillC);
}

interface WearPeriod {
    date: IsoDate;
    startHour: number;
    startTime: number;
    endTime: number;
}

function getWearPeriod({ now, timeZone }: StylistContext, request: OutfitRequest): WearPeriod {
    const { occasion, dayPart } = request;
    const usualHours = (occasion ? DRESS_CODES[occasion] : OPEN_DRESS_CODE).hours;
    const [startHour, endHour] = dayPart ? DAY_PART_HOURS[dayPart] : usualHours;
    const currentHour = getLocalHour(now, timeZone);
    // "Work" asked for at night means the next working day, unless the request says "today".
    const isScheduled = dayPart === null ? usualHours[1] < 20 : dayPart !== 'evening';
    const dayOffset = request.dayOffset ?? (isScheduled && currentHour >= endHour ? 1 : 0);
    const date = addDaysToDate(getLocalDate(now, timeZone), dayOffset);
    const firstHour = dayOffset === 0 ? Math.max(startHour, currentHour) : startHour;
    const startTime = getLocalTimestamp(date, firstHour, timeZone);
    const hourCount = Math.max(MIN_WEAR_HOUR_COUNT, endHour - firstHour);
    return { date, startHour: firstHour, startTime, endTime: startTime + hourCount * HOUR_MS };
}

/** Returns null where the context has no forecast for the request's hours. */
export function getWearForecast(
    context: StylistContext,
    request: OutfitRequest,
): WearForecast | null {
    if (context.hours === null) {
        return null;
    }
    const { date, startHour, startTime, endTime } = getWearPeriod(context, request);
    const hours = context.hours.filter(({ time }) => time + HOUR_MS > startTime && time < endTime);
    if (hours.length === 0) {
        return null;
    }
    const clearHourCount = hours.filter((hour) => hour.symbol === 'clear').length;
    return {
        date,
        coldestHour: hours.reduce((coldest, hour) =>
            getFeltTempC(hour) < getFeltTempC(coldest) ? hour : coldest,
        ),
        warmestHour: hours.reduce((warmest, hour) => (hour.tempC > warmest.tempC ? hour : warmest)),
        firstWetHour: hours.find(isWetHour) ?? null,
        minTempC: Math.min(...hours.map((hour) => hour.tempC)),
        isSunny: startHour < SUNSET_HOUR && clearHourCount >= hours.length / 2,
    };
}

export function toWearWeather(forecast: WearForecast | null): WearWeather | null {
    return (
        forecast && {
            date: forecast.date,
            minTempC: forecast.minTempC,
            maxTempC: forecast.warmestHour.tempC,
            isWet: forecast.firstWetHour !== null,
        }
    );
}
