import { inflateRawSync } from 'node:zlib';

import type { CallRequest } from '@lapel/domain/contracts/contract';
import { AppError } from '@lapel/domain/core/errors';

/** A request with 5,000 garments, the largest wardrobe, is about 2 MB. */
export const MAX_INFLATED_BYTES = 10_000_000;

/** Returns the unvalidated input of a call, whether it was sent plain or deflated. */
export function readRequestInput({ input, deflatedInput }: CallRequest): unknown {
    if (deflatedInput === undefined) {
        return input;
    }
    try {
        const bytes = inflateRawSync(Buffer.from(deflatedInput, 'base64'), {
            maxOutputLength: MAX_INFLATED_BYTES,
        });
        return JSON.parse(bytes.toString('utf8'));
    } catch {
        throw new AppError(
            'invalidInput',
            `deflatedInput must be deflated JSON of at most ${MAX_INFLATED_BYTES} bytes`,
        );
    }
}
