import { countDaysBetween, getLocalDate, listDates } from '../core/dates';
import { FORECAST_RANGE_DAYS } from '../core/limits';
import type { IsoDate } from '../core/primitives';
import type { Trip } from './trip';

export type TripPhase = 'current' | 'upcoming' | 'past';
export type DateRange = Pick<Trip, 'startDate' | 'endDate'>;
type ZonedRange = DateRange & Pick<Trip, 'timeZone'>;

export function countTripDays({ startDate, endDate }: DateRange): number {
    return countDaysBetween(startDate, endDate) + 1;
}

/** A trip's days follow the destination's calendar, wherever the phone is. */
export function getTripPhase({ startDate, endDate, timeZone }: ZonedRange, now: number): TripPhase {
    const today = getLocalDate(now, timeZone);
    if (today < startDate) {
        return 'upcoming';
    }
    return today <= endDate ? 'current' : 'past';
}

/** Lists the trip's dates from today on. */
export function listRemainingDates(trip: ZonedRange, now: number): IsoDate[] {
    const today = getLocalDate(now, trip.timeZone);
    return listDates(trip.startDate, trip.endDate).filter((date) => date >= today);
}

export function isBeyondForecast(date: IsoDate, today: IsoDate): boolean {
    return countDaysBetween(today, date) > FORECAST_RANGE_DAYS;
}

export function listDatesBeyondForecast(trip: ZonedRange, now: number): IsoDate[] {
    const today = getLocalDate(now, trip.timeZone);
    return listDates(trip.startDate, trip.endDate).filter((date) => isBeyondForecast(date, today));
}
