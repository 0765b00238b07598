import type { IsoDate } from '@lapel/domain/core/primitives';
import type { Garment } from '@lapel/domain/garments/garment';
import type { LaundryLoad } from '@lapel/domain/laundry/laundryLoad';
import { getWearId } from '@lapel/domain/laundry/wear';
import type { Wear } from '@lapel/domain/outfits/outfit';

import { buildGarment, createTestId } from './coreFactories';

export function buildGarments(count: number, overrides: Partial<Garment> = {}): Garment[] {
    return Array.from({ length: count }, () => buildGarment(overrides));
}

export function buildSocks(count: number, overrides: Partial<Garment> = {}): Garment[] {
    const batchId = createTestId('batch');
    return buildGarments(count, {
        name: 'Navy socks',
        type: 'socks',
        colours: ['navy'],
        batchId,
        ...overrides,
    });
}

export function buildWear(
    garments: readonly Garment[],
    date: IsoDate,
    overrides: Partial<Wear> = {},
): Wear {
    const outfitId = overrides.outfitId ?? createTestId('outfit');
    return {
        id: getWearId(outfitId, date),
        createdAt: Date.parse(date),
        deletedAt: null,
        outfitId,
        date,
        itemIds: garments.map(({ id }) => id),
        reviewedAt: null,
        ...overrides,
    };
}

/** A running 45-minute load, and `garments` as they are while in it. */
export function buildWash(
    garments: readonly Garment[],
    startedAt: number,
    overrides: Partial<LaundryLoad> = {},
): { load: LaundryLoad; garments: Garment[] } {
    const load: LaundryLoad = {
        id: createTestId('load'),
        createdAt: startedAt,
        deletedAt: null,
        garmentIds: garments.map(({ id }) => id),
        startedAt,
        durationMin: 45,
        finishedAt: null,
        ...overrides,
    };
    return {
        load,
        garments: garments.map((garment) => ({
            ...garment,
            laundryState: 'washing',
            laundryLoadId: load.id,
        })),
    };
}

export function indexById<Entry extends { id: string }>(
    entries: readonly Entry[],
): Record<string, Entry> {
    return Object.fromEntries(entries.map((entry) => [entry.id, entry]));
}
