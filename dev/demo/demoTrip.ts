import { addDaysToDate, getLocalDate } from '@lapel/domain/core/dates';
import type { PackingItem, Trip } from '@lapel/domain/trips/trip';

import { buildPackingItem, buildPlannedTrip } from '../testing/factories/tripFactories';

const PLANS = ['Flight, then dinner', 'Sightseeing', 'Hike in Sintra', 'Brunch and flight home'];
const PACKED_IDS = ['demo-straight-jeans', 'demo-burgundy-cable-knit', 'demo-breton-top'];
const UNPACKED_IDS = ['demo-blue-striped-shirt', 'demo-brown-chelsea-boots'];

/** A long weekend in five days, half packed from the demo wardrobe, so that Complete has work to do. */
export function createDemoTrip(now: number): { trips: [Trip]; packingItems: PackingItem[] } {
    const startDate = addDaysToDate(getLocalDate(now, 'Europe/Lisbon'), 5);
    const trip = buildPlannedTrip(PLANS, { id: 'demo-lisbon', createdAt: now, startDate });
    return {
        trips: [trip],
        packingItems: [
            ...PACKED_IDS.map((id) => buildPackingItem(trip.id, id, { packed: true })),
            ...UNPACKED_IDS.map((id) => buildPackingItem(trip.id, id)),
            buildPackingItem(trip.id, 'passport', { garmentId: null, text: 'Passport' }),
        ],
    };
}
