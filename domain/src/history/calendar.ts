import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, listDates } from '../core/dates';
import type { IsoDate } from '../core/primitives';
import type { Wear } from '../outfits/outfit';

const WEEK_LENGTH = 7;

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
    const monthStart = parseISO(`${date.slice(0, 7)}-01`);
    return formatISO(addMonths(monthStart, monthOffset), { representation: 'date' });
}

/** Lists the first day of each month from that of `startDate` to that of `endDate`. */
export function listMonthStarts(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
    const length = differenceInCalendarMonths(parseISO(endDate), parseISO(startDate)) + 1;
    return Array.from({ length }, (_, index) => getMonthStart(startDate, index));
}

/** Lists the whole weeks that cover a month. `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function listMonthWeeks(monthStart: IsoDate, firstWeekday: number): IsoDate[][] {
    const leadingDayCount =
        (getDay(parseISO(monthStart)) - firstWeekday + WEEK_LENGTH) % WEEK_LENGTH;
    const nextMonthStart = getMonthStart(monthStart, 1);
    const weeks: IsoDate[][] = [];
    let weekStart = addDaysToDate(monthStart, -leadingDayCount);
    while (weekStart < nextMonthStart) {
        weeks.push(listDates(weekStart, addDaysToDate(weekStart, WEEK_LENGTH - 1)));
        weekStart = addDaysToDate(weekStart, WEEK_LENGTH);
    }
    return weeks;
}

/** Within a date, the wears keep the order in which they were logged. */
export function groupWearsByDate(wears: readonly Wear[]): Map<IsoDate, Wear[]> {
    const wearsByDate = new Map<IsoDate, Wear[]>();
    for (const wear of [...wears].sort((a, b) => a.createdAt - b.createdAt)) {
        wearsByDate.set(wear.date, [...(wearsByDate.get(wear.date) ?? []), wear]);
    }
    return wearsByDate;
}
