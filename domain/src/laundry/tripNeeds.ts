import { countDaysBetween } from '../core/dates';
import type { IsoDate } from '../core/primitives';
import type { Outfit } from '../outfits/outfit';
import type { PackingItem, Trip } from '../trips/trip';

const TRIP_HORIZON_DAYS = 14;

export interface TripNeed {
    destinationName: string;
    date: IsoDate;
}

interface TripNeedsInput {
    trips: readonly Trip[];
    packingItems: readonly PackingItem[];
    outfitsById: Readonly<Record<string, Outfit | undefined>>;
    today: IsoDate;
}

/**
 * Maps garment ids to the first date on which a trip needs them: the day of departure, or a later
 * day's outfit once the trip has begun.
 */
export function getTripNeeds({
    trips,
    packingItems,
    outfitsById,
    today,
}: TripNeedsInput): Map<string, TripNeed> {
    const needs = new Map<string, TripNeed>();
    function addNeed(garmentId: string, need: TripNeed): void {
        const knownNeed = needs.get(garmentId);
        if (knownNeed === undefined || need.date < knownNeed.date) {
            needs.set(garmentId, need);
        }
    }
    for (const { id, destinationName, startDate, endDate, days } of trips) {
        if (endDate < today || countDaysBetween(today, startDate) > TRIP_HORIZON_DAYS) {
            continue;
        }
        const isUpcoming = startDate >= today;
        for (const { tripId, garmentId } of packingItems) {
            if (isUpcoming && tripId === id && garmentId !== null) {
                addNeed(garmentId, { destinationName, date: startDate });
            }
        }
        for (const [date, { outfitId }] of Object.entries(days)) {
            const outfit = outfitId === null ? undefined : outfitsById[outfitId];
            if (outfit?.deletedAt === null && (isUpcoming || date > today)) {
                const need = { destinationName, date: isUpcoming ? startDate : date };
                outfit.itemIds.forEach((garmentId) => addNeed(garmentId, need));
            }
        }
    }
    return needs;
}
