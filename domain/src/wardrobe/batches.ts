import { z } from 'zod';

import type { Language } from '../core/language';
import { MAX_BATCH_COUNT } from '../core/limits';
import { colourSchema } from '../garments/colours';
import { createGarment, type Garment } from '../garments/garment';
import { garmentTypeSchema } from '../garments/garmentTypes';
import { suggestGarmentName } from '../labels/garmentName';

export const batchSchema = z.object({
    type: garmentTypeSchema,
    colour: colourSchema,
    count: z.number().int().min(1).max(MAX_BATCH_COUNT),
});
export type Batch = z.infer<typeof batchSchema>;

/** A single garment, or the pieces of one basics batch. */
export interface GarmentGroup {
    id: string;
    pieces: [Garment, ...Garment[]];
}

export function getGroupId({ id, batchId }: Pick<Garment, 'id' | 'batchId'>): string {
    return batchId ?? id;
}

/** Collects the pieces of each batch at the index of its first piece. */
export function groupBatches(garments: readonly Garment[]): GarmentGroup[] {
    const groupsById = new Map<string, GarmentGroup>();
    for (const garment of garments) {
        const id = getGroupId(garment);
        const group = groupsById.get(id);
        if (group === undefined) {
            groupsById.set(id, { id, pieces: [garment] });
        } else {
            group.pieces.push(garment);
        }
    }
    return [...groupsById.values()];
}

export function countCleanPieces(garments: readonly Garment[]): number {
    return garments.filter(({ laundryState }) => laundryState === 'clean').length;
}

export function getBatchName({ type, colour }: Omit<Batch, 'count'>, language: Language): string {
    return suggestGarmentName({ type, colours: [colour], material: null, pattern: null }, language);
}

/** The pieces share their fields, but each has its own id and laundry state. */
export function createBatchPieces(
    batch: Batch,
    { batchId, language, now }: { batchId: string; language: Language; now: number },
): Garment[] {
    return Array.from({ length: batch.count }, (_, index) =>
        createGarment({
            id: `${batchId}-${String(index + 1).padStart(2, '0')}`,
            createdAt: now,
            name: getBatchName(batch, language),
            type: batch.type,
            colours: [batch.colour],
            batchId,
        }),
    );
}
