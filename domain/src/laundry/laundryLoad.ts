import { z } from 'zod';

import { MAX_LOAD_GARMENT_COUNT } from '../core/limits';
import { documentSchema, idSchema, timestampSchema } from '../core/primitives';

/** An iOS Live Activity lasts at most 8 hours. */
export const MAX_WASH_DURATION_MIN = 480;

/** A cancelled load is a tombstone. A garment is in the load while its `laundryLoadId` says so. */
export const laundryLoadSchema = documentSchema.extend({
    garmentIds: z.array(idSchema).min(1).max(MAX_LOAD_GARMENT_COUNT),
    startedAt: timestampSchema,
    durationMin: z.number().int().min(1).max(MAX_WASH_DURATION_MIN),
    finishedAt: timestampSchema.nullable(),
});
export type LaundryLoad = z.infer<typeof laundryLoadSchema>;
