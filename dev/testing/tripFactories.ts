import type { PackingItem, Trip } from '@lapel/domain/trips/trip';

import { createTestId } from './factories';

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
