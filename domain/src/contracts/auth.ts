import { z } from 'zod';

import { MINUTE_MS } from '../core/dates';
import { languageSchema } from '../core/language';
import { defineContract } from './contract';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_COOLDOWN_SECONDS = 30;

/** Normalises " Ana@Example.COM " to "ana@example.com", so that one address is one account. */
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

/** Accepts a pasted code with spaces, hyphens or full-width digits. Leading zeros are kept. */
const codeSchema = z
    .string()
    .max(64)
    .overwrite((text) => text.normalize('NFKC').replace(/[\s\u200b-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

/** The answer is the same for known and unknown addresses. */
export const issueCodeContract = defineContract({
    name: 'issueCode',
    input: z.object({ email: emailSchema, language: languageSchema }),
    output: z.object({ retryAfterSeconds: z.number() }),
    requiresSignIn: false,
    consents: [],
    counter: null,
});

const codeSignInSchema = z.object({
    /** The argument of `signInWithCustomToken`. */
    customToken: z.string(),
    /** The account's unverified password no longer works: offer to set a new one. */
    isPasswordReplaced: z.boolean(),
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

/** Creates the account where the address has none. */
export const verifyCodeContract = defineContract({
    name: 'verifyCode',
    input: z.object({ email: emailSchema, code: codeSchema }),
    output: codeSignInSchema,
    requiresSignIn: false,
    consents: [],
    counter: null,
});
