import type { z } from 'zod';

import { type Garment, garmentSchema, isInWardrobe } from '../garments/garment';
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

/** Whether the garment can be a visible piece of an outfit, once it is clean. */
export function isStylable(garment: Garment): boolean {
    return isInWardrobe(garment) && getSlot(garment) !== null;
}

/** Copies the fields by hand, because parsing 2,000 garments takes a phone tens of milliseconds. */
export function toStylistGarment(garment: StylistGarment): StylistGarment {
    return {
        id: garment.id,
        deletedAt: garment.deletedAt,
        name: garment.name,
        type: garment.type,
        colours: garment.colours,
        material: garment.material,
        fit: garment.fit,
        pattern: garment.pattern,
        occasions: garment.occasions,
        estimatedFields: garment.estimatedFields,
        warmth: garment.warmth,
        formality: garment.formality,
        isWaterResistant: garment.isWaterResistant,
        batchId: garment.batchId,
        isDraft: garment.isDraft,
        laundryState: garment.laundryState,
        lastWornAt: garment.lastWornAt,
    };
}

/**
 * Returns the payload for a callable: every visible garment, without the fields that the engine
 * ignores. Those in the laundry are included, so that a gap can be named.
 */
export function toStylistGarments(garments: readonly Garment[]): StylistGarment[] {
    return garments.filter(isStylable).map(toStylistGarment);
}
