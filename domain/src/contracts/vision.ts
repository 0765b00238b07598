import { z } from 'zod';

import { MAX_PHOTOS_PER_GARMENT } from '../core/limits';
import { idSchema } from '../core/primitives';
import { garmentSchema } from '../garments/garment';
import { garmentTypeSchema } from '../garments/garmentTypes';
import { getCutoutKey } from '../photos/garmentPhoto';
import { defineContract } from './contract';

const photoKeySchema = idSchema.refine(
    (photoKey) => idSchema.safeParse(getCutoutKey(photoKey)).success,
    'Expected a key that leaves room for the suffix of its cut-out',
);

const cutoutSchema = z.object({
    photoKey: idSchema,
    cutoutKey: idSchema,
    /** The mask may be wrong: keep showing the original until the user accepts the cut-out. */
    isDoubtful: z.boolean(),
});
export type Cutout = z.infer<typeof cutoutSchema>;

export const removeBackgroundContract = defineContract({
    name: 'removeBackground',
    input: z.object({ photoKey: photoKeySchema }),
    output: cutoutSchema,
    requiresSignIn: true,
    consents: ['photoConsent'],
    counter: null,
});

const garmentAnalysisSchema = garmentSchema
    .pick({
        type: true,
        category: true,
        colours: true,
        material: true,
        care: true,
        fit: true,
        pattern: true,
        occasions: true,
        estimatedFields: true,
    })
    .extend({
        /** The three likeliest types where the classifier is not sure, else empty. */
        typeCandidates: z.array(garmentTypeSchema).max(3),
        /** One for each photo that shows the garment; a care label gets none. */
        cutouts: z.array(cutoutSchema),
    });
export type GarmentAnalysis = z.infer<typeof garmentAnalysisSchema>;

export const analyseGarmentContract = defineContract({
    name: 'analyseGarment',
    input: z.object({
        /** The cover comes first. */
        photoKeys: z.array(photoKeySchema).min(1).max(MAX_PHOTOS_PER_GARMENT),
    }),
    output: garmentAnalysisSchema,
    requiresSignIn: true,
    consents: ['aiConsent', 'photoConsent'],
    counter: 'lifetimeGarmentPhotosAnalysed',
});
