import type { Garment } from '../garments/garment';

/** A single garment, or the pieces of one basics batch. */
export interface GarmentGroup {
    /** The batch id, or the id of a single garment. */
    id: string;
    pieces: [Garment, ...Garment[]];
}

/** Collects the pieces of each batch at the index of its first piece. */
export function groupBatches(garments: readonly Garment[]): GarmentGroup[] {
    const groupsById = new Map<string, GarmentGroup>();
    for (const garment of garments) {
        const id = garment.batchId ?? garment.id;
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
