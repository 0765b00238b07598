import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { selectDocuments, selectDocumentsById } from '@lapel/app/src/features/sync/syncSelectors';
import { commitChanges, syncNow } from '@lapel/app/src/features/sync/syncThunks';
import { createRandomGenerator, pickRandom, type RandomGenerator } from '@lapel/domain/core/random';
import { LAUNDRY_STATES } from '@lapel/domain/garments/attributes';
import type { Garment } from '@lapel/domain/garments/garment';
import { createLaundryChanges } from '@lapel/domain/laundry/stateMachine';
import {
    type AnyDocument,
    applyChange,
    type Change,
    createDocument,
    deleteDocument,
    updateDocument,
} from '@lapel/domain/sync/change';
import type { Operation } from '@lapel/domain/sync/operation';

import { buildGarment } from '../factories/coreFactories';
import { waitUntil } from '../waitUntil';
import { createTestUser, readDocuments } from './emulatorUsers';
import { createFaultyPhone, type FaultyPhone } from './faultyPhone';

const LOSS_RATE = 0.12;
const RESTART_RATE = 0.05;
const CONNECTIVITY_CHANGE_RATE = 0.08;
const AWAITED_SYNC_RATE = 0.5;
const MAX_PAUSE_MS = 20;

export interface FaultReport {
    faultOperationCount: number;
    lostOperationCount: number;
    duplicatedOperationCount: number;
    /** Whether both phones and the server hold the result of applying each operation once. */
    hasConverged: boolean;
}

function createRandomChanges(
    garments: readonly Garment[],
    random: RandomGenerator,
    index: number,
): Change[] {
    if (garments.length < 4) {
        return [createDocument('garments', buildGarment())];
    }
    const garment = pickRandom(garments, random);
    const state = pickRandom(
        LAUNDRY_STATES.filter((other) => other !== garment.laundryState),
        random,
    );
    const changeFactories = [
        () => [createDocument('garments', buildGarment())],
        () => [updateDocument('garments', garment.id, { name: `Name ${index}` })],
        () => [updateDocument('garments', garment.id, { price: index })],
        () => [deleteDocument('garments', garment.id, index)],
        () =>
            createLaundryChanges([garment, ...garments.slice(0, 2)], {
                type: 'setState',
                state,
                timestamp: index,
            }),
    ];
    return pickRandom(changeFactories, random)();
}

function replayOperations(operations: Operation[]): Record<string, AnyDocument | undefined> {
    const documentsById: Record<string, AnyDocument | undefined> = {};
    for (const change of operations.flatMap(({ changes }) => changes)) {
        documentsById[change.id] = applyChange(documentsById[change.id], change);
    }
    return documentsById;
}

function indexWithoutRevision(documents: (AnyDocument | undefined)[]): Record<string, unknown> {
    return Object.fromEntries(
        documents.map((entry) => {
            const { revision, ...fields } = entry ?? ({} as AnyDocument);
            return [fields.id, fields];
        }),
    );
}

async function drainOutboxes(phones: FaultyPhone[]): Promise<void> {
    phones.forEach((phone) => Object.assign(phone, { isOffline: false, lossRate: 0 }));
    // The second round lets the first phone pull what the last one pushed.
    for (const phone of [...phones, ...phones]) {
        await waitUntil(() => phone.store.dispatch(syncNow()));
    }
}

/** Two phones edit one wardrobe through lost messages, offline spells and restarts. */
export async function runFaultSimulation(
    seed: number,
    operationCount: number,
): Promise<FaultReport> {
    const random = createRandomGenerator(seed);
    const user = await createTestUser();
    const queuedIds: string[] = [];
    const applications: { operation: Operation; revision: number }[] = [];
    const phones = await Promise.all(
        [1, 2].map((phoneIndex) =>
            createFaultyPhone(user, {
                random: createRandomGenerator(seed + phoneIndex),
                lossRate: LOSS_RATE,
                onApplied: (operation, revision) => applications.push({ operation, revision }),
            }),
        ),
    );

    for (let index = 0; index < operationCount; index++) {
        const phone = pickRandom(phones, random);
        const garments = selectDocuments(phone.store.getState(), 'garments');
        phone.store.dispatch(commitChanges(createRandomChanges(garments, random, index)));
        queuedIds.push(
            ...phone.store
                .getState()
                .outbox.pending.slice(-1)
                .map(({ id }) => id),
        );
        await phone.store.persistState();
        await (random() < AWAITED_SYNC_RATE
            ? Promise.allSettled([phone.store.dispatch(syncNow())])
            : sleep(random() * MAX_PAUSE_MS));
        if (random() < RESTART_RATE) {
            await phone.restart();
        }
        if (random() < CONNECTIVITY_CHANGE_RATE) {
            phone.isOffline = !phone.isOffline;
        }
    }
    await drainOutboxes(phones);
    phones.forEach((phone) => phone.store.dispose());

    const appliedOperations = applications
        .sort((first, second) => first.revision - second.revision)
        .map(({ operation }) => operation);
    const appliedIds = new Set(appliedOperations.map(({ id }) => id));
    const expectedGarments = replayOperations(appliedOperations);
    const replicas = [
        await readDocuments(user.uid, 'garments'),
        ...phones.map((phone) =>
            Object.values(selectDocumentsById(phone.store.getState(), 'garments')),
        ),
    ];
    return {
        faultOperationCount: queuedIds.length,
        lostOperationCount: queuedIds.filter((id) => !appliedIds.has(id)).length,
        duplicatedOperationCount: appliedOperations.length - appliedIds.size,
        hasConverged: replicas.every((garments) =>
            isDeepStrictEqual(indexWithoutRevision(garments), expectedGarments),
        ),
    };
}
