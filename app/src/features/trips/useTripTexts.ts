import { countDaysBetween, getLocalDate } from '@lapel/domain/core/dates';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { capitaliseText } from '@lapel/domain/core/text';
import { isInLaundry } from '@lapel/domain/garments/garment';
import { getMonthStart } from '@lapel/domain/history/calendar';
import type { PackingRow } from '@lapel/domain/trips/packingList';
import type { TripTip } from '@lapel/domain/trips/results';
import type { Trip } from '@lapel/domain/trips/trip';
import { countTripDays, type DateRange, getTripPhase } from '@lapel/domain/trips/tripDates';
import { useTranslation } from 'react-i18next';

import { useNow, useTimeZone } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { joinDetails } from '../../i18n/joinDetails';

const DAYS_PER_WEEK = 7;
const MAX_NAMED_DAY_COUNT = 3;
/** The day in a formatted date, with the full stop that German puts after it. */
const DAY_NUMBER_PATTERN = /\b\d{1,2}\b\.?/;

interface TripTexts {
    /** "15–18 Jan", or "30 Jan – 2 Feb". */
    formatRange(range: DateRange): string;
    formatRangeWithLength(range: DateRange): string;
    formatRangeWithTiming(trip: Trip): string;
    /** Weekdays while each occurs once in the trip, else dates. */
    formatDays(trip: Trip, dates: readonly IsoDate[]): string;
    /** "In 3 days", "Day 2 of 4", or the length of a past trip. */
    describeTiming(trip: Trip): string;
    getRowTitle(row: PackingRow): string;
    /** What stands in the way of packing the row, who added it, and the days that it serves. */
    describeRow(trip: Trip, row: PackingRow, tips: readonly TripTip[]): string;
}

export function useTripTexts(): TripTexts {
    const { t } = useTranslation(['trips', 'laundry', 'common']);
    const { formatDate } = useFormatters();
    const now = useNow();
    const today = getLocalDate(now, useTimeZone());

    function formatRange({ startDate, endDate }: DateRange): string {
        const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
        const end = formatDate(endDate, isThisYear ? 'dayMonth' : 'dayMonthYear');
        if (startDate === endDate) {
            return end;
        }
        const start = formatDate(startDate, 'dayMonth');
        // Hermes has no `Intl.DateTimeFormat.formatRange`.
        return getMonthStart(startDate) === getMonthStart(endDate)
            ? end.replace(
                  DAY_NUMBER_PATTERN,
                  (endDay) => `${start.match(DAY_NUMBER_PATTERN)?.[0]}–${endDay}`,
              )
            : `${start} – ${end}`;
    }

    function describeTiming(trip: Trip): string {
        const dayIndex = countDaysBetween(trip.startDate, getLocalDate(now, trip.timeZone));
        const dayCount = countTripDays(trip);
        if (dayIndex < 0) {
            return t('timing.startsIn', { count: -dayIndex });
        }
        return dayIndex < dayCount
            ? t('timing.dayOf', { day: dayIndex + 1, dayCount })
            : t('dayCount', { count: dayCount });
    }

    function formatDays(trip: Trip, dates: readonly IsoDate[]): string {
        const weekdayStyle = dates.length > 2 ? 'shortWeekday' : 'weekday';
        const style = countTripDays(trip) > DAYS_PER_WEEK ? 'dayMonth' : weekdayStyle;
        const isShortened = dates.length > MAX_NAMED_DAY_COUNT + 1;
        const namedDates = isShortened ? dates.slice(0, MAX_NAMED_DAY_COUNT) : dates;
        const days = namedDates.map((date) => formatDate(date, style)).join(', ');
        return isShortened
            ? t('moreDays', { days, count: dates.length - namedDates.length })
            : days;
    }

    function describeUse(trip: Trip, { garments }: PackingRow, tips: readonly TripTip[]): string {
        const tipsWithPiece = tips.filter(({ outfit }) =>
            garments.some(({ id }) => outfit?.itemIds.includes(id)),
        );
        const dates = [...new Set(tipsWithPiece.map(({ date }) => date))];
        const isDaily = dates.length > 2 && dates.length === countTripDays(trip);
        return isDaily ? t('packing.everyDay') : capitaliseText(formatDays(trip, dates));
    }

    function describeLaundry(trip: Trip, { garments, isPacked }: PackingRow): string {
        const laundryPieces = garments.filter(isInLaundry);
        const count = laundryPieces.length;
        if (count === 0) {
            return '';
        }
        if (laundryPieces.every(({ laundryState }) => laundryState === 'washing')) {
            return garments.length > 1
                ? t('laundry:summary.washing', { count })
                : t('common:laundryStates.washing');
        }
        if (getTripPhase(trip, now) !== 'upcoming' && (isPacked || today !== trip.startDate)) {
            return garments.length > 1
                ? t('packing.dirtyCount', { count })
                : t('packing.inLaundry');
        }
        return garments.length > 1 ? t('packing.washCount', { count }) : t('packing.washFirst');
    }

    return {
        formatDays,
        formatRange,
        formatRangeWithLength: (range) =>
            joinDetails([formatRange(range), t('dayCount', { count: countTripDays(range) })]),
        formatRangeWithTiming: (trip) => joinDetails([formatRange(trip), describeTiming(trip)]),
        describeTiming,
        getRowTitle({ garments, items }) {
            const name = garments[0]?.name ?? items[0].text ?? '';
            return garments.length > 1
                ? t('laundry:batch.name', { name, count: garments.length })
                : name;
        },
        describeRow(trip, row, tips) {
            const laundry = describeLaundry(trip, row);
            const isAddedByApp =
                !row.isPacked && row.items.every(({ addedBy }) => addedBy === 'app');
            return joinDetails([
                laundry || (isAddedByApp && t('packing.addedForYou')),
                describeUse(trip, row, tips),
            ]);
        },
    };
}
