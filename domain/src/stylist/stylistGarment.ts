import type { z } from 'zod';

import { garmentSchema, type Garment } from '../garments/garment';
import { getSlot } from './slots';

/** The fields that the engine reads. A whole `Garment` is assignable to it. */
export const stylistGarmentSchema = garmentSchema
    .pick({
        id: true,
        deletedAt: true,
        name: true,
        type: true,
        colours: true,
        material: true,
        fit: true,
        pattern: true,
        occasions: true,
        estimatedFields: true,
        warmth: true,
        formality: true,
        isWaterResistant: true,
        batchId: true,
        isDraft: true,
        laundryState: true,
        lastWornAt: true,
    })
    .strip();
export type StylistGarment = z.infer<typeof stylistGarmentSchema>;

/**
 * Returns the payload for a callable: every visible garment, without the fields that the engine
 * ignores. Those in the laundry are included, so that a gap can be named.
 */
export function toStylistGarments(garments: readonly Garment[]): StylistGarment[] {
    return garments
        .filter((garment) => garment.deletedAt === null && !garment.isDraft)
        .filter((garment) => getSlot(garment) !== null)
        .map((garment) => stylistGarmentSchema.parse(garment));
}
