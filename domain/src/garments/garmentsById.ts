import type { Garment } from './garment';

/** Garments by id, tombstones included. */
export type GarmentsById = Readonly<Record<string, Garment | undefined>>;

/** Skips unknown ids and tombstones. */
export function listLiveGarments(ids: readonly string[], garmentsById: GarmentsById): Garment[] {
    return ids.flatMap((id) => {
        const garment = garmentsById[id];
        return garment?.deletedAt === null ? garment : [];
    });
}
