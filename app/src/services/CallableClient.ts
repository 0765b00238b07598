import type { CallRequest, CallResponse } from '@lapel/domain/contracts/contract';

export interface CallableClient {
    /** Calls the deployed function `name`. Rejects with an `AppError`. */
    call(name: string, request: CallRequest): Promise<CallResponse>;
}
