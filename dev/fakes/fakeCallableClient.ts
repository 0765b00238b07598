import type { CallableClient } from '@lapel/app/src/services/CallableClient';
import type { CallRequest, Contract } from '@lapel/domain/contracts/contract';
import { AppError } from '@lapel/domain/core/errors';
import type { Usage } from '@lapel/domain/plans/usage';

export interface FakeCallableClient extends CallableClient {
    calls: (CallRequest & { name: string })[];
    /** Answers `contract` with `handler`, which may throw an `AppError`. */
    setHandler<Input, Output>(
        contract: Contract<Input, Output>,
        handler: (input: Input, request: CallRequest) => Output | Promise<Output>,
        usage?: Usage,
    ): void;
}

/** A function without a handler fails as if the server could not be reached. */
export function createFakeCallableClient(): FakeCallableClient {
    const handlers = new Map<
        string,
        (request: CallRequest) => ReturnType<CallableClient['call']>
    >();
    const calls: FakeCallableClient['calls'] = [];
    return {
        calls,
        setHandler(contract, handler, usage) {
            handlers.set(contract.name, async (request) => ({
                output: await handler(contract.input.parse(request.input), request),
                usage: usage ?? null,
            }));
        },
        async call(name, request) {
            calls.push({ ...request, name });
            const handler = handlers.get(name);
            if (handler === undefined) {
                throw new AppError('offline', `No handler is set for ${name}`);
            }
            return handler(request);
        },
    };
}
