import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_PROMPT_LENGTH, MAX_TRIP_DAY_COUNT } from '../core/limits';
import {
    coordinatesSchema,
    dateSchema,
    documentSchema,
    idSchema,
    timestampSchema,
    timeZoneSchema,
} from '../core/primitives';

const tripDaySchema = z.strictObject({
    plan: z.string().max(MAX_PROMPT_LENGTH),
    outfitId: idSchema.nullable(),
});

export const tripSchema = documentSchema.extend({
    ...coordinatesSchema.shape,
    destinationName: z.string().min(1).max(MAX_NAME_LENGTH),
    timeZone: timeZoneSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    days: z
        .record(dateSchema, tripDaySchema)
        .refine((days) => Object.keys(days).length <= MAX_TRIP_DAY_COUNT),
    /** When the user answered or dismissed the offer to unpack. */
    unpackedAt: timestampSchema.nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

/** A garment (id `{tripId}_{garmentId}`) or free text. A tombstone is a piece the user removed. */
export const packingItemSchema = documentSchema.extend({
    tripId: idSchema,
    garmentId: idSchema.nullable(),
    text: z.string().min(1).max(MAX_NAME_LENGTH).nullable(),
    packed: z.boolean(),
    addedBy: z.enum(['user', 'app']),
});
export type PackingItem = z.infer<typeof packingItemSchema>;
