import {
    callRequestSchema,
    type CallResponse,
    type Contract,
} from '@lapel/domain/contracts/contract';
import { AppError } from '@lapel/domain/core/errors';
import { getActivePlan, type Plan } from '@lapel/domain/plans/plans';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
    type CallableFunction,
    type CallableOptions,
    type CallableRequest,
    onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { getAccountReference } from '../infrastructure/firestorePaths';
import { admitCall, assertAccountActive, parseAccount } from './admission';
import { runWithDeadline } from './deadline';
import type { CoreDependencies } from './dependencies';
import { toHttpsError } from './errorMapper';
import { commitQuota, releaseQuota, reserveQuota } from './quota';
import { readRequestInput } from './requestInput';
import type { SettingName } from './settings';

const DEFAULT_DAILY_ATTEMPT_LIMIT = 1000;

export type Callable = CallableFunction<unknown, Promise<CallResponse>>;
/** Callables by their deployed name. */
export type Callables = Record<string, Callable>;

type Write = (transaction: Transaction) => void;
type RuntimeOptions = Pick<CallableOptions, 'memory' | 'cpu' | 'concurrency' | 'maxInstances'> & {
    secrets?: SettingName[];
};

export interface PublicCallContext {
    requestId: string;
    /** The server's time at the start of the call. */
    now: number;
    /** The caller's IANA time zone. */
    timeZone: string;
    /** Aborts at the deadline. */
    signal: AbortSignal;
}

export interface CallContext extends PublicCallContext {
    uid: string;
    /** The plan in force: an expired subscription is `free`. */
    plan: Plan;
    /**
     * Queues writes for the transaction that counts the call. They are dropped if the call fails,
     * is a replay, or outlives the deadline or the account.
     */
    writeOnCommit: (write: Write) => void;
}

export interface PublicCallableDefinition<Input, Output> {
    handle: (input: Input, context: PublicCallContext) => Output | Promise<Output>;
    runtime?: RuntimeOptions;
}

export interface CallableDefinition<Input, Output> {
    handle: (input: Input, context: CallContext) => Output | Promise<Output>;
    runtime?: RuntimeOptions;
    /** The uses of the contract's counter that the call takes. The default is 1. */
    getCost?: (input: Input) => number;
    /** Whether `output` counts against the plan. By default every output does. */
    isCounted?: (output: Output) => boolean;
    /** At the plan's limit the call succeeds uncounted instead of failing with `limitReached`. */
    isAcceptedAtLimit?: boolean;
    isDeletedAccountAccepted?: boolean;
    dailyAttemptLimit?: number;
}

function parseInput<Value>(schema: z.ZodType<Value>, data: unknown): Value {
    const result = schema.safeParse(data);
    if (!result.success) {
        throw new AppError('invalidInput', z.prettifyError(result.error).slice(0, 500));
    }
    return result.data;
}

function commitUncounted(firestore: Firestore, uid: string, applyWrites: Write): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
        assertAccountActive(
            parseAccount(await transaction.get(getAccountReference(firestore, uid))),
        );
        applyWrites(transaction);
    });
}

async function handleSignedInCall<Input, Output>(
    { firestore, getNow }: CoreDependencies,
    contract: Contract<Input, Output>,
    definition: CallableDefinition<Input, Output>,
    { auth, data }: CallableRequest<unknown>,
): Promise<CallResponse> {
    const now = getNow();
    if (auth === undefined) {
        throw new AppError('unauthenticated', 'The request has no ID token');
    }
    const { uid } = auth;
    const request = parseInput(callRequestSchema, data);
    const { requestId, timeZone } = request;
    const input = parseInput(contract.input, readRequestInput(request));
    const account = await admitCall(firestore, {
        uid,
        authenticatedAt: auth.token.auth_time * 1000,
        now,
        functionName: contract.name,
        consents: contract.consents,
        dailyAttemptLimit: definition.dailyAttemptLimit ?? DEFAULT_DAILY_ATTEMPT_LIMIT,
        isDeletedAccountAccepted: definition.isDeletedAccountAccepted ?? false,
    });
    const call = { uid, requestId, now, timeZone, plan: getActivePlan(account, now) };

    const writes: Write[] = [];
    const writeOnCommit = (write: Write): void => void writes.push(write);
    const applyWrites: Write = (transaction) => writes.forEach((write) => write(transaction));
    const runHandler = async (): Promise<Output> =>
        contract.output.parse(
            await runWithDeadline(
                (signal) => definition.handle(input, { ...call, signal, writeOnCommit }),
                now,
                getNow,
            ),
        );

    if (contract.counter === null) {
        const output = await runHandler();
        if (writes.length > 0) {
            await commitUncounted(firestore, uid, applyWrites);
        }
        return { output, usage: null };
    }

    const quotaRequest = { ...call, counter: contract.counter };
    const cost = definition.getCost?.(input) ?? 1;
    const reservedCost = definition.isAcceptedAtLimit ? 0 : cost;
    const storedResult = await reserveQuota(firestore, quotaRequest, reservedCost);
    if (storedResult !== null) {
        // A requestId that another function has used finds a result of another shape.
        return { ...storedResult, output: parseInput(contract.output, storedResult.output) };
    }
    try {
        const output = await runHandler();
        const isCounted = definition.isCounted?.(output) ?? true;
        return await commitQuota(firestore, quotaRequest, {
            output,
            cost: isCounted ? cost : 0,
            applyWrites,
        });
    } catch (error) {
        await releaseQuota(firestore, quotaRequest).catch((releaseError: unknown) =>
            logger.warn(`The reservation of ${requestId} is left to expire`, releaseError),
        );
        throw error;
    }
}

function createHttpsFunction(
    name: string,
    runtime: RuntimeOptions | undefined,
    handleRequest: (request: CallableRequest<unknown>) => Promise<CallResponse>,
): Callable {
    return onCall({ timeoutSeconds: 60, ...runtime }, (request: CallableRequest<unknown>) =>
        handleRequest(request).catch((error: unknown) => {
            throw toHttpsError(error, name);
        }),
    );
}

/** Implements `contract` for signed-in users: validation, consent, quota and deadline. */
export function createCallable<Input, Output>(
    dependencies: CoreDependencies,
    contract: Contract<Input, Output>,
    definition: CallableDefinition<Input, NoInfer<Output>>,
): Callable {
    return createHttpsFunction(contract.name, definition.runtime, (request) =>
        handleSignedInCall(dependencies, contract, definition, request),
    );
}

/** Implements a `contract` that needs no sign-in. With no uid, the handler limits attempts. */
export function createPublicCallable<Input, Output>(
    { getNow }: CoreDependencies,
    contract: Contract<Input, Output>,
    definition: PublicCallableDefinition<Input, NoInfer<Output>>,
): Callable {
    if (contract.requiresSignIn) {
        throw new TypeError(`${contract.name} requires sign-in: use createCallable`);
    }
    return createHttpsFunction(contract.name, definition.runtime, async ({ data }) => {
        const now = getNow();
        const { requestId, timeZone, input: rawInput } = parseInput(callRequestSchema, data);
        const input = parseInput(contract.input, rawInput);
        const output = await runWithDeadline(
            (signal) => definition.handle(input, { requestId, now, timeZone, signal }),
            now,
            getNow,
        );
        return { output: contract.output.parse(output), usage: null };
    });
}
