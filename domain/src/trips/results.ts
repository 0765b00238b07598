import { z } from 'zod';

import { dateSchema, idSchema } from '../core/primitives';
import { garmentTypeSchema } from '../garments/garmentTypes';
import { styledOutfitSchema } from '../stylist/results';
import { activitySchema } from './packingInput';
import { SHORTFALL_KINDS } from './planning/shortfalls';

export const completionSchema = z.object({
    additions: z.array(
        z.object({
            garmentId: idSchema,
            /** The days that the piece serves. Empty for socks, underwear and the like. */
            dates: z.array(dateSchema),
        }),
    ),
});
export type Completion = z.infer<typeof completionSchema>;

/** Empty where the wardrobe has nothing that would help. */
const remedyIdsSchema = z.array(idSchema);

const warningSchema = z.discriminatedUnion('kind', [
    z.object({
        kind: z.enum(SHORTFALL_KINDS),
        dates: z.array(dateSchema).min(1),
        /** Whether the warning rests on the typical climate alone. */
        isTypical: z.boolean(),
        remedyIds: remedyIdsSchema,
    }),
    z.object({
        kind: z.literal('tooFewBasics'),
        type: garmentTypeSchema,
        requiredCount: z.number().int(),
        listedCount: z.number().int(),
        remedyIds: remedyIdsSchema,
    }),
    z.object({ kind: z.literal('unusedPiece'), garmentId: idSchema }),
]);
export type Warning = z.infer<typeof warningSchema>;

/** Identifies a warning, and the free-text item that answers it. */
export function getReminderKey(warning: Warning): string {
    if (warning.kind === 'unusedPiece') {
        return `reminder-${warning.garmentId}`;
    }
    return `reminder-${warning.kind === 'tooFewBasics' ? warning.type : warning.kind}`;
}

export const reviewSchema = z.object({ warnings: z.array(warningSchema) });
export type Review = z.infer<typeof reviewSchema>;

const tripTipSchema = activitySchema.extend({
    /** Null where the listed pieces make no outfit. */
    outfit: styledOutfitSchema.nullable(),
    tip: z.string().nullable(),
    /** Whether the outfit is for the typical climate, because there is no forecast. */
    isTypical: z.boolean(),
});
export type TripTip = z.infer<typeof tripTipSchema>;

export const tripTipsSchema = z.object({ tips: z.array(tripTipSchema) });
export type TripTips = z.infer<typeof tripTipsSchema>;
