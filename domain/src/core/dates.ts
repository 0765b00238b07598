import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from './primitives';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getLocalDate(timestamp: number, timeZone: string): IsoDate {
    return formatISO(new TZDate(timestamp, timeZone), { representation: 'date' });
}

export function getLocalHour(timestamp: number, timeZone: string): number {
    return new TZDate(timestamp, timeZone).getHours();
}

/** Returns the timestamp at which `hour` starts on `date` in `timeZone`. */
export function getLocalTimestamp(date: IsoDate, hour: number, timeZone: string): number {
    const day = parseISO(date);
    return new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hour, timeZone).getTime();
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
