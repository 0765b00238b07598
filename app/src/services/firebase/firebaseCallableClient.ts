import type { CallRequest, CallResponse } from '@lapel/domain/contracts/contract';
import { type Functions, httpsCallable } from 'firebase/functions';

import type { CallableClient } from '../CallableClient';
import { deflateRequest } from './deflateRequest';
import { runRequest } from './runRequest';

export function createFirebaseCallableClient(functions: Functions): CallableClient {
    return {
        async call(name, request) {
            const callable = httpsCallable<CallRequest, CallResponse>(functions, name);
            const response = await runRequest(() => callable(deflateRequest(request)));
            return response.data;
        },
    };
}
