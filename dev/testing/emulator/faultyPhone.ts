import { createFirebaseServices } from '@lapel/app/src/services/firebase/createFirebaseServices';
import type { SyncServer } from '@lapel/app/src/services/SyncServer';
import { type AppStore, createStore } from '@lapel/app/src/store/createStore';
import { AppError } from '@lapel/domain/core/errors';
import type { RandomGenerator } from '@lapel/domain/core/random';
import type { Operation } from '@lapel/domain/sync/operation';

import { createMemoryStorage } from '../../fakes/fakeDevice';
import { createTestServices } from '../testServices';
import { createSignedInClient } from './emulatorClient';
import type { TestUser } from './emulatorUsers';

export interface FaultOptions {
    random: RandomGenerator;
    /** The probability of losing a request, and again of losing its response. */
    lossRate: number;
    /** Called for each push that the server applied, even if its response is then lost. */
    onApplied(operation: Operation, revision: number): void;
}

/** The app's real store and sync code on the emulator, behind a network that drops messages. */
export interface FaultyPhone {
    store: AppStore;
    isOffline: boolean;
    lossRate: number;
    /** Kills the app, with any request still in flight, and starts it from its storage. */
    restart(): Promise<void>;
}

export async function createFaultyPhone(
    user: TestUser,
    { random, lossRate, onApplied }: FaultOptions,
): Promise<FaultyPhone> {
    const firebaseServices = createFirebaseServices(await createSignedInClient(user));
    const storedValues = new Map<string, string>();
    const network = { isOffline: false, lossRate };
    let launchCount = 0;

    function launchApp(): Promise<AppStore> {
        const launchIndex = ++launchCount;
        const isKilled = (): boolean => launchIndex !== launchCount;

        function dropMessageAtRandom(): void {
            if (isKilled() || network.isOffline || random() < network.lossRate) {
                throw new AppError('offline', 'The simulated network dropped the message');
            }
        }

        async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
            dropMessageAtRandom();
            const result = await request();
            dropMessageAtRandom();
            return result;
        }

        const syncServer: SyncServer = {
            pull: (uid, cursor) => sendRequest(() => firebaseServices.syncServer.pull(uid, cursor)),
            push: (uid, operation) =>
                sendRequest(async () => {
                    const result = await firebaseServices.syncServer.push(uid, operation);
                    if (result.revision !== null) {
                        onApplied(operation, result.revision);
                    }
                    return result;
                }),
        };
        const storage = createMemoryStorage(storedValues);
        return createStore({
            ...createTestServices(user),
            callableClient: firebaseServices.callableClient,
            syncServer,
            keyValueStorage: {
                ...storage,
                setItem: async (key, value) =>
                    isKilled() ? undefined : storage.setItem(key, value),
            },
        });
    }

    const phone: FaultyPhone = Object.assign(network, {
        store: await launchApp(),
        async restart() {
            phone.store.dispose();
            phone.store = await launchApp();
        },
    });
    return phone;
}
