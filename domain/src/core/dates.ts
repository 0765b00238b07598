import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from './primitives';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
    const format =
        formatsByTimeZone.get(timeZone) ??
        new Intl.DateTimeFormat('en-US', {
            year: 'numeric',
            month: 'numeric',
            day: 'numeric',
            hour: 'numeric',
            minute: 'numeric',
            hourCycle: 'h23',
            timeZone,
        });
    formatsByTimeZone.set(timeZone, format);
    return format;
}

/**
 * Returns a `Date` whose UTC fields are the local time in `timeZone`, to the minute. `@date-fns/tz`
 * would do this too, but on Hermes it requires polyfills that bundle the time zone database.
 */
function getLocalTime(timestamp: number, timeZone: string): Date {
    const fields = getFormat(timeZone).format(timestamp).match(/\d+/g) ?? [];
    const [month = NaN, day, year = NaN, hour, minute] = fields.map(Number);
    return new Date(Date.UTC(year, month - 1, day, hour, minute));
}

export function getLocalDate(timestamp: number, timeZone: string): IsoDate {
    return getLocalTime(timestamp, timeZone).toISOString().slice(0, 10);
}

export function getLocalHour(timestamp: number, timeZone: string): number {
    return getLocalTime(timestamp, timeZone).getUTCHours();
}

/**
 * Returns the timestamp at which `hour` starts on `date` in `timeZone`. An hour that a clock change
 * repeats gives its first start, and one that it skips gives the start of the next hour.
 */
export function getLocalTimestamp(date: IsoDate, hour: number, timeZone: string): number {
    const localTime = Date.parse(date) + hour * HOUR_MS;
    const getOffset = (timestamp: number): number =>
        getLocalTime(timestamp, timeZone).getTime() - timestamp;
    const earlierOffset = getOffset(localTime - DAY_MS);
    const offset = [earlierOffset, getOffset(localTime + DAY_MS)].find(
        (candidate) => getOffset(localTime - candidate) === candidate,
    );
    return localTime - (offset ?? earlierOffset);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
    return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
    return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
    const length = countDaysBetween(startDate, endDate) + 1;
    return Array.from({ length }, (_, index) => addDaysToDate(startDate, index));
}
