import { z } from 'zod';

import { idSchema } from '../core/primitives';
import { defineContract } from './contract';

export const MAX_SCAN_MATCH_COUNT = 24;

const scanMatchSchema = z.object({
    /** Stands for its whole batch where the garment belongs to one. */
    garmentId: idSchema,
    /** `colour`: the garment has no descriptor, so only its colours were compared. */
    basis: z.enum(['photo', 'colour']),
    confidence: z.number().min(0).max(1),
    /** How many separate regions of the pile matched. It is 1 outside a batch. */
    count: z.number().int().min(1),
});
export type ScanMatch = z.infer<typeof scanMatchSchema>;

export const scanLaundryContract = defineContract({
    name: 'scanLaundry',
    input: z.object({ photoKey: idSchema }),
    /** The most confident match comes first. */
    output: z.object({ matches: z.array(scanMatchSchema).max(MAX_SCAN_MATCH_COUNT) }),
    requiresSignIn: true,
    consents: ['aiConsent', 'photoConsent'],
    counter: 'laundryScans',
});
