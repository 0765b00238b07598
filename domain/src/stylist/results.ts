import { z } from 'zod';

import { dateSchema, idSchema } from '../core/primitives';
import { factorSchema, itemIdsSchema, reasonSchema } from '../outfits/outfit';
import { slotSchema } from './slots';

const ratingSchema = z.number().min(0).max(10);

const GAP_KINDS = [
    'noWeather',
    'noShoes',
    'tooCold',
    'noRainLayer',
    'tooCasual',
    'tooFormal',
    'requestUnmet',
    'pieceUnavailable',
] as const;

/** A need that the outfit does not meet, as a sentence in the user's language. */
const gapSchema = z.object({ kind: z.enum(GAP_KINDS), text: z.string() });
export type Gap = z.infer<typeof gapSchema>;

export const styledOutfitSchema = z.object({
    /** From the outermost layer to the shoes, then accessories. */
    itemIds: itemIdsSchema,
    headline: z.string(),
    reasons: z.array(reasonSchema),
    /** Rounded to one decimal. */
    rating: ratingSchema,
    gaps: z.array(gapSchema),
});
export type StyledOutfit = z.infer<typeof styledOutfitSchema>;

/** The forecast for the hours of wear. */
const wearWeatherSchema = z.object({
    date: dateSchema,
    minTempC: z.number(),
    maxTempC: z.number(),
    isWet: z.boolean(),
});
export type WearWeather = z.infer<typeof wearWeatherSchema>;

export const suggestionSchema = z.object({
    kind: z.literal('outfits'),
    outfits: z.array(styledOutfitSchema).min(1).max(3),
    weather: wearWeatherSchema.nullable(),
});

export const noOutfitSchema = z.object({
    kind: z.literal('noOutfit'),
    /** `exhausted`: every possible outfit was dismissed or already shown. */
    cause: z.enum(['missingSlots', 'pinnedUnavailable', 'exhausted']),
    missingSlots: z.array(slotSchema),
    /** Pieces that would have helped but are not clean. */
    unavailableIds: z.array(idSchema),
    /** Whether repeating the request with `isFilledFromWardrobe` gives an outfit. */
    canFillFromWardrobe: z.boolean(),
    /** Says all of the above in the user's language. */
    message: z.string(),
});
export type NoOutfit = z.infer<typeof noOutfitSchema>;

export const suggestionResultSchema = z.discriminatedUnion('kind', [
    suggestionSchema,
    noOutfitSchema,
]);
export type SuggestionResult = z.infer<typeof suggestionResultSchema>;

export const outfitAnalysisSchema = styledOutfitSchema.extend({
    /** Each from 0 to 10, to one decimal. Weather is 10 without a forecast. */
    factorScores: z.record(factorSchema, ratingSchema),
    /** Null where nothing is worth criticising. */
    weakest: reasonSchema.nullable(),
    /** The one change that raises the rating most. A null id means "only add" or "only remove". */
    bestSwap: z
        .object({
            removeId: idSchema.nullable(),
            addId: idSchema.nullable(),
            rating: ratingSchema,
            text: z.string(),
        })
        .nullable(),
    weather: wearWeatherSchema.nullable(),
});
export type OutfitAnalysis = z.infer<typeof outfitAnalysisSchema>;
