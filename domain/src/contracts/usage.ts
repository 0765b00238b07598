import { z } from 'zod';

import { defineContract } from './contract';

/**
 * Reports one outfit request that the phone answered offline. It counts once for each
 * `requestId`, including that of a `suggestOutfits` call whose response was lost. At the limit it
 * succeeds and counts nothing.
 */
export const recordOfflineRequestContract = defineContract({
    name: 'recordOfflineRequest',
    input: z.object({}),
    output: z.object({}),
    requiresSignIn: true,
    consents: [],
    counter: 'outfitRequests',
});
