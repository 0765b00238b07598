import { z } from 'zod';

import { defineContract } from './contract';

/** Deletes the caller's data and auth record. A repeated call resumes after a failure. */
export const deleteAccountContract = defineContract({
    name: 'deleteAccount',
    input: z.object({}),
    output: z.object({}),
    requiresSignIn: true,
    consents: [],
    counter: null,
});

/** Fails with `accountDeleted` or `sessionRevoked`, which Firestore reports as a bare denial. */
export const checkSessionContract = defineContract({
    name: 'checkSession',
    input: z.object({}),
    output: z.object({}),
    requiresSignIn: true,
    consents: [],
    counter: null,
});
