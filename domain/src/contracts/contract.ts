import { z } from 'zod';

import { idSchema, timeZoneSchema } from '../core/primitives';
import type { Counter, Usage } from '../plans/usage';

export const CLIENT_TIMEOUT_MS = 20_000;
export const SERVER_DEADLINE_MS = 17_000;

export type Consent = 'aiConsent' | 'photoConsent';

/** What the app and the backend agree on for one callable function. */
export interface Contract<Input = unknown, Output = unknown> {
    /** The deployed name. */
    name: string;
    input: z.ZodType<Input>;
    output: z.ZodType<Output>;
    requiresSignIn: boolean;
    consents: readonly Consent[];
    /** The plan counter that a successful call raises. */
    counter: Counter | null;
}

/** Infers `Input` and `Output` from the schemas. */
export function defineContract<Input, Output>(
    contract: Contract<Input, Output>,
): Contract<Input, Output> {
    return contract;
}

/** The `data` of every call. A retry reuses `requestId`, so that it is not counted again. */
export const callRequestSchema = z.object({
    requestId: idSchema,
    timeZone: timeZoneSchema,
    input: z.unknown(),
    /** Replaces a large `input`: its JSON in UTF-8, as raw DEFLATE in base64. */
    deflatedInput: z.string().optional(),
});
export type CallRequest = z.infer<typeof callRequestSchema>;

export interface CallResponse<Output = unknown> {
    output: Output;
    /** The counters after the call. Null where the contract has no `counter`. */
    usage: Usage | null;
}
