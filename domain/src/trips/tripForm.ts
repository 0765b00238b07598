import { z } from 'zod';

import { listDates } from '../core/dates';
import { MAX_PROMPT_LENGTH, MAX_TRIP_DAY_COUNT } from '../core/limits';
import { dateSchema, type IsoDate } from '../core/primitives';
import { type Trip, tripSchema } from './trip';
import { countTripDays, type DateRange } from './tripDates';

export type DateRangeError = 'endBeforeStart' | 'tooLong';

export function getDateRangeError(range: DateRange): DateRangeError | null {
    const dayCount = countTripDays(range);
    if (dayCount < 1) {
        return 'endBeforeStart';
    }
    return dayCount > MAX_TRIP_DAY_COUNT ? 'tooLong' : null;
}

const destinationSchema = tripSchema.pick({
    destinationName: true,
    lat: true,
    lon: true,
    timeZone: true,
});

export const tripFormSchema = z.object({
    destination: destinationSchema.nullable().pipe(destinationSchema),
    dates: z
        .object({ startDate: dateSchema, endDate: dateSchema })
        .nullable()
        .pipe(z.custom<DateRange>((range) => range && !getDateRangeError(range as DateRange))),
    /** Keyed by date. It may hold dates outside `dates`, so that widening them again loses nothing. */
    plans: z.record(dateSchema, z.string().trim().max(MAX_PROMPT_LENGTH).optional()),
});
export type TripFormValues = z.input<typeof tripFormSchema>;
export type TripForm = z.output<typeof tripFormSchema>;

export function toTripFormValues(trip: Trip | undefined): TripFormValues {
    if (trip === undefined) {
        return { destination: null, dates: null, plans: {} };
    }
    const { destinationName, lat, lon, timeZone, startDate, endDate, days } = trip;
    return {
        destination: { destinationName, lat, lon, timeZone },
        dates: { startDate, endDate },
        plans: Object.fromEntries(
            listDates(startDate, endDate).map((date) => [date, days[date]?.plan ?? '']),
        ),
    };
}

/** Lists the dates outside the form's range that have a plan. */
export function listDroppedPlanDates({ dates, plans }: TripForm): IsoDate[] {
    return Object.keys(plans)
        .filter((date) => plans[date] && (date < dates.startDate || date > dates.endDate))
        .sort();
}

/** A day keeps its chosen outfit while its plan is unchanged. */
export function toTripFields(
    { destination, dates, plans }: TripForm,
    previousDays: Trip['days'],
): Omit<Trip, 'id' | 'createdAt' | 'deletedAt' | 'unpackedAt'> {
    const days = listDates(dates.startDate, dates.endDate).map((date) => {
        const plan = plans[date] ?? '';
        const previousDay = previousDays[date];
        return [date, previousDay?.plan === plan ? previousDay : { plan, outfitId: null }] as const;
    });
    return { ...destination, ...dates, days: Object.fromEntries(days) };
}
