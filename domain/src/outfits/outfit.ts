import { z } from 'zod';

import { MAX_OUTFIT_ITEM_COUNT, MAX_REQUEST_LENGTH } from '../core/limits';
import { dateSchema, documentSchema, idSchema, timestampSchema } from '../core/primitives';
import { occasionSchema } from '../garments/attributes';

export const FACTORS = [
    'weather',
    'colour',
    'proportion',
    'layers',
    'texture',
    'plan',
    'affinity',
    'taste',
    'rotation',
] as const;
export const factorSchema = z.enum(FACTORS);
export type Factor = z.infer<typeof factorSchema>;

export const reasonSchema = z.strictObject({ factor: factorSchema, text: z.string().max(600) });
export type Reason = z.infer<typeof reasonSchema>;

export const itemIdsSchema = z.array(idSchema).min(1).max(MAX_OUTFIT_ITEM_COUNT);

export const outfitSchema = documentSchema.extend({
    /** The visible pieces. Socks and underwear are recorded on each `Wear`. */
    itemIds: itemIdsSchema,
    source: z.enum(['request', 'builder', 'trip']),
    promptText: z.string().max(MAX_REQUEST_LENGTH).nullable(),
    occasion: occasionSchema.nullable(),
    headline: z.string().max(200),
    reasons: z.array(reasonSchema).max(4),
    rating: z.number().min(0).max(10).nullable(),
    /** A saved outfit stays `saved` when it is worn. */
    status: z.enum(['suggested', 'saved', 'worn', 'dismissed']),
    wornAt: timestampSchema.nullable(),
});
export type Outfit = z.infer<typeof outfitSchema>;

/** One outfit worn on one date. Its id is `{outfitId}_{date}`, so a second tap adds nothing. */
export const wearSchema = documentSchema.extend({
    outfitId: idSchema,
    date: dateSchema,
    /** The outfit's pieces and the basics worn with them. */
    itemIds: itemIdsSchema,
    /** When the user answered or dismissed the next-day question. */
    reviewedAt: timestampSchema.nullable(),
});
export type Wear = z.infer<typeof wearSchema>;
