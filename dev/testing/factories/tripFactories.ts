import { addDaysToDate } from '@lapel/domain/core/dates';
import type { Garment } from '@lapel/domain/garments/garment';
import { createBlankContext } from '@lapel/domain/stylist/context';
import type { ClimateClass } from '@lapel/domain/trips/climate';
import { createPackingInput, type PackingInput } from '@lapel/domain/trips/packingInput';
import type { PackingItem, Trip } from '@lapel/domain/trips/trip';
import type { Forecast } from '@lapel/domain/weather/forecast';

import { createTestId } from './coreFactories';

/** Friday to Monday, three days after the tests' today. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
    return {
        id: createTestId('trip'),
        createdAt: 1,
        deletedAt: null,
        destinationName: 'Lisbon',
        lat: 38.72,
        lon: -9.14,
        timeZone: 'Europe/Lisbon',
        startDate: '2027-01-15',
        endDate: '2027-01-18',
        days: {},
        unpackedAt: null,
        ...overrides,
    };
}

export function buildPackingItem(
    tripId: string,
    garmentId: string,
    overrides: Partial<PackingItem> = {},
): PackingItem {
    return {
        id: `${tripId}_${garmentId}`,
        createdAt: 1,
        deletedAt: null,
        tripId,
        garmentId,
        text: null,
        packed: false,
        addedBy: 'user',
        ...overrides,
    };
}

/** A trip with one day for each of `plans`. */
export function buildPlannedTrip(plans: string[], overrides: Partial<Trip> = {}): Trip {
    const trip = buildTrip(overrides);
    const days = plans.map((plan, index) => [
        addDaysToDate(trip.startDate, index),
        { plan, outfitId: null },
    ]);
    const endDate = addDaysToDate(trip.startDate, plans.length - 1);
    return { ...trip, endDate, days: Object.fromEntries(days) };
}

interface PackingInputOptions {
    trip: Trip;
    garments: readonly Garment[];
    now: number;
    items?: readonly PackingItem[];
    forecast?: Forecast;
    climateClass?: ClimateClass;
}

export function buildPackingInput(options: PackingInputOptions): PackingInput {
    const { trip, garments, now, items = [], forecast, climateClass = null } = options;
    const context = { ...createBlankContext(now, 1), hours: forecast?.hours ?? null };
    return createPackingInput({ trip, garments, items, outfitsById: {}, context, climateClass });
}
