import { z } from 'zod';

import { MAX_GARMENT_COUNT, MAX_OUTFIT_ITEM_COUNT } from '../core/limits';
import { idSchema } from '../core/primitives';
import { itemIdsSchema } from '../outfits/outfit';
import { outfitRequestSchema } from '../requests/outfitRequest';
import { stylistContextSchema } from './context';
import { stylistGarmentSchema } from './stylistGarment';

export const MAX_SHOWN_OUTFIT_COUNT = 150;

const stylistInputSchema = z.object({
    /** The whole wardrobe. Only clean pieces are used; the others explain gaps. */
    garments: z.array(stylistGarmentSchema).max(MAX_GARMENT_COUNT),
    context: stylistContextSchema,
    request: outfitRequestSchema,
    /** The pinned or packed set to choose from. Absent or empty means the whole wardrobe. */
    pinnedIds: z.array(idSchema).max(MAX_GARMENT_COUNT).optional(),
    /** Takes the slots that `pinnedIds` cannot fill from the rest of the wardrobe. */
    isFilledFromWardrobe: z.boolean().optional(),
});
export type StylistInput = z.infer<typeof stylistInputSchema>;

export const suggestionInputSchema = stylistInputSchema.extend({
    /** Pieces that every outfit must contain. */
    lockedIds: z.array(idSchema).max(MAX_OUTFIT_ITEM_COUNT).optional(),
    /** Earlier results of this request, which a regeneration must not repeat. */
    shownOutfits: z.array(itemIdsSchema).max(MAX_SHOWN_OUTFIT_COUNT).optional(),
    /** Defaults to 3. */
    maxOutfitCount: z.number().int().min(1).max(3).optional(),
});
export type SuggestionInput = z.infer<typeof suggestionInputSchema>;

export const outfitInputSchema = stylistInputSchema.extend({ itemIds: itemIdsSchema });
export type OutfitInput = z.infer<typeof outfitInputSchema>;
