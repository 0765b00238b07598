import { countDaysBetween, getLocalDate } from '../core/dates';
import { type Garment, isInLaundry } from '../garments/garment';
import { createWashOrPutBackChanges, isDueForWash } from '../laundry/stateMachine';
import { type Change, updateDocument } from '../sync/change';
import { listSectionGarments, listTickedGarments, type PackingSection } from './packingList';
import type { Trip } from './trip';
import { countTripDays } from './tripDates';

const MAX_OFFER_AGE_DAYS = 14;

/**
 * Lists the pieces that travelled and are washable or still being worn. Where nothing was ticked,
 * the whole list travelled.
 */
export function listPiecesToUnpack(sections: readonly PackingSection[]): Garment[] {
    const tickedGarments = listTickedGarments(sections);
    return (tickedGarments.length > 0 ? tickedGarments : listSectionGarments(sections)).filter(
        (garment) =>
            garment.wearsPerWash === null ? garment.laundryState === 'worn' : !isInLaundry(garment),
    );
}

export function isUnpackingOffered(trip: Trip, now: number): boolean {
    if (trip.unpackedAt !== null) {
        return false;
    }
    const ageDays = countDaysBetween(trip.endDate, getLocalDate(now, trip.timeZone));
    return ageDays > 0 && ageDays <= MAX_OFFER_AGE_DAYS;
}

/** Few people log every wear on holiday, so a piece that the trip could have used up counts too. */
export function needsWashAfterTrip(garment: Garment, trip: Trip): boolean {
    return isDueForWash(garment) || (garment.wearsPerWash ?? Infinity) <= countTripDays(trip);
}

/** Sends `washIds` to Dirty and puts the other `garments` back. */
export function createUnpackingChanges(
    tripId: string,
    garments: readonly Garment[],
    washIds: readonly string[],
    timestamp: number,
): Change[] {
    return [
        updateDocument('trips', tripId, { unpackedAt: timestamp }),
        ...createWashOrPutBackChanges(garments, washIds, timestamp),
    ];
}
