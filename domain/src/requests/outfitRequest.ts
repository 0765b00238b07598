import { z } from 'zod';

import { MAX_OUTFIT_ITEM_COUNT } from '../core/limits';
import { idSchema } from '../core/primitives';
import { type Occasion, occasionSchema } from '../garments/attributes';
import { COLOUR_FAMILIES, colourFamilySchema } from '../garments/colours';
import { GARMENT_TYPES, garmentTypeSchema } from '../garments/garmentTypes';

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
const dayPartSchema = z.enum(DAY_PARTS);
export type DayPart = z.infer<typeof dayPartSchema>;

export const MAX_DAY_OFFSET = 366;
export const MAX_EXCLUDED_GARMENT_COUNT = 100;

const typesSchema = z.array(garmentTypeSchema).max(GARMENT_TYPES.length);
const coloursSchema = z.array(colourFamilySchema).max(COLOUR_FAMILIES.length);

/** What the parser understood from a request. Null or empty means "not stated". */
export const outfitRequestSchema = z.object({
    occasion: occasionSchema.nullable(),
    /** Days after today. */
    dayOffset: z.number().int().min(0).max(MAX_DAY_OFFSET).nullable(),
    dayPart: dayPartSchema.nullable(),
    formality: z.enum(['dressier', 'moreCasual']).nullable(),
    /** The direction of the clothes: "it's freezing" is `warmer`. */
    warmth: z.enum(['warmer', 'cooler']).nullable(),
    includeTypes: typesSchema,
    excludeTypes: typesSchema,
    includeColours: coloursSchema,
    excludeColours: coloursSchema,
    /** The user's own pieces that the text names. */
    includeGarmentIds: z.array(idSchema).max(MAX_OUTFIT_ITEM_COUNT),
    excludeGarmentIds: z.array(idSchema).max(MAX_EXCLUDED_GARMENT_COUNT),
});
export type OutfitRequest = z.infer<typeof outfitRequestSchema>;

export const EMPTY_REQUEST: OutfitRequest = {
    occasion: null,
    dayOffset: null,
    dayPart: null,
    formality: null,
    warmth: null,
    includeTypes: [],
    excludeTypes: [],
    includeColours: [],
    excludeColours: [],
    includeGarmentIds: [],
    excludeGarmentIds: [],
};

/** Whether `occasion` is in the evening unless the request names another time. */
export function isEveningOccasion(occasion: Occasion | null): boolean {
    return occasion === 'dinner' || occasion === 'date' || occasion === 'party';
}
