import { z } from 'zod';

import { MAX_MEDIA_BASE64_LENGTH } from '../core/limits';
import { documentSchema, idSchema } from '../core/primitives';

/** `x` and `y` are fractions of the tile's side; `rotation` is in degrees, clockwise. */
export const photoTransformSchema = z.strictObject({
    x: z.number().min(-2).max(2),
    y: z.number().min(-2).max(2),
    scale: z.number().min(0.2).max(8),
    rotation: z.number().min(-360).max(360),
});
export type PhotoTransform = z.infer<typeof photoTransformSchema>;

export const IDENTITY_TRANSFORM: PhotoTransform = { x: 0, y: 0, scale: 1, rotation: 0 };

export const garmentPhotoSchema = documentSchema.extend({
    garmentId: idSchema,
    /** Null while the original exists only on the phone that took it. */
    remoteKey: idSchema.nullable(),
    bgRemovedKey: idSchema.nullable(),
    /** Whether the cut-out is displayed instead of the original. */
    bgRemoved: z.boolean(),
    transform: photoTransformSchema,
});
export type GarmentPhoto = z.infer<typeof garmentPhotoSchema>;

/** The document at `users/{uid}/media/{key}`. */
export const mediaSchema = z.strictObject({
    contentType: z.enum(['image/jpeg', 'image/png', 'image/webp']),
    base64: z.string().max(MAX_MEDIA_BASE64_LENGTH),
});
export type Media = z.infer<typeof mediaSchema>;

export function getCutoutKey(photoKey: string): string {
    return `${photoKey}_cutout`;
}
