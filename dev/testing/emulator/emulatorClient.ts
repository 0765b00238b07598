import { randomUUID } from 'node:crypto';

import { deflateRequest } from '@lapel/app/src/services/firebase/deflateRequest';
import type { CallRequest, CallResponse, Contract } from '@lapel/domain/contracts/contract';
import { AppError, errorDetailsSchema } from '@lapel/domain/core/errors';
import { type FirebaseApp, initializeApp } from 'firebase/app';
import { type Auth, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { type Functions, FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';

import { connectEmulators, EMULATOR_OPTIONS } from '../../connectEmulators';
import { TEST_TIME_ZONE } from '../testTimeZone';
import { type TestUser } from './emulatorUsers';

// The SDK warns about every denied request, and tests expect many.
setLogLevel('error');

/** The client SDK of one phone. The rules apply to it. */
export interface TestClient {
    app: FirebaseApp;
    auth: Auth;
    firestore: Firestore;
    functions: Functions;
}

export type CallOptions = Partial<Omit<CallRequest, 'input'>>;

export function createTestClient(): TestClient {
    const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
    const clients = {
        auth: getAuth(app),
        firestore: getFirestore(app),
        functions: getFunctions(app),
    };
    connectEmulators(clients);
    return { app, ...clients };
}

export async function createSignedInClient({ email, password }: TestUser): Promise<TestClient> {
    const client = createTestClient();
    await signInWithEmailAndPassword(client.auth, email, password);
    return client;
}

export function createCallRequest(input: unknown, options: CallOptions = {}): CallRequest {
    return { requestId: randomUUID(), timeZone: TEST_TIME_ZONE, input, ...options };
}

/** Sends `input` as the app does, but unvalidated. A refusal rejects with an `AppError`. */
export async function callContract<Input, Output>(
    client: TestClient,
    contract: Contract<Input, Output>,
    input: NoInfer<Input>,
    options?: CallOptions,
): Promise<CallResponse<Output>> {
    const call = httpsCallable<CallRequest, CallResponse<Output>>(client.functions, contract.name);
    try {
        return (await call(deflateRequest(createCallRequest(input, options)))).data;
    } catch (error) {
        if (error instanceof FunctionsError && error.details !== undefined) {
            const details = errorDetailsSchema.parse(error.details);
            throw new AppError(details.reason, `${contract.name}: ${details.reason}`, details);
        }
        throw error;
    }
}
