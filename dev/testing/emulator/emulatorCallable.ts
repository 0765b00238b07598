import type { Callable } from '@lapel/backend/src/core/callable';
import type { CallResponse } from '@lapel/domain/contracts/contract';
import type { CallableRequest } from 'firebase-functions/https';

import { type CallOptions, createCallRequest } from './emulatorClient';

/**
 * Runs `callable` in the test's process, as `uid` or signed out, so that the test chooses its
 * clock and adapters. A refusal rejects with an error that has `details.reason`.
 */
export function runCallable(
    callable: Callable | undefined,
    uid: string | null,
    input: unknown,
    options?: CallOptions,
): Promise<CallResponse> {
    if (callable === undefined) {
        throw new TypeError('callable is undefined');
    }
    const auth = uid === null ? undefined : { uid, token: { auth_time: Date.now() / 1000 } };
    return callable.run({ auth, data: createCallRequest(input, options) } as CallableRequest);
}
